import { logins } from '../../../demo/logins';
import { pressingInTurn } from '../pressingInTurn';
import type { Scene, Stage } from '../scene';
import { openThread } from './chat';
import { openDemoDentist } from './search';

const { patient, dentist } = logins;

/** Two scenes of a screen: while this call hangs, and after it has failed. */
function waitingFor(call: RegExp, { name, as, show }: Scene): Scene[] {
  async function startAfresh(stage: Stage) {
    await stage.page.addInitScript(`localStorage.removeItem('queries');`);
    await stage.page.reload();
    await show?.(stage);
  }

  return [
    {
      name: `${name}-loading`,
      as,
      async show(stage) {
        await stage.page.route(call, () => {});
        await startAfresh(stage);
      },
    },
    {
      name: `${name}-failed`,
      as,
      async show(stage) {
        const failure = { status: 500, json: { code: 'internal' } };
        await stage.page.route(call, route => route.fulfill(failure));
        await startAfresh(stage);
      },
    },
  ];
}

export const scenes: Scene[] = [
  waitingFor(/\/appointments/, {
    name: 'appointments',
    as: patient,
    show: pressingInTurn('common.appointments'),
  }),
  waitingFor(/\/slots/, {
    name: 'free-times',
    as: patient,
    async show(stage) {
      await openDemoDentist(stage);
      await stage.press(stage.t('booking.viewCalendar'));
    },
  }),
  waitingFor(/\/calendar/, { name: 'calendar', as: dentist }),
  waitingFor(/\/appointments/, {
    name: 'requests',
    as: dentist,
    show: pressingInTurn('common.requests'),
  }),
  waitingFor(/\/conversations/, {
    name: 'conversations',
    as: patient,
    show: pressingInTurn('common.messages'),
  }),
  waitingFor(/\/messages/, { name: 'thread', as: patient, show: openThread }),
  waitingFor(/\/notifications/, {
    name: 'notifications',
    as: patient,
    show: pressingInTurn('common.notifications'),
  }),
  waitingFor(/\/family-members/, {
    name: 'family',
    as: patient,
    show: pressingInTurn('common.settings', 'account.family.title'),
  }),
].flat();
