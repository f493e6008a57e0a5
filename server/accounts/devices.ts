import type { DeviceBody } from '@molaro/core/api/accounts';
import { makeChange } from '../change';
import type { Context } from '../context';
import { Refusal } from '../Refusal';
import type { Caller } from './caller';

/** A sign-in has one device token, and takes it from whoever held it before. */
export function registerDevice(
  context: Context,
  caller: Caller,
  { token, platform }: DeviceBody,
): Promise<void> {
  return makeChange(context, async ({ database, now }) => {
    await database
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
    await database
      .deleteFrom('deviceTokens')
      .where('sessionId', '=', caller.sessionId)
      .where('token', '<>', token)
      .execute();

    const holder = {
      userId: caller.id,
      sessionId: caller.sessionId,
      platform,
      updatedAt: now,
    };
    await database
      .insertInto('deviceTokens')
      .values({ token, ...holder })
      .onConflict(conflict => conflict.column('token').doUpdateSet(holder))
      .execute();
  });
}
