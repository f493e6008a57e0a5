import { addMilliseconds, HOUR } from '@molaro/core/time';
import type { Context } from '@molaro/server/context';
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
