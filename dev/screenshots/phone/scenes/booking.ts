import { logins } from '../../../demo/logins';
import type { Scene, Stage } from '../scene';
import { openDemoDentist } from './search';

export const A_FREE_TIME = /, \d\d:\d\d$/;

async function openCalendar(stage: Stage) {
  await openDemoDentist(stage);
  await stage.press(stage.t('booking.viewCalendar'));
  await stage.press(stage.t('common.nextWeek'));
}

async function fillRequest(stage: Stage) {
  await openCalendar(stage);
  await stage.press(A_FREE_TIME);
  await stage.type(stage.t('booking.optionalReason'), 'A filling came out.');
}

export const scenes: Scene[] = [
  { name: 'choose-time', as: logins.patient, show: openCalendar },
  {
    name: 'closed-day',
    as: logins.patient,
    async show(stage) {
      await openCalendar(stage);
      await stage.press(/^(Sun|Dum), /);
    },
  },
  {
    name: 'visit-types',
    as: logins.patient,
    async show(stage) {
      await openCalendar(stage);
      await stage.press(new RegExp(stage.t('booking.standardVisit')));
    },
  },
  { name: 'request', as: logins.patient, show: fillRequest },
  {
    name: 'request-leaving',
    as: logins.patient,
    async show(stage) {
      await fillRequest(stage);
      await stage.press(stage.t('common.back'));
    },
  },
  {
    name: 'request-offline',
    as: logins.patient,
    async show(stage) {
      await fillRequest(stage);
      await stage.goOffline();
    },
  },
  {
    name: 'slot-taken',
    as: logins.patient,
    async show(stage) {
      await fillRequest(stage);
      // The same request gets there first.
      await stage.page.route('/appointments', async route => {
        await stage.page.request.post('/appointments', {
          data: route.request().postDataJSON(),
        });
        await route.continue();
      });
      await stage.press(stage.t('booking.sendRequest'));
      await stage.page.getByText(stage.t('errors.slot_taken')).waitFor();
    },
  },
  {
    name: 'sent',
    as: logins.patient,
    async show(stage) {
      await fillRequest(stage);
      await stage.press(stage.t('booking.sendRequest'));
      await stage.page.getByText(stage.t('booking.requestSent')).waitFor();
    },
  },
];
