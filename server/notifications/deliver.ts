import { MINUTE } from '@molaro/core/time';
import { sql, type Updateable } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { whileLocked } from '../db/locks';
import type { Tables } from '../db/tables';
import { withTimeout } from '../senders/withTimeout';
import { currentAddress, sendTo } from './channels';
import { selectLogs, type Log } from './logView';
import { isOvertaken } from './overtaken';
import { isOverSmsCap } from './smsCaps';

const RETRY_DELAYS = [MINUTE / 2, 5 * MINUTE, 30 * MINUTE];

export const deliveryPayload = z.object({
  logId: z.string(),
  channel: z.string(),
  appointmentId: z.string().nullable(),
  attempt: z.number(),
});

/** One attempt at one log row. Running it again after its outcome was recorded does nothing. */
export async function deliver(
  context: Context,
  { logId, channel, appointmentId, attempt }: z.output<typeof deliveryPayload>,
): Promise<void> {
  const sequence = sql`(select sequence from notification_logs where id = ${logId})`;
  const isDue = sql<boolean>`(
    (notification_logs.id = ${logId} and attempts < ${attempt})
    or (appointment_id = ${appointmentId} and channel = ${channel} and sequence < ${sequence} and attempts = 0)
  )`;

  async function sendDue(database: Database) {
    const due = await selectLogs(database)
      .select(currentAddress)
      .where('status', '=', 'queued')
      .where(isDue)
      .orderBy('sequence')
      .execute();
    for (const { address, ...log } of due) {
      await attemptDelivery({ ...context, database }, address, log);
    }
  }

  // An appointment's notices leave one at a time, oldest first, whichever job happens to run
  // first. So "confirmed" never arrives after "cancelled".
  await whileLocked(
    context.database,
    `${channel} ${appointmentId ?? logId}`,
    sendDue,
  );
}

async function attemptDelivery(
  context: Context,
  address: string | null,
  log: Log,
): Promise<void> {
  const { database, settings, logger } = context;
  if (await isOvertaken(context, log)) {
    return log.channel === 'email'
      ? discard(database, log)
      : settle(database, log, { status: 'failed', failure: 'overtaken' });
  }
  if (await isOverSmsCap(database, log)) {
    return settle(database, log, { status: 'failed', failure: 'capped' });
  }
  if (!address) {
    return settle(database, log, { status: 'failed', failure: 'no_recipient' });
  }

  const attempts = log.attempts + 1;
  try {
    await withTimeout(sendTo(context, address, log), settings.sendTimeout);
  } catch (error) {
    logger.warn(
      { error, channel: log.channel, logId: log.id, attempts },
      'A notice was not delivered',
    );
    return retryOrGiveUp(database, log, attempts);
  }
  return settle(database, log, { status: 'sent', attempts });
}

async function retryOrGiveUp(
  database: Database,
  log: Log,
  attempts: number,
): Promise<void> {
  const delay = RETRY_DELAYS[attempts - 1];
  if (delay === undefined) {
    return settle(database, log, {
      status: 'failed',
      failure: 'undelivered',
      attempts,
    });
  }
  // One statement, so that a crash can't count the attempt and lose its retry.
  await sql`
    with counted as (update notification_logs set attempts = ${attempts} where id = ${log.id} returning *)
    select graphile_worker.add_job(
      'deliver',
      json_build_object('logId', id, 'channel', channel, 'appointmentId', appointment_id, 'attempt', attempts + 1),
      run_at => now() + ${delay} * interval '1 millisecond'
    ) from counted
  `.execute(database);
}

async function settle(
  database: Database,
  log: Log,
  outcome: Updateable<Tables['notificationLogs']>,
): Promise<void> {
  // A deleted dentist's walk-ins left their numbers here only so that they could be told.
  const phone = log.dentistName ? undefined : null;
  await database
    .updateTable('notificationLogs')
    .set({ ...outcome, phone })
    .where('id', '=', log.id)
    .execute();
}

/** An email about something that was read in time was never needed, so it is no failure. */
async function discard(database: Database, log: Log): Promise<void> {
  await database
    .deleteFrom('notificationLogs')
    .where('id', '=', log.id)
    .execute();
}
