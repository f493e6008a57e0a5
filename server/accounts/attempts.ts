import { addMilliseconds } from '@molaro/core/time';
import { createHmac } from 'node:crypto';
import type { Change } from '../change';
import type { Context } from '../context';
import { lockUntilCommit } from '../db/locks';
import { Refusal } from '../Refusal';

/** Keyed, because an address or six digits could be found again from a plain hash. */
export function keyedHash({ settings }: Context, text: string): string {
  return createHmac('sha256', settings.authSecret).update(text).digest('hex');
}

export interface Allowance {
  table: 'signInCodes' | 'passwordAttempts';
  attempts: number;
  within: number;
}

/** Refuses once the address has used its allowance. The lock holds until the caller has added its row. */
export async function checkAllowance(
  { database, now }: Change,
  emailHash: string,
  allowance: Allowance,
): Promise<void> {
  await lockUntilCommit(database, emailHash);
  const recent = await database
    .selectFrom(allowance.table)
    .select('id')
    .where('emailHash', '=', emailHash)
    .where('createdAt', '>', addMilliseconds(now, -allowance.within))
    .execute();
  if (recent.length >= allowance.attempts) {
    throw new Refusal('too_often');
  }
}
