import type { ReadRequest } from '@molaro/core/api/chat';
import type { Party } from '../accounts/caller';
import { makeChange } from '../change';
import type { Context } from '../context';
import { markEntriesRead } from '../notifications/markEntriesRead';
import { lockThread } from './conversationView';

export function markConversationRead(
  context: Context,
  reader: Party,
  request: ReadRequest,
): Promise<void> {
  return makeChange(context, async change => {
    const { database, now } = change;
    const { conversationId } = request;
    const thread = await lockThread(database, reader, conversationId);
    const sequence = Math.min(
      request.sequence ?? Infinity,
      thread.lastSequence,
    );

    const { numUpdatedRows } = await database
      .updateTable('messages')
      .set({ readAt: now })
      .where('conversationId', '=', conversationId)
      .where('readAt', 'is', null)
      .where('senderId', '<>', reader.id)
      .where('sequence', '<=', sequence)
      .executeTakeFirstOrThrow();
    const newlyRead = Number(numUpdatedRows);
    if (newlyRead === 0) {
      return;
    }

    const counter =
      reader.role === 'dentist' ? 'unreadDentist' : 'unreadPatient';
    const stillUnread = thread[counter] - newlyRead;
    await database
      .updateTable('conversations')
      .set(counter, stillUnread)
      .where('id', '=', conversationId)
      .execute();
    change.announce([thread.dentistId, thread.patientId], 'conversation:read', {
      conversationId,
      readerId: reader.id,
      sequence,
      readAt: now.toISOString(),
    });
    if (stillUnread === 0) {
      await markEntriesRead(change, reader.id, { conversationId });
    }
  });
}
