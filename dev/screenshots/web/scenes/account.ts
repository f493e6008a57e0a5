import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { WebScene } from '../WebScene';

const click = (page: Page, name: string) =>
  page.getByRole('button', { name }).click();

async function typeAddress({ page, t }: { page: Page; t: TFunction }) {
  await click(page, t('account.setup.dentist'));
  await page.getByLabel(t('account.profile.displayName')).fill('Dr. Ana Pop');
  await page.getByLabel(t('account.profile.clinicName')).fill('Dental Pop');
  await page.getByLabel(t('common.phone')).fill('0721234567');
  await click(page, t('account.setup.continue'));
  await page
    .getByLabel(t('account.location.address'))
    .fill('Str. Morii 4, Sânmartin');
  await page.getByLabel(t('account.location.lat')).waitFor();
}

export const scenes: WebScene[] = [
  { name: 'sign-in', path: 'sign-in', login: null },
  {
    name: 'wrong-code',
    path: 'sign-in',
    login: null,
    async arrange({ page, t }) {
      await click(page, t('account.signIn.createAccount'));
      await page.getByRole('textbox').fill('ana.pop@example.com');
      await click(page, t('account.signIn.sendCode'));
      await page.getByLabel(t('account.code.label')).fill('123456');
      await click(page, t('account.code.confirm'));
    },
  },
  { name: 'privacy', path: 'privacy', login: null },
  { name: 'role-choice', path: 'setup', login: 'newcomer' },
  {
    name: 'patient-setup',
    path: 'setup',
    login: 'newcomer',
    arrange: ({ page, t }) => click(page, t('account.setup.patient')),
  },
  {
    name: 'dentist-places',
    path: 'setup',
    login: 'newcomer',
    arrange: typeAddress,
  },
  {
    name: 'dentist-hours',
    path: 'setup',
    login: 'newcomer',
    async arrange({ page, t }) {
      await typeAddress({ page, t });
      await click(page, t('account.setup.continue'));
      await page.getByRole('switch').first().press('Space');
    },
  },
  { name: 'patient', path: 'account', login: 'patient' },
];
