import type { SignedIn } from '@molaro/core/api/accounts';
import type { CodeRequestBody, CodeVerifyBody } from '@molaro/core/api/signIn';
import { addMilliseconds, HOUR, MINUTE } from '@molaro/core/time';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { makeChange } from '../change';
import type { Context } from '../context';
import { Refusal } from '../Refusal';
import { emailNow } from '../senders/emailNow';
import { wordings } from '../wording/wordings';
import { checkAllowance, keyedHash, type Allowance } from './attempts';
import { startSession } from './sessions';

const CODE_LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODE_ALLOWANCE: Allowance = {
  table: 'signInCodes',
  attempts: 5,
  within: HOUR,
};

/** Does the same whether or not the address has an account. */
export async function sendCode(
  context: Context,
  { email, language = 'en' }: CodeRequestBody,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = keyedHash(context, email);
  const codeHash = keyedHash(context, `${email} ${code}`);

  const { id } = await makeChange(context, async change => {
    await checkAllowance(change, emailHash, CODE_ALLOWANCE);
    return change.database
      .insertInto('signInCodes')
      .values({
        emailHash,
        codeHash,
        language,
        triesLeft: TRIES_PER_CODE,
        createdAt: change.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  try {
    await emailNow(context, {
      to: email,
      ...wordings[language].codeEmail(code),
    });
  } catch (error) {
    // A code that nobody received must not use up the allowance, or replace one that arrived.
    await context.database
      .deleteFrom('signInCodes')
      .where('id', '=', id)
      .execute();
    throw error;
  }
}

/** Only the newest code of an address works. The first one verified creates the account. */
export async function signInWithCode(
  context: Context,
  { email, code }: CodeVerifyBody,
): Promise<SignedIn> {
  const { database, clock } = context;
  const codeHash = keyedHash(context, `${email} ${code}`);
  const newestCode = database
    .selectFrom('signInCodes')
    .select('id')
    .where('emailHash', '=', keyedHash(context, email))
    .orderBy('id', 'desc')
    .limit(1);

  // One statement spends the try, so that guesses sent at once can't share it.
  const tried = await database
    .updateTable('signInCodes')
    .set({
      triesLeft: sql`case when code_hash = ${codeHash} then 0 else tries_left - 1 end`,
    })
    .where('id', '=', newestCode)
    .where('triesLeft', '>', 0)
    .where('createdAt', '>', addMilliseconds(clock.now(), -CODE_LIFETIME))
    .returning(['codeHash', 'language'])
    .executeTakeFirst();
  if (tried?.codeHash !== codeHash) {
    throw new Refusal('wrong_code');
  }

  const user = await database
    .insertInto('users')
    .values({ email, language: tried.language, createdAt: clock.now() })
    .onConflict(conflict =>
      conflict
        .column('email')
        .where('deletedAt', 'is', null)
        .doUpdateSet({ email }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return startSession(context, user.id);
}
