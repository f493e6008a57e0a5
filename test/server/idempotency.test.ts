import { describe, expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { requestVisit, setStatus, span } from '../support/visits';

const WHEN = '2027-02-01 10:00';
const KEY = { 'Idempotency-Key': 'one' };

const request = (patient, dentist, when = WHEN) =>
  patient.post(
    '/appointments',
    { dentistId: dentist.id, startAt: at(when) },
    KEY,
  );

const bookWalkIn = dentist =>
  dentist.post(
    '/appointments',
    { walkInName: 'Vlad Oprea', ...span(WHEN) },
    KEY,
  );

describe('a repeated Idempotency-Key returns the first appointment', () => {
  test('when both calls are made at once', async ({ patient, dentist }) => {
    const [first, second] = await atOnce(2, () => request(patient, dentist));
    expect(second).toEqual({ status: 201, body: first.body });
  });

  test('after it was cancelled', async ({ patient, dentist }) => {
    const first = await ok(request(patient, dentist));
    const cancelled = await setStatus(patient, first, 'cancelled');
    expect((await request(patient, dentist)).body).toEqual(cancelled);
  });

  test('when it was the last of three pending requests', async ({
    patient,
    dentist,
  }) => {
    await requestVisit(patient, dentist, '2027-02-02 10:00');
    await requestVisit(patient, dentist, '2027-02-03 10:00');
    const first = await ok(request(patient, dentist));
    expect((await request(patient, dentist)).body).toEqual(first);
  });

  test('when a dentist books a walk-in', async ({ dentist }) => {
    const first = await ok(bookWalkIn(dentist));
    expect((await bookWalkIn(dentist)).body).toEqual(first);
  });
});

test('an Idempotency-Key never returns another user’s appointment', async ({
  patient,
  otherPatient,
  dentist,
}) => {
  await request(patient, dentist);
  const { body } = await request(otherPatient, dentist, '2027-02-01 11:00');
  expect(body.patientId).toBe(otherPatient.id);
});
