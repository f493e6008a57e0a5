import { expect } from 'vitest';
import { signUpDentist } from '../support/people';
import { deliveredTexts, forgetNotices } from '../support/notices';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
  span,
  tryRequest,
} from '../support/visits';

const OLD_TIME = '2027-02-01 10:00';
const NEW_TIME = '2027-02-03 14:00';

const moveTest = test.extend({
  old: async ({ patient, dentist }, provide) =>
    provide(await confirmedVisit(patient, dentist, OLD_TIME)),
  move: async ({ patient, dentist, old }, provide) =>
    provide(
      await requestVisit(patient, dentist, NEW_TIME, { replacesId: old.id }),
    ),
});

moveTest(
  'the old time stays the patient’s until the dentist answers',
  async ({ patient, old, move }) => {
    expect(await reload(patient, old)).toMatchObject({
      status: 'confirmed',
      moveRequestId: move.id,
    });
  },
);

moveTest(
  'accepting a move cancels the old visit',
  async ({ dentist, old, move }) => {
    await setStatus(dentist, move, 'confirmed');
    expect(await reload(dentist, old)).toMatchObject({
      status: 'cancelled',
      replacedById: move.id,
    });
  },
);

moveTest(
  'accepting a move sends one notice',
  async ({ world, dentist, move }) => {
    await forgetNotices(world);
    await setStatus(dentist, move, 'confirmed');
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 03.02.2027 14:00 with Dr. Ioana Mureșan: confirmed (moved from 01.02.2027 10:00)',
    ]);
  },
);

moveTest(
  'declining a move leaves the old visit standing',
  async ({ dentist, old, move }) => {
    await setStatus(dentist, move, 'declined');
    expect(await reload(dentist, old)).toEqual(old);
  },
);

moveTest(
  'a replaced visit is left out of statistics',
  async ({ dentist, move }) => {
    await setStatus(dentist, move, 'confirmed');
    expect((await dentist.get('/statistics')).body).toMatchObject({
      total: 1,
      cancellationRate: 0,
    });
  },
);

moveTest(
  'the dentist’s note follows the visit',
  async ({ dentist, old, move }) => {
    await dentist.patch(`/appointments/${old.id}`, {
      dentistNote: 'Order the crown',
    });
    expect((await setStatus(dentist, move, 'confirmed')).dentistNote).toBe(
      'Order the crown',
    );
  },
);

moveTest(
  'a visit that took place meanwhile is not cancelled by the move',
  async ({ world, dentist, old, move }) => {
    await world.setTime(old.endAt);
    await setStatus(dentist, move, 'confirmed');
    expect((await reload(dentist, old)).status).toBe('confirmed');
  },
);

moveTest(
  'a visit has one request to move at a time',
  async ({ patient, dentist, move }) => {
    expect(
      (
        await tryRequest(patient, dentist, '2027-02-04 10:00', {
          replacesId: move.replacesId,
        })
      ).body.code,
    ).toBe('move_pending');
  },
);

moveTest(
  'a move keeps the length that the dentist gave the visit',
  async ({ patient, dentist, old }) => {
    await dentist.patch(`/appointments/${old.id}`, span(OLD_TIME, 75));
    expect(
      await requestVisit(patient, dentist, NEW_TIME, { replacesId: old.id }),
    ).toMatchObject(span(NEW_TIME, 75));
  },
);

moveTest(
  'a visit less than two hours away cannot be moved',
  async ({ world, patient, dentist, old }) => {
    await world.setTime(at('2027-02-01 08:01'));
    expect(
      (await tryRequest(patient, dentist, NEW_TIME, { replacesId: old.id }))
        .body.code,
    ).toBe('too_late_for_patient');
  },
);

moveTest(
  'nobody can move another patient’s visit',
  async ({ otherPatient, dentist, old }) => {
    expect(
      (
        await tryRequest(otherPatient, dentist, NEW_TIME, {
          replacesId: old.id,
        })
      ).status,
    ).toBe(404);
  },
);

moveTest(
  'a visit cannot be moved to another dentist',
  async ({ world, patient, old }) => {
    expect(
      (
        await tryRequest(patient, await signUpDentist(world), NEW_TIME, {
          replacesId: old.id,
        })
      ).status,
    ).toBe(404);
  },
);

moveTest(
  'the notice of a declined move says that the visit stands',
  async ({ world, dentist, move }) => {
    await forgetNotices(world);
    await setStatus(dentist, move, 'declined');
    expect(await deliveredTexts(world)).toEqual([
      expect.stringContaining(
        'declined (the visit on 01.02.2027 10:00 stands)',
      ),
    ]);
  },
);

moveTest(
  'a retry does not say that a visit stands once it is cancelled',
  async ({ world, dentist, old, move }) => {
    await forgetNotices(world);
    world.smsSender.state = 'down';
    await setStatus(dentist, move, 'declined');
    await world.deliverNotices();
    world.smsSender.state = 'up';
    await setStatus(dentist, old, 'cancelled');
    expect(await deliveredTexts(world, 1)).toEqual([
      'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: cancelled',
    ]);
  },
);

moveTest(
  'a dentist who leaves tells nobody that a visit stands',
  async ({ world, patient, dentist, old }) => {
    await requestVisit(patient, dentist, NEW_TIME, { replacesId: old.id });
    await forgetNotices(world);
    await dentist.delete('/me');
    expect((await deliveredTexts(world)).sort()).toEqual([
      'Appointment on 01.02.2027 10:00 with Clinica Zâmbet: cancelled',
      'Appointment on 03.02.2027 14:00 with Clinica Zâmbet: cancelled',
    ]);
  },
);

moveTest(
  'a request is shown as a plain one once its old visit has begun',
  async ({ world, dentist, old, move }) => {
    await world.setTime(old.startAt);
    expect((await reload(dentist, move)).replacesStartAt).toBeNull();
  },
);
