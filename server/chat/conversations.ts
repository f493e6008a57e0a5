import type {
  Conversation,
  Message,
  NewConversationBody,
} from '@molaro/core/api/chat';
import { idField } from '@molaro/core/api/fields';
import type { Page, PageQuery } from '@molaro/core/api/pages';
import { DEFAULT_PAGE_SIZE } from '@molaro/core/limits';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Party } from '../accounts/caller';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { cursorInstant, cutPage, readCursor } from '../db/paging';
import { loadRecord } from '../patients/records';
import { badField, notFound } from '../Refusal';
import {
  loadConversation,
  selectConversations,
  selectThread,
  toConversation,
  toMessage,
} from './conversationView';

const conversationCursor = z.tuple([cursorInstant, idField]);
const messageCursor = z.int32();

/** A pair has one conversation, which this finds or starts. */
export async function openConversation(
  { database, clock }: Context,
  opener: Party,
  body: NewConversationBody,
): Promise<Conversation> {
  const pair =
    opener.role === 'patient'
      ? {
          patientId: opener.id,
          dentistId: await reachableDentist(database, body.dentistId),
        }
      : {
          dentistId: opener.id,
          patientId: await reachablePatient(
            database,
            opener.id,
            body.patientId,
          ),
        };

  const { id } = await database
    .insertInto('conversations')
    .values({ ...pair, startedBy: opener.role, lastMessageAt: clock.now() })
    // An update that changes nothing, so that the existing row's id is returned.
    .onConflict(conflict =>
      conflict
        .columns(['patientId', 'dentistId'])
        .doUpdateSet({ startedBy: sql`conversations.started_by` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return loadConversation(database, opener, id);
}

async function reachableDentist(
  database: Database,
  dentistId?: string,
): Promise<string> {
  if (!dentistId) {
    throw badField('dentistId', 'required');
  }
  await database
    .selectFrom('dentistProfiles')
    .select('userId')
    .where('userId', '=', dentistId)
    .where('listed', '=', true)
    .executeTakeFirstOrThrow(notFound);
  return dentistId;
}

/** A relative's messages go to the account holder. A walk-in has no account to write to. */
async function reachablePatient(
  database: Database,
  dentistId: string,
  patientId?: string,
): Promise<string> {
  if (!patientId) {
    throw badField('patientId', 'required');
  }
  const { accountId } = await loadRecord(database, dentistId, patientId);
  if (!accountId) {
    throw notFound();
  }
  return accountId;
}

export async function listConversations(
  database: Database,
  viewer: Party,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const before = readCursor(query.cursor, conversationCursor);

  // Until something is written, the other party doesn't learn that it was opened.
  let matches = selectConversations(database, viewer).where(
    sql<boolean>`(last_sequence > 0 or started_by = ${viewer.role})`,
  );
  if (before) {
    matches = matches.where(
      sql<boolean>`(last_message_at, conversations.id) < (${sql.join(before)})`,
    );
  }
  const rows = await matches
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = cutPage(rows, limit, row => [row.lastMessageAt, row.id]);
  return { ...page, items: page.items.map(row => toConversation(row, viewer)) };
}

export async function listMessages(
  database: Database,
  viewer: Party,
  id: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const before = readCursor(query.cursor, messageCursor);
  const thread = await selectThread(
    database,
    viewer,
    id,
  ).executeTakeFirstOrThrow(notFound);

  const rows = await database
    .selectFrom('messages')
    .select(['id', 'sequence', 'senderId', 'body', 'sentAt', 'readAt'])
    .where('conversationId', '=', id)
    .where('sequence', '<', before ?? thread.lastSequence + 1)
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  return cutPage(
    rows.map(row => toMessage(row, thread)),
    limit,
    message => message.sequence,
  );
}
