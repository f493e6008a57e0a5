import { addMilliseconds, HOUR } from '@molaro/core/time';
import type { Context } from '@molaro/server/context';
import { sql } from 'kysely';
import { fillDiary } from './diary';
import { addPeople } from './people';
import { playStories } from './stories';

/** Fills an empty database with data relative to today. One that has users is left as it is. */
export async function seedDemo(context: Context): Promise<void> {
  const { database, clock } = context;
  if (
    await database.selectFrom('users').select('id').limit(1).executeTakeFirst()
  ) {
    return;
  }

  const people = await addPeople(context);
  await fillDiary(context, people);
  await playStories(context, people);

  // The stories weren't played in the order in which they happened.
  await sql`
    update notification_logs as entry set sequence = (
      select count(*) from notification_logs where (created_at, sequence) <= (entry.created_at, entry.sequence)
    )
  `.execute(database);
  // The past is neither news nor still to be sent.
  await database
    .deleteFrom('notificationLogs')
    .where('status', '=', 'queued')
    .execute();
  await database
    .updateTable('notificationLogs')
    .set({ read: true })
    .where('createdAt', '<', addMilliseconds(clock.now(), -3 * HOUR))
    .execute();
}
