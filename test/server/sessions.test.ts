import { describe, expect } from 'vitest';
import { deliveredPushes } from '../support/notices';
import { registerDevice, signIn } from '../support/people';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';
import { at } from '../support/times';
import { requestVisit } from '../support/visits';

describe('a sign-in', () => {
  test('ends at sign-out', async ({ patient }) => {
    await patient.post('/auth/logout');
    expect((await patient.get('/me')).status).toBe(401);
  });

  test('ends after 90 days', async ({ world, patient }) => {
    await world.setTime(at('2027-04-25 09:00'));
    expect((await patient.get('/me')).status).toBe(401);
  });

  test('takes its socket with it', async ({ world, patient }) => {
    const { next } = await connectSocket(world, patient);
    const disconnected = next('disconnect');
    await patient.post('/auth/logout');
    expect(await disconnected).toBe('io server disconnect');
  });

  test('takes its device token with it', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(dentist);
    await dentist.post('/auth/logout');
    await requestVisit(patient, dentist, '2027-02-01 10:00');
    expect(await deliveredPushes(world)).toEqual([]);
  });

  test('is cleared away, with its code, once it has expired', async ({
    world,
  }) => {
    await signIn(world);
    await world.setTime(at('2027-05-01 08:00'));
    await world.runJob('clearExpired');
    expect(
      await world.sql(
        'select from sessions union all select from sign_in_codes',
      ),
    ).toEqual([]);
  });
});
