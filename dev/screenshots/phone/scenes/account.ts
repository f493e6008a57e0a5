import type { Scene, Stage } from '../scene';

async function openCodeEntry({ press, type, t }: Stage) {
  await press(t('account.signIn.createAccount'));
  await type(t('account.signIn.email'), 'maria.popescu@example.com');
  await press(t('account.signIn.sendCode'));
}

async function fillInClinic({ press, type, t }: Stage) {
  await press(new RegExp(t('account.setup.dentist')));
  await type(t('account.profile.displayName'), 'Dr. Ștefan Înaltu');
  await type(t('account.profile.clinicName'), 'Dental Sânmartin');
  await type(t('common.phone'), '0721234567');
}

async function typeAddress(stage: Stage, address: string) {
  await fillInClinic(stage);
  await stage.press(stage.t('account.setup.continue'));
  await stage.type(stage.t('account.location.address'), address);
}

export const scenes: Scene[] = [
  { name: 'welcome' },
  {
    name: 'sign-in-refused',
    async show({ press, type, t }) {
      await press(t('common.signIn'));
      await type(t('account.signIn.email'), 'maria.popescu@example.com');
      await type(t('account.password.title'), 'not her password');
      await press(t('common.signIn'));
    },
  },
  {
    name: 'forgot-password',
    async show({ press, t }) {
      await press(t('common.signIn'));
      await press(t('account.signIn.forgotPassword'));
    },
  },
  {
    name: 'wrong-code',
    async show(stage) {
      await openCodeEntry(stage);
      await stage.type(stage.t('account.code.label'), '123456');
      await stage.press(stage.t('account.code.confirm'));
    },
  },
  { name: 'role-choice', as: 'newcomer' },
  {
    name: 'patient-setup',
    as: 'newcomer',
    async show({ press, t }) {
      await press(new RegExp(t('account.setup.patient')));
      await press(t('common.save'));
    },
  },
  { name: 'dentist-setup-clinic', as: 'newcomer', show: fillInClinic },
  {
    name: 'dentist-setup-places',
    as: 'newcomer',
    show: stage => typeAddress(stage, 'Str. Morii 4, Sânmartin'),
  },
  {
    name: 'dentist-setup-unmatched',
    as: 'newcomer',
    async show(stage) {
      await typeAddress(stage, 'Strada Paris 5');
      await stage.press(stage.t('account.setup.continue'));
    },
  },
  {
    name: 'dentist-setup-hours',
    as: 'newcomer',
    async show(stage) {
      await typeAddress(stage, 'Str. Horea 12, Cluj-Napoca');
      await stage.press(stage.t('account.setup.continue'));
      await stage.page.getByRole('switch').first().click();
    },
  },
];
