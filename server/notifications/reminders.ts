import { addMilliseconds, HOUR } from '@molaro/core/time';
import { sql } from 'kysely';
import { isConfirmed } from '../appointments/conditions';
import { makeChange } from '../change';
import type { Context } from '../context';
import { BATCH_SIZE, workThrough, type JobProgress } from '../jobs/batch';
import { factsOf, toPatientOf } from './appointmentNotices';
import { queueNotice } from './queueNotice';

/**
 * Visits 24 to 25 hours away, and nearer ones whose hour passed during an outage. A visit
 * that was booked at shorter notice never had such an hour: its confirmation is reminder enough.
 */
function needsReminder(now: Date) {
  const inHours = (hours: number) => addMilliseconds(now, hours * HOUR);
  return sql<boolean>`(
    ${isConfirmed} and reminder_sent_at is null
    and start_at between ${inHours(2)} and ${inHours(25)}
    and (start_at >= ${inHours(24)} or scheduled_at <= start_at - interval '24 hours')
  )`;
}

export async function sendReminders(context: Context): Promise<JobProgress> {
  const now = context.clock.now();
  const batch = await context.database
    .selectFrom('appointments')
    .select('id')
    .where(needsReminder(now))
    .limit(BATCH_SIZE)
    .execute();

  return workThrough(batch, ({ id }) =>
    makeChange(context, async change => {
      // Of several processes, only the one that sets the mark sends the reminder.
      const claimed = await change.database
        .updateTable('appointments')
        .set({ reminderSentAt: now })
        .where('id', '=', id)
        .where(needsReminder(now))
        .returningAll()
        .executeTakeFirst();
      if (claimed) {
        await queueNotice(change, {
          ...toPatientOf(claimed),
          facts: factsOf('reminder', claimed),
        });
      }
    }),
  );
}
