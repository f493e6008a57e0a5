import type { Announcements } from '@molaro/core/api/socketEvents';
import type { Context } from './context';
import type { Database } from './db/database';
import { announce, type Announcement } from './realtime/announcements';

/** One transaction, at one time. */
export interface Change {
  database: Database;
  now: Date;
  /** Tells these users' devices, once the transaction has committed. A walk-in's null is skipped. */
  announce<Name extends keyof Announcements>(
    userIds: (string | null)[],
    name: Name,
    payload: Announcements[Name],
  ): void;
}

export async function makeChange<Result>(
  { database, clock, sockets }: Context,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const announcements: Announcement[] = [];
  const result = await database.transaction().execute(transaction =>
    work({
      database: transaction,
      now: clock.now(),
      announce: (userIds, name, payload) =>
        announcements.push({
          userIds: userIds.filter(userId => userId !== null),
          name,
          payload,
        }),
    }),
  );
  announce(sockets, announcements);
  return result;
}
