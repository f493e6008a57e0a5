import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';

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

  test('refuses a name of only invisible marks', async ({ patient }) => {
    const { body } = await patient.put('/me', {
      ...asPatient,
      fullName: '\u200b \u200e',
    });
    expect(body.fields).toEqual({ fullName: 'required' });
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
