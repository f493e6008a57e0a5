import type { SignedIn } from '@molaro/core/api/accounts';
import type { LoginBody, PasswordBody } from '@molaro/core/api/signIn';
import { addMilliseconds, MINUTE } from '@molaro/core/time';
import * as argon2 from 'argon2';
import { makeChange } from '../change';
import type { Context } from '../context';
import { disconnectSessions } from '../realtime/sockets';
import { Refusal } from '../Refusal';
import { checkAllowance, keyedHash, type Allowance } from './attempts';
import type { Caller } from './caller';
import { startSession } from './sessions';
import { lockAccount } from './users';

const WRONG_PASSWORD_ALLOWANCE: Allowance = {
  table: 'passwordAttempts',
  attempts: 10,
  within: 15 * MINUTE,
};
const FRESH_CODE_SIGN_IN = 10 * MINUTE;

// OWASP's recommended cost for Argon2id.
const HASH_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether ș is one character or two.
export const hashPassword = (password: string) =>
  argon2.hash(password.normalize(), HASH_COST);

export async function signInWithPassword(
  context: Context,
  { email, password }: LoginBody,
): Promise<SignedIn> {
  const owner = await findOwner(context, email, password);
  if (!owner) {
    throw new Refusal('wrong_credentials');
  }
  return startSession(context, owner.id, owner.passwordHash);
}

/** Sets or changes the password. A change signs the user's other devices out. */
export async function savePassword(
  context: Context,
  caller: Caller,
  { password, currentPassword }: PasswordBody,
): Promise<void> {
  if (!(await mayReplacePassword(context, caller, currentPassword))) {
    throw new Refusal('wrong_current_password', {
      fields: { currentPassword: 'wrong_current_password' },
    });
  }
  const passwordHash = await hashPassword(password);

  const endedSessions = await makeChange(context, async ({ database }) => {
    const before = await lockAccount(database, caller.id);
    await database
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', caller.id)
      .execute();
    if (!before.passwordHash) {
      return [];
    }
    return database
      .deleteFrom('sessions')
      .where('userId', '=', caller.id)
      .where('id', '<>', caller.sessionId)
      .returning('id')
      .execute();
  });
  disconnectSessions(context.sockets, endedSessions);
}

async function mayReplacePassword(
  context: Context,
  caller: Caller,
  currentPassword?: string,
): Promise<boolean> {
  const { email, passwordHash, method, createdAt } = await context.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['email', 'passwordHash', 'method', 'sessions.createdAt'])
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));

  const hasJustProvedEmail =
    method === 'code' &&
    context.clock.now() <= addMilliseconds(createdAt, FRESH_CODE_SIGN_IN);
  if (passwordHash && email && currentPassword) {
    return (await findOwner(context, email, currentPassword))?.id === caller.id;
  }
  return !passwordHash || hasJustProvedEmail;
}

/** The user with this address and password, if there is one. */
async function findOwner(context: Context, email: string, password: string) {
  const { database } = context;
  const emailHash = keyedHash(context, email);

  // Counted before it is checked, so that guesses sent at once can't outrun the allowance.
  const attempt = await makeChange(context, async change => {
    await checkAllowance(change, emailHash, WRONG_PASSWORD_ALLOWANCE);
    return change.database
      .insertInto('passwordAttempts')
      .values({ emailHash, createdAt: change.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  const user = await database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user?.passwordHash) {
    // Takes as long as a check, so that the reply's speed doesn't show who has an account.
    await hashPassword(password);
    return undefined;
  }
  if (!(await argon2.verify(user.passwordHash, password.normalize()))) {
    return undefined;
  }
  await database
    .deleteFrom('passwordAttempts')
    .where('id', '=', attempt.id)
    .execute();
  return { id: user.id, passwordHash: user.passwordHash };
}
