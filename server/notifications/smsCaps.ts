import { addMilliseconds, DAY } from '@molaro/core/time';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Log } from './logView';

// A dentist can type any number as a walk-in's, so these bound what an abuser can send and spend.
const DAILY_TEXTS_TO_ONE_NUMBER = 20;
const DAILY_TEXTS_TO_WALK_INS = 200;

/** Counts the texts queued in the day before this one, so the answer is the same for every worker. */
export async function isOverSmsCap(
  database: Database,
  log: Log,
): Promise<boolean> {
  if (log.channel !== 'sms') {
    return false;
  }
  const { toThisNumber, toWalkIns } = await database
    .selectFrom('notificationLogs')
    .select([
      sql<number>`count(*) filter (where phone = ${log.phone})::integer`.as(
        'toThisNumber',
      ),
      sql<number>`count(*) filter (where user_id is null)::integer`.as(
        'toWalkIns',
      ),
    ])
    .where('dentistId', '=', log.dentistId)
    .where('phone', 'is not', null)
    .where('status', '<>', 'failed')
    .where('createdAt', '>', addMilliseconds(log.createdAt, -DAY))
    .where('sequence', '<', log.sequence)
    .executeTakeFirstOrThrow();
  return (
    toThisNumber >= DAILY_TEXTS_TO_ONE_NUMBER ||
    (log.userId === null && toWalkIns >= DAILY_TEXTS_TO_WALK_INS)
  );
}
