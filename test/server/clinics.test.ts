import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { saveClinic } from '../support/people';
import { test } from '../support/serverTest';
import { confirmedVisit, reload } from '../support/visits';

describe('a clinic', () => {
  test('whose address matches nothing is not saved', async ({ dentist }) => {
    await saveClinic(dentist, { address: 'Strada Paris 5' });
    expect((await dentist.get('/me')).body).toEqual(dentist.user);
  });

  test('whose address matches nothing is told what to add', async ({
    dentist,
  }) => {
    const { body } = await saveClinic(dentist, { address: 'Strada Paris 5' });
    expect(body.message).toContain('Add the town or commune');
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
