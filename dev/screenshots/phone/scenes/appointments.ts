import { addMilliseconds, HOUR } from '@molaro/core/time';
import { logins } from '../../../demo/logins';
import type { Scene, Stage } from '../scene';
import { A_FREE_TIME } from './booking';

const openList = ({ press, t }: Stage) => press(t('common.appointments'));

async function openConfirmed(stage: Stage) {
  await openList(stage);
  await stage.press(/Ilinca Toma/);
}

async function openHistory(stage: Stage) {
  await openList(stage);
  await stage.press(stage.t('booking.history'));
}

async function openAnHourBefore(stage: Stage) {
  const reply = await stage.page.request.get('/appointments?view=upcoming');
  const [next] = (await reply.json()).items;
  await stage.page.clock.setSystemTime(addMilliseconds(next.startAt, -HOUR));
  await stage.page.reload();
  await openList(stage);
}

async function startMoving(stage: Stage) {
  await openConfirmed(stage);
  await stage.press(stage.t('booking.moveVisit'));
}

export const scenes: Scene[] = [
  {
    name: 'visitor',
    async show(stage) {
      await stage.press(stage.t('account.welcome.browse'));
      await openList(stage);
    },
  },
  {
    name: 'empty',
    as: 'newcomer',
    async show(stage) {
      await stage.page.request.put('/me', {
        data: { role: 'patient', fullName: 'Sorin Albu' },
      });
      await stage.page.reload();
      await openList(stage);
    },
  },
  { name: 'upcoming', as: logins.patient, show: openList },
  {
    name: 'offline',
    as: logins.patient,
    async show(stage) {
      await openList(stage);
      await stage.goOffline();
    },
  },
  { name: 'history', as: logins.patient, show: openHistory },
  { name: 'detail', as: logins.patient, show: openConfirmed },
  {
    name: 'declined',
    as: logins.patient,
    async show(stage) {
      await openHistory(stage);
      await stage.press(new RegExp(stage.t('status.declined')));
    },
  },
  {
    name: 'cancel',
    as: logins.patient,
    async show(stage) {
      await openConfirmed(stage);
      await stage.press(stage.t('booking.cancel'));
    },
  },
  { name: 'too-late', as: logins.patient, show: openAnHourBefore },
  {
    name: 'contact',
    as: logins.patient,
    async show(stage) {
      await openAnHourBefore(stage);
      await stage.press(stage.t('booking.contactDentist'));
    },
  },
  { name: 'move', as: logins.patient, show: startMoving },
  {
    name: 'move-request',
    as: logins.patient,
    async show(stage) {
      await startMoving(stage);
      await stage.press(A_FREE_TIME);
    },
  },
];
