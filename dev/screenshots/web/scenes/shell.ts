import type { WebScene } from '../WebScene';

const isPatientListCall = (url: URL) => url.pathname === '/patients';

export const scenes: WebScene[] = [
  {
    name: 'offline',
    path: 'patients',
    arrange: ({ goOffline }) => goOffline(),
  },
  {
    name: 'loading',
    path: 'patients',
    async arrange({ page, t }) {
      await page.route(isPatientListCall, () => {});
      await page.reload();
      await page.getByRole('heading', { name: t('patients.title') }).waitFor();
    },
  },
  {
    name: 'failed',
    path: 'patients',
    async arrange({ page, t }) {
      await page.route(isPatientListCall, route =>
        route.fulfill({ status: 500, json: { code: 'internal' } }),
      );
      await page.reload();
      await page.getByText(t('common.loadFailed')).waitFor();
    },
  },
  {
    name: 'crashed',
    path: 'patients',
    async arrange({ page, t, goOffline }) {
      await goOffline();
      await page.getByRole('link', { name: t('statistics.title') }).click();
    },
  },
  { name: 'not-found', path: 'no-such-page' },
];
