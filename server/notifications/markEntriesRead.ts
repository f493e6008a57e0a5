import { sql } from 'kysely';
import type { Change } from '../change';

/** Written out, so that the partial index always matches. */
export const isUnreadEntry = sql<boolean>`(channel = 'inapp' and not read)`;

interface Entries {
  id?: string;
  appointmentId?: string;
  conversationId?: string;
}

/** Marks the user's in-app entries that match, or all of them, and tells their other devices. */
export async function markEntriesRead(
  change: Change,
  userId: string,
  matching: Entries = {},
): Promise<void> {
  // An entry that another change holds is being read or renewed by it, and waiting could deadlock.
  const unread = change.database
    .selectFrom('notificationLogs')
    .select('id')
    .where(isUnreadEntry)
    .where(({ and }) => and({ userId, ...matching }))
    .forNoKeyUpdate()
    .skipLocked();
  const { numUpdatedRows } = await change.database
    .updateTable('notificationLogs')
    .set({ read: true })
    .where('id', 'in', unread)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    change.announce([userId], 'notification:read', { id: matching.id });
  }
}
