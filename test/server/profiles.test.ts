import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { saveClinic } from '../support/people';
import { test } from '../support/serverTest';
import { confirmedVisit, reload } from '../support/visits';

const asPatient = { role: 'patient', fullName: 'Andrei Toma' };

describe('a profile', () => {
  test('keeps the role that it chose first', async ({ dentist }) => {
    expect((await dentist.put('/me', asPatient)).body.code).toBe('role_fixed');
  });

  test('stores a phone as E.164', async ({ patient }) => {
    expect(
      (await patient.put('/me', { ...asPatient, phone: '0744 111 222' })).body
        .phone,
    ).toBe('+40744111222');
  });

  test('keeps a phone that is left out', async ({ patient }) => {
    expect((await patient.put('/me', asPatient)).body.phone).toBe(
      '+40721234567',
    );
  });

  test('clears a phone that is blank', async ({ patient }) => {
    expect(
      (await patient.put('/me', { ...asPatient, phone: ' ' })).body.phone,
    ).toBeNull();
  });

  test('names the field when a phone is no number', async ({ patient }) => {
    const reply = await patient.put('/me', { ...asPatient, phone: '0721' });
    expect(reply).toMatchObject({
      status: 400,
      body: { fields: { phone: 'invalid_phone' } },
    });
  });

  test('refuses a birth year that is still to come', async ({ patient }) => {
    const { body } = await patient.put('/me', {
      ...asPatient,
      birthYear: 2028,
    });
    expect(body.fields).toEqual({ birthYear: 'invalid_birth_year' });
  });

  test('can be sent back just as it was received', async ({ dentist }) => {
    expect((await dentist.put('/me', dentist.user)).body).toEqual(dentist.user);
  });
});

describe('a clinic', () => {
  test('whose address matches nothing is not saved, and is told what to add', async ({
    dentist,
  }) => {
    const reply = await saveClinic(dentist, { address: 'Strada Paris 5' });
    expect(reply.body.message).toContain('Add the town or commune');
    expect((await dentist.get('/me')).body).toEqual(dentist.user);
  });

  test('takes the place that the dentist chose among several', async ({
    dentist,
  }) => {
    const { items } = await ok(dentist.get('/places?address=Florești'));
    const { body } = await saveClinic(dentist, {
      address: 'Florești',
      placeId: items[1].id,
    });
    expect(body.dentist).toMatchObject({
      lat: items[1].lat,
      lon: items[1].lon,
    });
  });

  test('keeps its pin while the address stays', async ({ dentist }) => {
    await saveClinic(dentist, { lat: 46.7768, lon: 23.5871 });
    const { body } = await saveClinic(dentist, { slotMinutes: 45 });
    expect(body.dentist).toMatchObject({ lat: 46.7768, lon: 23.5871 });
  });

  test('leaves its old place and pin behind when it moves to another town', async ({
    dentist,
  }) => {
    const { placeId, lat, lon } = dentist.user.dentist;
    const { body } = await saveClinic(dentist, {
      address: 'Bd. Carol I 28, Iași',
      placeId,
      lat,
      lon,
    });
    expect(body.dentist.lon).toBeCloseTo(27.6, 0);
  });

  test('takes its time zone from its place', async ({ dentist }) => {
    const { body } = await saveClinic(dentist, {
      address: '10 Harley Street, London',
    });
    expect(body.dentist.timezone).toBe('Europe/London');
  });

  test('cannot have hours that overlap on one day', async ({ dentist }) => {
    const workingHours = [
      { weekday: 1, start: '09:00', end: '13:00' },
      { weekday: 1, start: '12:00', end: '15:00' },
    ];
    const { body } = await saveClinic(dentist, { workingHours });
    expect(body.fields).toEqual({
      'dentist.workingHours.1.start': 'overlapping_hours',
    });
  });

  test('reads 9.30 as 09:30', async ({ dentist }) => {
    const { body } = await saveClinic(dentist, {
      workingHours: [{ weekday: 1, start: '9.30', end: '12:00' }],
    });
    expect(body.dentist.workingHours).toEqual([
      { weekday: 1, start: '09:30', end: '12:00' },
    ]);
  });

  test('keeps its appointments when its hours change', async ({
    patient,
    dentist,
  }) => {
    const visit = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
    await ok(saveClinic(dentist, { workingHours: [], slotMinutes: 45 }));
    expect(await reload(dentist, visit)).toEqual(visit);
  });
});
