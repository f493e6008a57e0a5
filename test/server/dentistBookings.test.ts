import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { reload, requestVisit, span, walkInVisit } from '../support/visits';

const WHEN = '2027-02-01 10:00';

const book = (dentist, fields) =>
  dentist.post('/appointments', { walkInName: 'Vlad Oprea', ...fields });

describe('an appointment that the dentist creates', () => {
  test('starts confirmed', async ({ dentist }) => {
    expect((await walkInVisit(dentist, WHEN)).status).toBe('confirmed');
  });

  test('can be for a walk-in, who has no account', async ({ dentist }) => {
    expect(await walkInVisit(dentist, WHEN)).toMatchObject({
      walkInName: 'Vlad Oprea',
      patientId: null,
    });
  });

  test.for([
    ['off the grid', '2027-02-01 10:10'],
    ['outside working hours', '2027-02-07 21:00'],
  ])('may start %s', async ([, when], { dentist }) => {
    expect((await book(dentist, span(when))).status).toBe(201);
  });

  test('may have started 24 hours ago', async ({ dentist }) => {
    expect((await book(dentist, span('2027-01-24 08:00'))).status).toBe(201);
  });

  test('may not have started any earlier', async ({ dentist }) => {
    expect((await book(dentist, span('2027-01-24 07:59'))).body.code).toBe(
      'too_far_back',
    );
  });

  test('may not overlap a request', async ({ patient, dentist }) => {
    await requestVisit(patient, dentist, WHEN);
    expect((await book(dentist, span('2027-02-01 10:29'))).status).toBe(409);
  });

  test('must end after it starts', async ({ dentist }) => {
    expect((await book(dentist, span(WHEN, -30))).body.fields).toEqual({
      endAt: 'end_before_start',
    });
  });

  test('can be for a patient who has only written', async ({
    patient,
    dentist,
    chat,
  }) => {
    await chat.patient.send(chat.id, 'Hello');
    const visit = await ok(
      dentist.post('/appointments', { patientId: patient.id, ...span(WHEN) }),
    );
    expect((await reload(patient, visit)).status).toBe('confirmed');
  });
});
