import { describe, expect } from 'vitest';
import { callerOf, ok } from '../support/http';
import {
  codeSentTo,
  registerDevice,
  signIn,
  signUpPatient,
  visitorOf,
} from '../support/people';
import { deliveredPushes } from '../support/notices';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';
import { at } from '../support/times';
import { requestVisit } from '../support/visits';

const email = 'ana@example.com';
const password = 'correct horse';

async function requestCode(world) {
  await ok(visitorOf(world).post('/auth/code/request', { email }));
  return codeSentTo(world, email);
}

const verify = (visitor, code) =>
  visitor.post('/auth/code/verify', { email, code });
const another = code => (code === '000000' ? '000001' : '000000');
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

async function signUpWithPassword(world) {
  const person = await signUpPatient(world, { email });
  await ok(person.put('/me/password', { password }));
  return person;
}

describe('an email code', () => {
  test('makes an account without a role once it is verified', async ({
    world,
    visitor,
  }) => {
    const { body } = await verify(visitor, await requestCode(world));
    expect(body.user).toMatchObject({ email, role: null });
  });

  test('makes no account until it is verified', async ({ world }) => {
    await requestCode(world);
    expect(await world.sql('select from users')).toEqual([]);
  });

  test('finds the same account however the address is typed', async ({
    world,
    visitor,
  }) => {
    const { id } = await signIn(world, email);
    const code = await requestCode(world);
    const { body } = await visitor.post('/auth/code/verify', {
      email: ' Ana@Example.COM ',
      code,
    });
    expect(body.user.id).toBe(id);
  });

  test('works once', async ({ world, visitor }) => {
    const code = await requestCode(world);
    const replies = await times(5, () => verify(visitor, code));
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 401, 401, 401, 401,
    ]);
  });

  test('expires after ten minutes', async ({ world, visitor }) => {
    const code = await requestCode(world);
    await world.setTime(at('2027-01-25 08:10'));
    expect((await verify(visitor, code)).body.code).toBe('wrong_code');
  });

  test('survives four wrong tries', async ({ world, visitor }) => {
    const code = await requestCode(world);
    await times(4, () => verify(visitor, another(code)));
    expect((await verify(visitor, code)).status).toBe(200);
  });

  test('dies after five wrong tries', async ({ world, visitor }) => {
    const code = await requestCode(world);
    await times(5, () => verify(visitor, another(code)));
    expect((await verify(visitor, code)).status).toBe(401);
  });

  test('is sent five times an hour at most', async ({ world, visitor }) => {
    await times(8, () => visitor.post('/auth/code/request', { email }));
    expect(await world.emails()).toHaveLength(5);
  });

  test('is stored only as a hash', async ({ world }) => {
    const code = await requestCode(world);
    const [row] = await world.sql('select * from sign_in_codes');
    expect(Object.values(row)).not.toContain(code);
  });

  test('arrives in the language that was asked for', async ({
    world,
    visitor,
  }) => {
    await visitor.post('/auth/code/request', { email, language: 'ro' });
    expect((await world.emails())[0].subject).toBe('Codul tău de acces Molaro');
  });
});

describe('a password', () => {
  test('signs its owner in', async ({ world, visitor }) => {
    const { id } = await signUpWithPassword(world);
    expect(
      (await visitor.post('/auth/login', { email, password })).body.user.id,
    ).toBe(id);
  });

  test('that is wrong gets the same reply as an unknown address', async ({
    world,
    visitor,
  }) => {
    await signUpWithPassword(world);
    const wrong = await visitor.post('/auth/login', {
      email,
      password: 'a guess',
    });
    const unknown = await visitor.post('/auth/login', {
      email: 'nobody@example.com',
      password,
    });
    expect(wrong).toEqual({ ...unknown, status: 401 });
  });

  test('is refused after ten wrong ones', async ({ world, visitor }) => {
    await signUpWithPassword(world);
    await times(10, () =>
      visitor.post('/auth/login', { email, password: 'a guess' }),
    );
    expect(
      (await visitor.post('/auth/login', { email, password })).status,
    ).toBe(429);
  });

  test('works again fifteen minutes after ten wrong ones', async ({
    world,
    visitor,
  }) => {
    await signUpWithPassword(world);
    await times(10, () =>
      visitor.post('/auth/login', { email, password: 'a guess' }),
    );
    await world.setTime(at('2027-01-25 08:15'));
    expect(
      (await visitor.post('/auth/login', { email, password })).status,
    ).toBe(200);
  });

  test('still works when a colleague on the same network is locked out', async ({
    world,
    visitor,
  }) => {
    await signUpWithPassword(world);
    await times(12, () =>
      visitor.post('/auth/login', { email: 'colleague@example.com', password }),
    );
    expect(
      (await visitor.post('/auth/login', { email, password })).status,
    ).toBe(200);
  });

  test('that is forgotten can be replaced right after a code sign-in', async ({
    world,
  }) => {
    await signUpWithPassword(world);
    await world.setTime(at('2027-01-26 08:00'));
    const again = await signIn(world, email);
    expect(
      (await again.put('/me/password', { password: 'a new password' })).status,
    ).toBe(204);
  });

  test('needs the current one to change, once the code sign-in is old', async ({
    world,
  }) => {
    const person = await signUpWithPassword(world);
    await world.setTime(at('2027-01-25 08:11'));
    expect(
      (await person.put('/me/password', { password: 'a new password' })).status,
    ).toBe(422);
  });

  test('that changes while someone signs in with the old one leaves them outside', async ({
    world,
    visitor,
  }) => {
    const person = await signUpWithPassword(world);
    const [, login] = await Promise.all([
      ok(person.put('/me/password', { password: 'a new password' })),
      visitor.post('/auth/login', { email, password }),
    ]);
    expect(
      (await callerOf(world.url, login.body.token).get('/me')).status,
    ).toBe(401);
  });

  test('that changes signs only the other devices out', async ({ world }) => {
    const person = await signUpWithPassword(world);
    const otherDevice = await signIn(world, email);
    await ok(
      person.put('/me/password', {
        password: 'a new password',
        currentPassword: password,
      }),
    );
    expect((await otherDevice.get('/me')).status).toBe(401);
    expect((await person.get('/me')).status).toBe(200);
  });
});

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
