import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  confirmedVisit,
  freeStarts,
  requestVisit,
  setStatus,
  tryRequest,
} from '../support/visits';

const mondayMornings = [{ weekday: 1, start: '09:00', end: '12:00' }];

test('a week of slots starts today unless asked otherwise', async ({
  visitor,
  dentist,
}) => {
  const { days } = await ok(visitor.get(`/dentists/${dentist.id}/slots`));
  expect([days.length, days[0].date]).toEqual([7, '2027-01-25']);
});

describe('with 50-minute slots from 09:00 to 12:00', () => {
  const hours = { slotMinutes: 50, workingHours: mondayMornings };

  test('no slot runs past closing', async ({ world, visitor }) => {
    const dentist = await signUpDentist(world, hours);
    expect(await freeStarts(visitor, dentist, '2027-02-01')).toEqual([
      at('2027-02-01 09:00'),
      at('2027-02-01 09:50'),
      at('2027-02-01 10:40'),
    ]);
  });

  test('a request for 11:30 is refused', async ({ world, patient }) => {
    const dentist = await signUpDentist(world, hours);
    expect(
      (await tryRequest(patient, dentist, '2027-02-01 11:30')).body.code,
    ).toBe('not_a_slot');
  });
});

test.for([
  '2027-03-22T07:00:00.000Z',
  '2027-03-29T06:00:00.000Z',
  '2027-10-25T06:00:00.000Z',
  '2027-11-01T07:00:00.000Z',
])(
  'around a clock change, Monday 09:00 is offered and booked as %s',
  async (startAt, { patient, dentist }) => {
    const [first] = await freeStarts(patient, dentist, startAt.slice(0, 10));
    const booked = await ok(
      patient.post('/appointments', { dentistId: dentist.id, startAt: first }),
    );
    expect(booked.startAt).toBe(startAt);
  },
);

test('a requested slot is no longer offered', async ({
  visitor,
  patient,
  dentist,
}) => {
  const { startAt } = await requestVisit(patient, dentist, '2027-02-01 09:30');
  expect(await freeStarts(visitor, dentist, '2027-02-01')).not.toContain(
    startAt,
  );
});

test('a cancelled visit’s slot is offered again', async ({
  visitor,
  patient,
  dentist,
}) => {
  const visit = await confirmedVisit(patient, dentist, '2027-02-01 09:30');
  await setStatus(patient, visit, 'cancelled');
  expect(await freeStarts(visitor, dentist, '2027-02-01')).toContain(
    visit.startAt,
  );
});

test('a cancelled visit’s slot can be booked again', async ({
  patient,
  otherPatient,
  dentist,
}) => {
  const visit = await confirmedVisit(patient, dentist, '2027-02-01 09:30');
  await setStatus(patient, visit, 'cancelled');
  expect(
    (await tryRequest(otherPatient, dentist, '2027-02-01 09:30')).status,
  ).toBe(201);
});

test('no slot is offered more than twelve months ahead', async ({
  visitor,
  dentist,
}) => {
  const { days } = await ok(
    visitor.get(`/dentists/${dentist.id}/slots?from=2028-01-25`),
  );
  expect(days.map(day => day.slots.length)).toEqual([16, 0, 0, 0, 0, 0, 0]);
});

test('the next free day lies beyond a long holiday', async ({
  visitor,
  dentist,
}) => {
  await dentist.post('/blocks', {
    startAt: at('2027-02-01 00:00'),
    endAt: at('2027-04-03 00:00'),
  });
  const { body } = await visitor.get(
    `/dentists/${dentist.id}/next-free-day?from=2027-02-01`,
  );
  expect(body).toEqual({ date: '2027-04-05' });
});

test('a dentist without hours has no next free day', async ({
  world,
  visitor,
}) => {
  const dentist = await signUpDentist(world, { workingHours: [] });
  expect(
    (await visitor.get(`/dentists/${dentist.id}/next-free-day`)).body,
  ).toEqual({ date: null });
});
