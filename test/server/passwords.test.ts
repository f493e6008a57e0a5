import { describe, expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { callerOf, ok } from '../support/http';
import { signIn, signUpPatient } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';

const email = 'ana@example.com';
const password = 'correct horse';

async function signUpWithPassword(world) {
  const person = await signUpPatient(world, { email });
  await ok(person.put('/me/password', { password }));
  return person;
}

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
    await atOnce(10, () =>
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
    await atOnce(10, () =>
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
    await atOnce(12, () =>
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
