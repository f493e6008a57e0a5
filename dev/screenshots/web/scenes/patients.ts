import type { WebScene } from '../WebScene';

export const scenes: WebScene[] = [
  { name: 'list', path: 'patients' },
  { name: 'search', path: 'patients?q=toma' },
  { name: 'due', path: 'patients?show=due' },
  { name: 'no-match', path: 'patients?q=nobody' },
  { name: 'empty', path: 'patients', login: 'newDentist' },
  {
    name: 'history',
    path: 'patients?q=toma',
    arrange: ({ page }) =>
      page.getByRole('link', { name: 'Andrei Toma' }).click(),
  },
  { name: 'not-found', path: 'patients/unknown' },
];
