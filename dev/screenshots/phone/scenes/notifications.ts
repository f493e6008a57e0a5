import { logins } from '../../../demo/logins';
import type { Scene, Stage } from '../scene';

function show({ press, t }: Stage) {
  return press(new RegExp(`^${t('common.notifications')}`));
}

export const scenes: Scene[] = [
  { name: 'patient', as: logins.patient, show },
  { name: 'dentist', as: logins.dentist, show },
  { name: 'empty', as: 'newDentist', show },
];
