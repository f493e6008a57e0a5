import type { Conversation, Message } from '@molaro/core/api/chat';
import { toIsoString, type Instant } from '@molaro/core/time';
import { DELETED_USER_NAME } from '@molaro/core/vocabulary';
import { sql, type InferResult } from 'kysely';
import { partyColumn, type Party } from '../accounts/caller';
import type { Database } from '../db/database';
import { notFound } from '../Refusal';

interface StoredMessage extends Pick<
  Message,
  'id' | 'sequence' | 'senderId' | 'body'
> {
  sentAt: Instant;
  readAt: Instant | null;
}

const lastMessage = sql<StoredMessage | null>`(
  select json_build_object(
    'id', id, 'sequence', sequence, 'senderId', sender_id,
    'body', body, 'sentAt', sent_at, 'readAt', read_at
  )
  from messages where conversation_id = conversations.id and sequence = last_sequence
)`.as('lastMessage');

/** Only ever the viewer's own, with both parties' names. A deleted party's name is empty. */
function selectThreads(database: Database, viewer: Party) {
  return database
    .selectFrom('conversations')
    .innerJoin(
      'dentistProfiles',
      'dentistProfiles.userId',
      'conversations.dentistId',
    )
    .innerJoin('users as patient', 'patient.id', 'conversations.patientId')
    .selectAll('conversations')
    .select([
      'displayName as dentistName',
      'patient.fullName as patientName',
      'clinicName',
      'timezone',
    ])
    .where(partyColumn(viewer), '=', viewer.id);
}

export type Thread = InferResult<ReturnType<typeof selectThreads>>[number];

export function selectThread(database: Database, viewer: Party, id: string) {
  return selectThreads(database, viewer).where('conversations.id', '=', id);
}

/** Messages get their sequence, and unread counts change, under this lock. */
export function lockThread(
  transaction: Database,
  viewer: Party,
  id: string,
): Promise<Thread> {
  return selectThread(transaction, viewer, id)
    .forNoKeyUpdate('conversations')
    .executeTakeFirstOrThrow(notFound);
}

export function selectConversations(database: Database, viewer: Party) {
  return selectThreads(database, viewer).select(lastMessage);
}

export async function loadConversation(
  database: Database,
  viewer: Party,
  id: string,
): Promise<Conversation> {
  const row = await selectThread(database, viewer, id)
    .select(lastMessage)
    .executeTakeFirstOrThrow(notFound);
  return toConversation(row, viewer);
}

export function toConversation(
  row: Thread & { lastMessage: StoredMessage | null },
  viewer: Party,
): Conversation {
  const dentist = {
    id: row.dentistId,
    name: row.dentistName,
    clinicName: row.clinicName,
    unread: row.unreadDentist,
    blocks: row.blockedByDentist,
  };
  const patient = {
    id: row.patientId,
    name: row.patientName,
    clinicName: null,
    unread: row.unreadPatient,
    blocks: row.blockedByPatient,
  };
  const [me, other] =
    viewer.role === 'dentist' ? [dentist, patient] : [patient, dentist];
  return {
    id: row.id,
    dentistId: row.dentistId,
    patientId: row.patientId,
    counterpart: {
      id: other.id,
      name: other.name || DELETED_USER_NAME,
      deleted: !other.name,
      clinicName: other.clinicName,
    },
    timezone: row.timezone,
    unread: me.unread,
    lastMessageAt: row.lastMessage && toIsoString(row.lastMessageAt),
    lastMessage: row.lastMessage && toMessage(row.lastMessage, row),
    blockedByMe: me.blocks,
    blockedByCounterpart: other.blocks,
  };
}

export function toMessage(message: StoredMessage, thread: Thread): Message {
  const senderName =
    message.senderId === thread.dentistId
      ? thread.dentistName
      : thread.patientName;
  return {
    id: message.id,
    conversationId: thread.id,
    sequence: message.sequence,
    senderId: message.senderId,
    senderName: senderName || DELETED_USER_NAME,
    body: message.body,
    sentAt: toIsoString(message.sentAt),
    readAt: message.readAt ? toIsoString(message.readAt) : null,
  };
}
