import { logins } from '../../../demo/logins';
import { pressingInTurn } from '../pressingInTurn';
import type { Scene } from '../scene';

const show = pressingInTurn('common.notifications');

export const scenes: Scene[] = [
  { name: 'patient', as: logins.patient, show },
  { name: 'dentist', as: logins.dentist, show },
  { name: 'empty', as: 'newDentist', show },
];
