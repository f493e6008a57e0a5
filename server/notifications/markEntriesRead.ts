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
  const { numUpdatedRows } = await change.database
    .updateTable('notificationLogs')
    .set({ read: true })
    .where(isUnreadEntry)
    .where(({ and }) => and({ userId, ...matching }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    change.announce([userId], 'notification:read', { id: matching.id });
  }
}
