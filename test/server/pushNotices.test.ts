import { describe, expect } from 'vitest';
import { deliveredPushes } from '../support/notices';
import { registerDevice, signIn } from '../support/people';
import { test } from '../support/serverTest';
import { confirmedVisit, requestVisit, setStatus } from '../support/visits';

const WHEN = '2027-02-01 10:00';

describe('a push', () => {
  test('tells the dentist of a request', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(dentist);
    await requestVisit(patient, dentist, WHEN);
    expect(await deliveredPushes(world)).toMatchObject([
      { title: 'New request' },
    ]);
  });

  test('tells the dentist of a cancellation', async ({
    world,
    patient,
    dentist,
  }) => {
    const visit = await requestVisit(patient, dentist, WHEN);
    await registerDevice(dentist);
    await setStatus(patient, visit, 'cancelled');
    expect(await deliveredPushes(world)).toMatchObject([
      { title: 'Appointment cancelled' },
    ]);
  });

  test('goes to each of the user’s devices', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(patient, 'phone');
    await registerDevice(await signIn(world, patient.email), 'tablet');
    await confirmedVisit(patient, dentist, WHEN);
    expect(
      (await deliveredPushes(world)).map(push => push.token).sort(),
    ).toEqual(['phone', 'tablet']);
  });

  test('is not sent once the switch is off', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(patient);
    await patient.patch('/me/preferences', { pushEnabled: false });
    await confirmedVisit(patient, dentist, WHEN);
    expect(await deliveredPushes(world)).toEqual([]);
  });

  test('that was queued does not follow the device to its next owner', async ({
    world,
    patient,
    otherPatient,
    dentist,
  }) => {
    await registerDevice(patient, 'shared phone');
    await confirmedVisit(patient, dentist, WHEN);
    await registerDevice(otherPatient, 'shared phone');
    expect(await deliveredPushes(world)).toEqual([]);
  });
});
