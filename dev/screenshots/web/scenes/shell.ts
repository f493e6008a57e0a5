import { failing, loading } from '../trouble';
import type { WebScene } from '../WebScene';

export const scenes: WebScene[] = [
  {
    name: 'offline',
    path: 'patients',
    arrange: ({ goOffline }) => goOffline(),
  },
  { name: 'loading', path: 'patients', arrange: loading('/patients') },
  { name: 'failed', path: 'patients', arrange: failing('/patients') },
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
