import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { deliveredTexts, deliveryLog, forgetNotices } from '../support/notices';
import { signUpDentist, signUpPatient } from '../support/people';
import { test } from '../support/serverTest';
import {
  confirmedVisit,
  requestVisit,
  span,
  walkInVisit,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

describe('the SMS', () => {
  test('for an acceptance follows the pattern', async ({
    world,
    patient,
    dentist,
  }) => {
    await confirmedVisit(patient, dentist, WHEN);
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: confirmed',
    ]);
  });

  test('is not sent for the patient’s own request', async ({
    world,
    patient,
    dentist,
  }) => {
    await requestVisit(patient, dentist, WHEN);
    expect(await deliveredTexts(world)).toEqual([]);
  });

  test('for a move adds the old time', async ({ world, patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await forgetNotices(world);
    await dentist.patch(`/appointments/${visit.id}`, span('2027-02-02 14:00'));
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 02.02.2027 14:00 with Dr. Ioana Mureșan: confirmed (moved from 01.02.2027 10:00)',
    ]);
  });

  test('is in the patient’s language', async ({ world, dentist }) => {
    await confirmedVisit(
      await signUpPatient(world, { language: 'ro' }),
      dentist,
      WHEN,
    );
    expect(await deliveredTexts(world)).toEqual([
      'Programare pe 01.02.2027 10:00 cu Dr. Ioana Mureșan: confirmată',
    ]);
  });

  test('to a walk-in is in the dentist’s language', async ({ world }) => {
    await walkInVisit(await signUpDentist(world, { language: 'ro' }), WHEN, {
      walkInPhone: '0744111222',
    });
    await world.deliverNotices();
    expect(await world.texts()).toEqual([
      { phone: '+40744111222', text: expect.stringContaining('confirmată') },
    ]);
  });

  test('is skipped without a phone', async ({ world, dentist }) => {
    await confirmedVisit(
      await signUpPatient(world, { phone: null }),
      dentist,
      WHEN,
    );
    expect(await deliveryLog(world, 'sms')).toEqual([]);
  });

  test('is not sent for a walk-in recorded afterwards', async ({
    world,
    dentist,
  }) => {
    await walkInVisit(dentist, '2027-01-25 07:00', {
      walkInPhone: '0744111222',
    });
    expect(await deliveredTexts(world)).toEqual([]);
  });

  test('is not sent for a note', async ({ world, patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await forgetNotices(world);
    await ok(
      dentist.patch(`/appointments/${visit.id}`, { dentistNote: 'Nervous' }),
    );
    expect(await deliveredTexts(world)).toEqual([]);
  });
});
