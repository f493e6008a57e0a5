import { logins } from '../../../demo/logins';
import type { Scene } from '../scene';
import { openDemoDentist } from './search';

export const scenes: Scene[] = [
  {
    name: 'crash',
    async show({ page, press, t }) {
      const json = { items: [{ id: 'a dentist without a name' }] };
      await page.route(/\/dentists/, route => route.fulfill({ json }));
      await press(t('account.welcome.browse'));
      await page.getByText(t('common.crashTitle')).waitFor();
    },
  },
  {
    name: 'storage-full',
    as: logins.patient,
    async show({ page, t }) {
      await page.addInitScript(
        `Storage.prototype.setItem = () => { throw new Error('Full'); };`,
      );
      await page.reload();
      await page.getByText(t('common.storageFailing')).first().waitFor();
    },
  },
  {
    name: 'no-map',
    as: logins.patient,
    async show({ goOffline, press, t }) {
      await goOffline();
      await press(t('booking.map'));
    },
  },
  {
    name: 'no-mini-map',
    as: logins.patient,
    async show(stage) {
      await openDemoDentist(stage);
      await stage.press(stage.t('common.back'));
      await stage.goOffline();
      await openDemoDentist(stage);
    },
  },
];
