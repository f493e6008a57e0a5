import { describe, expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { ok } from '../support/http';
import { deliveredTexts } from '../support/notices';
import { signUpDentist, signUpPatient } from '../support/people';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';
import { at } from '../support/times';
import { requestVisit, setStatus, tryRequest } from '../support/visits';

const MONDAY_AT_TEN = '2027-02-01 10:00';

const requestThree = (patient, dentist) =>
  Promise.all(
    ['09:00', '10:00', '11:00'].map(time =>
      requestVisit(patient, dentist, `2027-02-01 ${time}`),
    ),
  );

test('the server computes a request’s end and status', async ({
  patient,
  dentist,
}) => {
  const visit = await requestVisit(patient, dentist, MONDAY_AT_TEN, {
    endAt: at('2027-02-01 16:00'),
    status: 'confirmed',
  });
  expect(visit).toMatchObject({
    status: 'requested',
    endAt: at('2027-02-01 10:30'),
  });
});

test.for([
  ['2027-02-01 10:10', 'not_a_slot'],
  ['2027-02-06 10:00', 'not_a_slot'],
  ['2027-01-22 10:00', 'time_passed'],
  ['2028-01-26 10:00', 'too_far_ahead'],
])(
  'a request for %s is refused as %s',
  async ([when, code], { patient, dentist }) => {
    expect(await tryRequest(patient, dentist, when)).toMatchObject({
      status: 422,
      body: { code },
    });
  },
);

test.for([20, 50])(
  'of %i patients who request one slot at once, one gets it',
  async (count, { world, dentist }) => {
    const patients = await atOnce(count, () => signUpPatient(world));
    const replies = await Promise.all(
      patients.map(patient => tryRequest(patient, dentist, MONDAY_AT_TEN)),
    );
    const refusals = replies
      .filter(({ status }) => status !== 201)
      .map(({ status, body }) => `${status} ${body.message}`);
    expect(refusals).toEqual(
      Array(count - 1).fill('409 Slot no longer available'),
    );
  },
);

test('of ten requests at once from one patient to ten dentists, three stand', async ({
  world,
  patient,
}) => {
  const dentists = await atOnce(10, () => signUpDentist(world));
  const replies = await Promise.all(
    dentists.map(dentist => tryRequest(patient, dentist, MONDAY_AT_TEN)),
  );
  const refusals = replies
    .filter(({ status }) => status !== 201)
    .map(({ body }) => body.code);
  expect(refusals).toEqual(Array(7).fill('too_many_pending'));
});

test('an accepted request no longer counts toward the three', async ({
  patient,
  dentist,
}) => {
  const [first] = await requestThree(patient, dentist);
  await setStatus(dentist, first, 'confirmed');
  expect((await tryRequest(patient, dentist, '2027-02-03 10:00')).status).toBe(
    201,
  );
});

describe('requests that nobody answered by their start', () => {
  test('stop counting toward the three at once', async ({
    world,
    patient,
    dentist,
  }) => {
    await requestThree(patient, dentist);
    await world.setTime(at('2027-02-02 08:00'));
    expect(
      (await tryRequest(patient, dentist, '2027-02-03 10:00')).status,
    ).toBe(201);
  });

  test('are declined', async ({ world, patient, dentist }) => {
    await requestThree(patient, dentist);
    await world.setTime(at('2027-02-02 08:00'));
    await world.runJob('settleOverdue');
    const { items } = await ok(patient.get('/appointments'));
    expect(items.map(item => item.status)).toEqual([
      'declined',
      'declined',
      'declined',
    ]);
  });

  test('are told to the patient once, though two workers find them', async ({
    world,
    patient,
    dentist,
  }) => {
    await requestVisit(patient, dentist, MONDAY_AT_TEN);
    await world.setTime(at(MONDAY_AT_TEN));
    await Promise.all([
      world.runJob('settleOverdue'),
      world.runJob('settleOverdue'),
    ]);
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: declined',
    ]);
  });
});

test('the dentist hears of a request over the socket', async ({
  world,
  patient,
  dentist,
}) => {
  const changed = (await connectSocket(world, dentist)).next(
    'appointment:changed',
  );
  const { id } = await requestVisit(patient, dentist, MONDAY_AT_TEN);
  expect(await changed).toMatchObject({ id, status: 'requested' });
});
