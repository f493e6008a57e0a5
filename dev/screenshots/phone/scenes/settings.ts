import type { ParseKeys } from 'i18next';
import { logins } from '../../../demo/logins';
import { pressingInTurn } from '../pressingInTurn';
import type { Scene } from '../scene';

/** Opens Settings, then presses each of these in turn. */
function pressing(...keys: ParseKeys[]) {
  return pressingInTurn('common.settings', ...keys);
}

const { patient, dentist } = logins;

export const scenes: Scene[] = [
  {
    name: 'visitor',
    async show({ press, t }) {
      await press(t('account.welcome.browse'));
      await press(t('common.settings'));
    },
  },
  { name: 'patient', as: patient, show: pressing() },
  {
    name: 'offline',
    as: patient,
    async show(stage) {
      await pressing()(stage);
      await stage.goOffline();
    },
  },
  { name: 'profile', as: patient, show: pressing('account.profile.edit') },
  { name: 'password', as: patient, show: pressing('account.password.title') },
  { name: 'family', as: patient, show: pressing('account.family.title') },
  {
    name: 'family-member',
    as: patient,
    show: pressing('account.family.title', 'account.family.add'),
  },
  { name: 'language', as: patient, show: pressing('account.language.title') },
  { name: 'privacy', as: patient, show: pressing('account.privacy.title') },
  { name: 'sign-out', as: patient, show: pressing('account.signOut.action') },
  { name: 'deletion', as: dentist, show: pressing('account.deletion.title') },
  {
    name: 'deletion-dialog',
    as: patient,
    show: pressing('account.deletion.title', 'account.deletion.action'),
  },
  { name: 'dentist', as: dentist, show: pressing() },
  { name: 'address', as: dentist, show: pressing('account.location.title') },
  {
    name: 'hours-offline',
    as: dentist,
    async show(stage) {
      await pressing('account.hours.title')(stage);
      await stage.goOffline();
    },
  },
  {
    name: 'copy-day',
    as: dentist,
    show: pressing('account.hours.title', 'account.hours.copy'),
  },
  {
    name: 'visit-types',
    as: dentist,
    show: pressing('account.visitTypes.title'),
  },
  {
    name: 'visit-types-empty',
    as: 'newDentist',
    show: pressing('account.visitTypes.title'),
  },
  { name: 'options', as: dentist, show: pressing('account.practice.title') },
];
