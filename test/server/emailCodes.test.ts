import { describe, expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { ok } from '../support/http';
import { codeSentTo, signIn, visitorOf } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';

const email = 'ana@example.com';

async function requestCode(world) {
  await ok(visitorOf(world).post('/auth/code/request', { email }));
  return codeSentTo(world, email);
}

const verify = (visitor, code) =>
  visitor.post('/auth/code/verify', { email, code });
const another = code => (code === '000000' ? '000001' : '000000');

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
    const replies = await atOnce(5, () => verify(visitor, code));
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
    await atOnce(4, () => verify(visitor, another(code)));
    expect((await verify(visitor, code)).status).toBe(200);
  });

  test('dies after five wrong tries', async ({ world, visitor }) => {
    const code = await requestCode(world);
    await atOnce(5, () => verify(visitor, another(code)));
    expect((await verify(visitor, code)).status).toBe(401);
  });

  test('is sent five times an hour at most', async ({ world, visitor }) => {
    await atOnce(8, () => visitor.post('/auth/code/request', { email }));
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
