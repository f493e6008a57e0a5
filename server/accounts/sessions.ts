import type { SignedIn } from '@molaro/core/api/accounts';
import { addMilliseconds, DAY } from '@molaro/core/time';
import { hash, randomBytes } from 'node:crypto';
import { makeChange } from '../change';
import type { Context } from '../context';

import { disconnectSessions } from '../realtime/sockets';
import { Refusal } from '../Refusal';
import type { Caller } from './caller';
import { loadUser, lockAccount } from './users';

const SESSION_LIFETIME = 90 * DAY;

/** A token is 256 random bits, so a plain hash is enough to make the stored form useless. */
export const hashToken = (token: string) => hash('sha256', token, 'hex');

/** `passwordHash` is the one that a password was checked against; a code sign-in has none. */
export async function startSession(
  context: Context,
  userId: string,
  passwordHash?: string,
): Promise<SignedIn> {
  return makeChange(context, async ({ database, now }) => {
    const account = await lockAccount(database, userId);
    // The password may have been changed while it was being checked.
    if (passwordHash && passwordHash !== account.passwordHash) {
      throw new Refusal('wrong_credentials');
    }
    if (account.suspendedAt) {
      throw new Refusal('account_suspended');
    }
    const token = randomBytes(32).toString('base64url');
    await database
      .insertInto('sessions')
      .values({
        userId,
        method: passwordHash ? 'password' : 'code',
        tokenHash: hashToken(token),
        createdAt: now,
        expiresAt: addMilliseconds(now, SESSION_LIFETIME),
      })
      .execute();
    return { token, user: await loadUser(database, userId) };
  });
}

export async function authenticate(
  { database, clock }: Context,
  token: unknown,
): Promise<Caller> {
  if (typeof token !== 'string') {
    throw new Refusal('not_signed_in');
  }
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
}

export async function endSession(
  { database, sockets }: Context,
  caller: Caller,
): Promise<void> {
  const ended = await database
    .deleteFrom('sessions')
    .where('id', '=', caller.sessionId)
    .returning('id')
    .execute();
  disconnectSessions(sockets, ended);
}
