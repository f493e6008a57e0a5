import { addMilliseconds, DAY, HOUR } from '@molaro/core/time';
import { sql } from 'kysely';
import type { Context } from '../context';
import { disconnectSessions } from '../realtime/sockets';
import type { JobProgress } from './batch';

/** Removes what no rule looks back at any more. The queue deletes finished jobs by itself. */
export async function clearExpired({
  database,
  clock,
  sockets,
}: Context): Promise<JobProgress> {
  const now = clock.now();
  const anHourAgo = addMilliseconds(now, -HOUR);

  await database
    .deleteFrom('signInCodes')
    .where('createdAt', '<', anHourAgo)
    .execute();
  await database
    .deleteFrom('passwordAttempts')
    .where('createdAt', '<', anHourAgo)
    .execute();
  disconnectSessions(
    sockets,
    await database
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .returning('id')
      .execute(),
  );
  await database
    .updateTable('notificationLogs')
    .set({ phone: null })
    .where('phone', 'is not', null)
    .where('status', '<>', 'queued')
    .where('createdAt', '<', addMilliseconds(now, -2 * DAY))
    .execute();
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ))
  `.execute(database);
  return { hasMore: false };
}
