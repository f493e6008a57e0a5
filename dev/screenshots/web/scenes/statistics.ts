import { failing, loading } from '../trouble';
import type { WebScene } from '../WebScene';

export const scenes: WebScene[] = [
  { name: 'loading', path: 'statistics', arrange: loading('/statistics') },
  { name: 'failed', path: 'statistics', arrange: failing('/statistics') },
  { name: 'chart', path: 'statistics' },
  {
    name: 'year',
    path: 'statistics',
    async arrange({ page, t }) {
      await page.getByText(t('statistics.presets.lastTwelveMonths')).click();
      await page
        .getByRole('application')
        .hover({ position: { x: 620, y: 100 } });
    },
  },
  { name: 'table', path: 'statistics?view=table' },
  {
    name: 'wrong-range',
    path: 'statistics',
    arrange: ({ page, t }) =>
      page.getByLabel(t('statistics.to'), { exact: true }).fill('2020-01-01'),
  },
  { name: 'empty', path: 'statistics', login: 'newDentist' },
];
