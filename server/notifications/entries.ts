import type { Counters, Notification } from '@molaro/core/api/notifications';
import type { Page, PageQuery } from '@molaro/core/api/pages';
import { DEFAULT_PAGE_SIZE } from '@molaro/core/limits';
import { sql } from 'kysely';
import * as z from 'zod';
import { partyColumn, type Party } from '../accounts/caller';
import { isPending } from '../appointments/conditions';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { cutPage, readCursor } from '../db/paging';
import { notFound } from '../Refusal';
import { linkOf } from './link';
import { selectLogs } from './logView';
import { isUnreadEntry, markEntriesRead } from './markEntriesRead';
import { wordsOf } from './wordsOf';

const cursorShape = z.string().regex(/^\d{1,18}$/);

function selectEntries(database: Database, userId: string) {
  return selectLogs(database)
    .where('notificationLogs.userId', '=', userId)
    .where('channel', '=', sql.lit('inapp'));
}

export async function listEntries(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const before = readCursor(query.cursor, cursorShape);
  const entries = selectEntries(database, userId);
  const rows = await (before ? entries.where('sequence', '<', before) : entries)
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();

  const page = cutPage(rows, limit, row => row.sequence);
  return {
    ...page,
    items: page.items.map(log => ({
      id: log.id,
      ...linkOf(log),
      ...wordsOf(log),
      read: log.read,
      createdAt: log.createdAt.toISOString(),
    })),
  };
}

export function markEntryRead(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  return makeChange(context, async change => {
    await selectEntries(change.database, userId)
      .where('notificationLogs.id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    await markEntriesRead(change, userId, { id });
  });
}

export function loadCounters(
  { database, clock }: Context,
  party: Party,
): Promise<Counters> {
  const count = sql<number>`count(*)::integer`.as('count');
  const unread = sql.ref(
    party.role === 'dentist' ? 'unreadDentist' : 'unreadPatient',
  );
  return database
    .selectNoFrom(({ selectFrom }) => [
      selectFrom('notificationLogs')
        .select(count)
        .where('userId', '=', party.id)
        .where(isUnreadEntry)
        .$asScalar()
        .as('notifications'),
      selectFrom('conversations')
        .select(sql<number>`coalesce(sum(${unread}), 0)::integer`.as('sum'))
        .where(partyColumn(party), '=', party.id)
        .$asScalar()
        .as('messages'),
      selectFrom('appointments')
        .select(count)
        .where('dentistId', '=', party.id)
        .where(isPending(clock.now()))
        .$asScalar()
        .as('requests'),
    ])
    .executeTakeFirstOrThrow();
}
