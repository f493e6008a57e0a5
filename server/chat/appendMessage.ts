import type { OutgoingMessage } from '@molaro/core/api/chat';
import { sql } from 'kysely';
import type { Party } from '../accounts/caller';
import type { Change } from '../change';
import type { Row } from '../db/tables';
import type { Thread } from './conversationView';

interface Appended extends Row<'messages'> {
  /** How many others the sender has sent in the last minute. */
  recentCount: number;
}

/** Stores the message and counts it as unread. Does neither if the sender has used its id before. */
export async function appendMessage(
  { database, now }: Change,
  thread: Thread,
  sender: Party,
  { id, body }: OutgoingMessage,
): Promise<Appended | undefined> {
  const unread = sql.ref(
    sender.role === 'patient' ? 'unreadDentist' : 'unreadPatient',
  );
  const { rows } = await sql<Appended>`
    with message as (
      insert into messages (conversation_id, sequence, sender_id, id, body, sent_at)
      values (${thread.id}, ${thread.lastSequence + 1}, ${sender.id}, ${id}, ${body}, ${now})
      on conflict (sender_id, id) do nothing
      returning *
    )
    update conversations
    set last_sequence = message.sequence, last_message_at = message.sent_at, ${unread} = ${unread} + 1
    from message where conversations.id = message.conversation_id
    returning message.*, (
      select count(*)::integer from messages
      where sender_id = message.sender_id and sent_at > message.sent_at - interval '1 minute'
    ) as recent_count
  `.execute(database);
  return rows[0];
}
