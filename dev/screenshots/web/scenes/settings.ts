import type { ParseKeys } from 'i18next';
import { failing, loading } from '../trouble';
import type { WebScene } from '../WebScene';

const sections = [
  'profile',
  'address',
  'hours',
  'visit-types',
  'options',
  'password',
  'privacy',
];

function clicking(key: ParseKeys): WebScene['arrange'] {
  return ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
}

export const scenes: WebScene[] = [
  {
    name: 'loading',
    path: 'settings/visit-types',
    arrange: loading('/visit-types'),
  },
  {
    name: 'failed',
    path: 'settings/visit-types',
    arrange: failing('/visit-types'),
  },
  ...sections.map(name => ({ name, path: `settings/${name}` })),
  {
    name: 'copy-day',
    path: 'settings/hours',
    arrange: clicking('account.hours.copy'),
  },
  {
    name: 'first-visit-type',
    path: 'settings/visit-types',
    login: 'newDentist',
    arrange: clicking('account.visitTypes.add'),
  },
  {
    name: 'deletion',
    path: 'settings/privacy',
    arrange: clicking('account.deletion.action'),
  },
];
