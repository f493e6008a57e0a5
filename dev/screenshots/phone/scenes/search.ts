import { logins } from '../../../demo/logins';
import type { Scene, Stage } from '../scene';

export async function openDemoDentist({ page, type, press, t }: Stage) {
  await type(t('booking.searchPlaceholder'), 'muresan');
  // A press while the list is still narrowing can miss its card.
  await page
    .getByText(/^Dr\. /)
    .first()
    .filter({ hasText: 'Ioana' })
    .waitFor();
  await press(/Dr\. Ioana Mureșan/);
}

export const scenes: Scene[] = [
  {
    name: 'near-me',
    as: logins.patient,
    show: ({ press, t }) => press(t('booking.nearMe')),
  },
  {
    name: 'map',
    as: logins.patient,
    async show({ press, page, t }) {
      await press(t('booking.nearMe'));
      await page.getByText(/ km$/).first().waitFor();
      await press(t('booking.map'));
      await press('Dr. Emese Kovács');
    },
  },
  {
    name: 'location-denied',
    as: logins.patient,
    async show({ page, press, t }) {
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
      await press(t('booking.nearMe'));
    },
  },
  {
    name: 'no-match',
    as: logins.patient,
    show: ({ type, t }) => type(t('booking.searchPlaceholder'), 'Xilofon'),
  },
  {
    name: 'loading',
    async show({ page, press, t }) {
      await page.route(/\/dentists/, () => {});
      await press(t('account.welcome.browse'));
    },
  },
  { name: 'offline', as: logins.patient, show: ({ goOffline }) => goOffline() },
  {
    name: 'failed',
    as: logins.patient,
    async show({ goOffline, type, t }) {
      await goOffline();
      await type(t('booking.searchPlaceholder'), 'Sibiu');
    },
  },
  { name: 'dentist', as: logins.patient, show: openDemoDentist },
  {
    name: 'dentist-hours',
    as: logins.patient,
    async show(stage) {
      await openDemoDentist(stage);
      await stage.page
        .getByText(stage.t('account.hours.closed'))
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
];
