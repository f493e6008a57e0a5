import { logins } from '../../../demo/logins';
import { pressingInTurn } from '../pressingInTurn';
import type { Scene, Stage } from '../scene';

const as = logins.dentist;

const openRequests = pressingInTurn('common.requests');

async function openRequest(stage: Stage) {
  await openRequests(stage);
  await stage.page.getByText('Pain on the lower left').last().click();
}

/** The next working day, which has a request and a block whatever today is. */
async function openBusyDay(stage: Stage) {
  await openRequest(stage);
  await stage.press(stage.t('calendar.showInCalendar'));
}

/** A scene that gets somewhere, then presses these buttons in turn. */
function pressing(
  name: string,
  start: (stage: Stage) => Promise<void>,
  buttons: (t: Stage['t']) => (string | RegExp)[],
): Scene {
  return {
    name,
    as,
    async show(stage) {
      await start(stage);
      for (const button of buttons(stage.t)) {
        await stage.press(button);
      }
    },
  };
}

async function dragRequest(stage: Stage) {
  const { page } = stage;
  await openBusyDay(stage);
  await page.getByRole('button', { name: /^Andrei Toma,/ }).hover();
  await page.mouse.down();
  await page.getByText('11:00', { exact: true }).nth(1).waitFor();
  await page.getByText('Supplier visit').hover({ force: true });
}

export const scenes: Scene[] = [
  { name: 'today', as },
  { name: 'day', as, show: openBusyDay },
  { name: 'empty', as: 'newDentist' },
  pressing('week', openBusyDay, t => [t('calendar.views.week')]),
  pressing('options', openBusyDay, t => [t('calendar.options')]),
  { name: 'dragging', as, show: dragRequest },
  {
    name: 'move',
    as,
    async show(stage) {
      await dragRequest(stage);
      await stage.page.mouse.up();
    },
  },
  {
    name: 'offline',
    as,
    async show(stage) {
      await openBusyDay(stage);
      await stage.goOffline();
    },
  },
  {
    name: 'offline-next-week',
    as,
    async show({ goOffline, press, t }) {
      await goOffline();
      await press(t('common.nextWeek'));
    },
  },
  { name: 'requests', as, show: openRequests },
  {
    name: 'requests-offline',
    as,
    async show(stage) {
      await openRequests(stage);
      await stage.goOffline();
    },
  },
  {
    name: 'nothing-to-mark',
    as: 'newDentist',
    show: pressingInTurn('common.requests', 'calendar.toMark.title'),
  },
  { name: 'no-requests', as: 'newDentist', show: openRequests },
  pressing('to-mark', openRequests, t => [
    new RegExp(t('calendar.toMark.title')),
  ]),
  pressing('decline', openRequests, t => [
    t('calendar.decisions.declined.action'),
  ]),
  { name: 'appointment', as, show: openRequest },
  pressing('note', openRequest, t => [new RegExp(t('patients.privateNote'))]),
  {
    name: 'discard-note',
    as,
    async show(stage) {
      const { press, type, t } = stage;
      await openRequest(stage);
      await press(new RegExp(t('patients.privateNote')));
      await type(t('patients.privateNote'), 'Prefers mornings');
      await press(t('common.close'));
    },
  },
  pressing('change-time', openRequest, t => [t('calendar.changeTime')]),
  pressing('new-appointment', openBusyDay, t => [t('calendar.newAppointment')]),
  {
    name: 'find-patient',
    as,
    async show({ press, type, page, t }) {
      await press(t('calendar.newAppointment'));
      await type(t('patients.patient'), 'tom');
      await page.getByText('Ilinca Toma').waitFor();
    },
  },
  pressing('block', openBusyDay, t => [
    t('calendar.options'),
    t('calendar.block.action'),
  ]),
  {
    name: 'block-refused',
    as,
    async show(stage) {
      const { press, page, t } = stage;
      await openBusyDay(stage);
      await press(t('calendar.options'));
      await press(t('calendar.block.action'));
      await page.getByRole('switch').click();
      await press(t('calendar.block.action'));
      await page.getByText(t('calendar.block.inTheWay')).waitFor();
    },
  },
  pressing('remove-block', openBusyDay, () => [/Supplier visit/]),
];
