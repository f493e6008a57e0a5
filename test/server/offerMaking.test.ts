import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { deliveredTexts, forgetNotices } from '../support/notices';
import {
  EARLY,
  freeUp,
  offersTo,
  offerTest,
  waitingVisit,
} from '../support/offerTest';
import { signUpDentist, WEEKDAY_HOURS, saveClinic } from '../support/people';
import { at } from '../support/times';
import {
  confirmedVisit,
  requestVisit,
  setStatus,
  span,
  walkInVisit,
} from '../support/visits';

describe('an earlier time is offered', () => {
  offerTest('after a cancellation', async ({ patient, dentist, waiting }) => {
    await freeUp(dentist);
    expect(await offersTo(patient)).toMatchObject([
      { appointmentId: waiting.id, ...span(EARLY) },
    ]);
  });

  offerTest('after a decline', async ({ patient, otherPatient, dentist }) => {
    await setStatus(
      dentist,
      await requestVisit(otherPatient, dentist, EARLY),
      'declined',
    );
    expect(await offersTo(patient)).toMatchObject([span(EARLY)]);
  });

  offerTest('after a move', async ({ patient, dentist }) => {
    const { id } = await walkInVisit(dentist, EARLY);
    await dentist.patch(`/appointments/${id}`, span('2027-02-02 10:00'));
    expect(await offersTo(patient)).toMatchObject([span(EARLY)]);
  });

  offerTest('after a block is removed', async ({ patient, dentist }) => {
    const { id } = await ok(dentist.post('/blocks', span(EARLY, 120)));
    await dentist.delete(`/blocks/${id}`);
    expect(await offersTo(patient)).toMatchObject([span(EARLY)]);
  });

  offerTest('after hours are added', async ({ patient, dentist }) => {
    await saveClinic(dentist, {
      workingHours: [
        ...WEEKDAY_HOURS,
        { weekday: 6, start: '09:00', end: '12:00' },
      ],
    });
    expect(await offersTo(patient)).toMatchObject([span('2027-01-30 09:00')]);
  });

  offerTest(
    'to whoever has waited longest',
    async ({ world, patient, otherPatient, dentist }) => {
      await world.setTime(at('2027-01-25 08:05'));
      await waitingVisit(otherPatient, dentist, '2027-02-08 10:00');
      await freeUp(dentist);
      expect([
        await offersTo(patient),
        await offersTo(otherPatient),
      ]).toMatchObject([[span(EARLY)], []]);
    },
  );

  offerTest('for 30 minutes', async ({ patient, dentist }) => {
    await freeUp(dentist);
    expect(await offersTo(patient)).toMatchObject([
      { expiresAt: at('2027-01-25 08:30') },
    ]);
  });

  offerTest('one at a time', async ({ patient, dentist }) => {
    await freeUp(dentist);
    await freeUp(dentist, '2027-02-02 10:00');
    expect(await offersTo(patient)).toHaveLength(1);
  });

  offerTest(
    'at 08:00, when it came free in the night',
    async ({ world, patient, dentist }) => {
      await world.setTime(at('2027-01-25 21:00'));
      await freeUp(dentist);
      await world.setTime(at('2027-01-26 08:00'));
      await world.runJob('offers');
      expect(await offersTo(patient)).toMatchObject([span(EARLY)]);
    },
  );

  offerTest('by SMS too', async ({ world, dentist }) => {
    await forgetNotices(world);
    await freeUp(dentist);
    expect(await deliveredTexts(world)).toEqual([
      'Dr. Ioana Mureșan has an earlier time on 01.02.2027 10:00. Take it in Molaro by 08:30',
    ]);
  });
});

describe('no offer is made', () => {
  offerTest('in the night', async ({ world, patient, dentist }) => {
    await world.setTime(at('2027-01-25 21:00'));
    await freeUp(dentist);
    expect(await offersTo(patient)).toEqual([]);
  });

  offerTest('of a later time', async ({ patient, dentist }) => {
    await freeUp(dentist, '2027-02-16 10:00');
    expect(await offersTo(patient)).toEqual([]);
  });

  offerTest(
    'of a time less than three hours ahead',
    async ({ patient, dentist }) => {
      await freeUp(dentist, '2027-01-25 10:30');
      expect(await offersTo(patient)).toEqual([]);
    },
  );

  offerTest(
    'of a gap that is too short for the visit',
    async ({ patient, dentist, waiting }) => {
      await dentist.patch(
        `/appointments/${waiting.id}`,
        span('2027-02-15 10:00', 60),
      );
      await walkInVisit(dentist, '2027-02-01 09:30');
      await walkInVisit(dentist, '2027-02-01 10:30');
      await freeUp(dentist);
      expect(await offersTo(patient)).toEqual([]);
    },
  );

  offerTest(
    'of the time that the dentist just moved that visit away from',
    async ({ patient, dentist, waiting }) => {
      await dentist.patch(
        `/appointments/${waiting.id}`,
        span('2027-02-16 10:00'),
      );
      expect(await offersTo(patient)).toEqual([]);
    },
  );

  offerTest(
    'once the dentist has turned offers off',
    async ({ patient, dentist }) => {
      await ok(saveClinic(dentist, { offersEarlierTimes: false }));
      await freeUp(dentist);
      expect(await offersTo(patient)).toEqual([]);
    },
  );
});

offerTest(
  'nobody can wait with a dentist who makes no offers',
  async ({ world, patient }) => {
    const { id } = await confirmedVisit(
      patient,
      await signUpDentist(world),
      EARLY,
    );
    expect(
      (await patient.patch(`/appointments/${id}`, { wantsEarlier: true })).body
        .code,
    ).toBe('earlier_times_off');
  },
);
