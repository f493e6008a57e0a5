import fc from 'fast-check';
import { expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { test } from '../support/serverTest';
import {
  freeStarts,
  setStatus,
  span,
  overlappingPairs,
} from '../support/visits';

const DAY = '2027-02-01';

const timeOf = minutes =>
  new Date(minutes * 60_000).toISOString().slice(11, 16);
const fiveMinutes = (min, max) =>
  fc.integer({ min: min / 5, max: max / 5 }).map(steps => steps * 5);

const clinics = fc
  .record({
    slotMinutes: fiveMinutes(15, 120),
    opens: fiveMinutes(420, 600),
    lunch: fiveMinutes(0, 90),
  })
  .map(({ slotMinutes, opens, lunch }) => ({
    slotMinutes,
    workingHours: [
      { weekday: 1, start: timeOf(opens), end: '12:00' },
      { weekday: 1, start: timeOf(720 + lunch), end: '15:00' },
    ],
  }));

const visitLengths = fiveMinutes(10, 120);

const steps = fc.record({
  action: fc.constantFrom('request', 'walkIn', 'block', 'move', 'cancel'),
  when: fiveMinutes(420, 900).map(minutes => `${DAY} ${timeOf(minutes)}`),
  minutes: visitLengths,
  choice: fc.nat(),
});

async function offeredSlots(patient, dentist, minutes) {
  const { id: visitTypeId } = await ok(
    dentist.post('/visit-types', { name: 'Visit', minutes }),
  );
  const starts = await freeStarts(
    patient,
    dentist,
    DAY,
    `&visitTypeId=${visitTypeId}`,
  );
  return starts.map(startAt => ({
    dentistId: dentist.id,
    startAt,
    visitTypeId,
  }));
}

async function play(world, dentist, { action, when, minutes, choice }) {
  const choose = items => items[choice % items.length];
  if (action === 'request') {
    const patient = await signUpPatient(world);
    const slot = choose(await offeredSlots(patient, dentist, minutes));
    return slot && patient.post('/appointments', slot);
  }
  if (action === 'walkIn') {
    return dentist.post('/appointments', {
      walkInName: 'Vlad Oprea',
      ...span(when, minutes),
    });
  }
  if (action === 'block') {
    return dentist.post('/blocks', span(when, minutes));
  }
  const visit = choose((await ok(dentist.get('/appointments'))).items);
  return (
    visit &&
    dentist.patch(
      `/appointments/${visit.id}`,
      action === 'move' ? span(when, minutes) : { status: 'cancelled' },
    )
  );
}

test('every slot that is offered can be booked, whatever the hours, lengths and bookings', async ({
  world,
  patient,
}) => {
  await fc.assert(
    fc.asyncProperty(
      clinics,
      fc.array(steps, { maxLength: 5 }),
      visitLengths,
      async (clinic, history, minutes) => {
        const dentist = await signUpDentist(world, clinic);
        for (const step of history) {
          await play(world, dentist, step);
        }

        for (const slot of await offeredSlots(patient, dentist, minutes)) {
          const { status, body } = await patient.post('/appointments', slot);
          expect(status).toBe(201);
          await setStatus(patient, body, 'cancelled');
        }
      },
    ),
    { seed: 2027, numRuns: 15 },
  );
});

test('no mix of changes made at once leaves an overlap', async ({ world }) => {
  const waves = fc.array(fc.array(steps, { minLength: 6, maxLength: 6 }), {
    minLength: 3,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(clinics, waves, async (clinic, history) => {
      const dentist = await signUpDentist(world, clinic);
      for (const wave of history) {
        const replies = await Promise.all(
          wave.map(step => play(world, dentist, step)),
        );
        expect(replies.filter(reply => reply?.status >= 500)).toEqual([]);
      }
      expect(await overlappingPairs(world)).toEqual([]);
    }),
    { seed: 2027, numRuns: 12 },
  );
});
