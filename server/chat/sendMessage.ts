import type { Message, OutgoingMessage } from '@molaro/core/api/chat';
import type { Party } from '../accounts/caller';
import { lockAccount } from '../accounts/users';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import { queueNotice } from '../notifications/queueNotice';
import { addRecords, loadRecord } from '../patients/records';
import { badField, Refusal } from '../Refusal';
import { appendMessage } from './appendMessage';
import { lockThread, toMessage, type Thread } from './conversationView';

const MAX_MESSAGES_A_MINUTE = 300;

/** Sending an id again returns the stored message and does nothing more. */
export function sendMessage(
  context: Context,
  sender: Party,
  outgoing: OutgoingMessage,
): Promise<Message> {
  return makeChange(context, async change => {
    const thread = await lockThread(
      change.database,
      sender,
      outgoing.conversationId,
    );
    const inserted = await appendMessage(change, thread, sender, outgoing);
    if (!inserted) {
      return loadRepeated(change, thread, sender, outgoing.id);
    }
    // Checked after the insert, which a refusal undoes, so that a repeat is never refused.
    refuseClosedThread(thread);
    if (inserted.recentCount >= MAX_MESSAGES_A_MINUTE) {
      throw new Refusal('too_often');
    }

    const message = toMessage(inserted, thread);
    if (message.sequence === 1) {
      await introduce(change, thread, sender);
    }
    await tellRecipient(change, thread, sender, message);
    return message;
  });
}

async function loadRepeated(
  { database }: Change,
  thread: Thread,
  sender: Party,
  id: string,
): Promise<Message> {
  const stored = await database
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', sender.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (stored.conversationId !== thread.id) {
    throw badField('id', 'invalid');
  }
  return toMessage(stored, thread);
}

function refuseClosedThread(thread: Thread): void {
  if (!thread.dentistName || !thread.patientName) {
    throw new Refusal('account_deleted');
  }
  if (thread.blockedByDentist || thread.blockedByPatient) {
    throw new Refusal('conversation_blocked');
  }
}

/** Writing makes a patient known to a dentist. A dentist can write first only to one they know. */
async function introduce(
  { database }: Change,
  { dentistId, patientId }: Thread,
  sender: Party,
): Promise<void> {
  if (sender.role === 'patient') {
    await addRecords(
      database,
      dentistId,
      await lockAccount(database, patientId),
    );
  } else {
    await loadRecord(database, dentistId, patientId);
  }
}

async function tellRecipient(
  change: Change,
  thread: Thread,
  sender: Party,
  message: Message,
): Promise<void> {
  const { id: conversationId, dentistId, patientId } = thread;

  change.announce([dentistId, patientId], 'message:new', message);
  await queueNotice(change, {
    userId: sender.role === 'patient' ? dentistId : patientId,
    dentistId,
    recordId: patientId,
    conversationId,
    alsoBy: 'email',
    facts: { kind: 'message', sequence: message.sequence },
  });
}
