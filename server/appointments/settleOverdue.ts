import { AUTO_COMPLETE_AFTER } from '@molaro/core/appointmentRules';
import { addMilliseconds } from '@molaro/core/time';
import { sql } from 'kysely';
import { lockCalendar } from '../calendar/lockCalendar';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { BATCH_SIZE, workThrough, type JobProgress } from '../jobs/batch';
import { applyEdit } from './applyEdit';
import { isConfirmed, isRequested } from './conditions';

function overdue(database: Database, now: Date) {
  const markedBy = addMilliseconds(now, -AUTO_COMPLETE_AFTER);
  return database
    .selectFrom('appointments')
    .selectAll()
    .where('startAt', '<=', now)
    .where(
      sql<boolean>`(${isRequested} or (${isConfirmed} and end_at <= ${markedBy}))`,
    );
}

/** Declines requests that nobody answered by their start, and completes visits left unmarked. */
export async function settleOverdueAppointments(
  context: Context,
): Promise<JobProgress> {
  const batch = await overdue(context.database, context.clock.now())
    .limit(BATCH_SIZE)
    .execute();

  return workThrough(batch, ({ id, dentistId }) =>
    makeChange(context, async change => {
      const calendar = await lockCalendar(change, dentistId);
      // The dentist, or another process, may have got there first.
      const appointment = await overdue(change.database, change.now)
        .where('id', '=', id)
        .executeTakeFirst();
      if (appointment) {
        const status =
          appointment.status === 'requested' ? 'declined' : 'completed';
        await applyEdit(calendar, appointment, { status }, 'system');
      }
    }),
  );
}
