import type { Conversation, ReportBody } from '@molaro/core/api/chat';
import type { Party } from '../accounts/caller';
import { makeChange } from '../change';
import type { Context } from '../context';
import { emailNow } from '../senders/emailNow';
import { loadConversation, lockThread } from './conversationView';

/** While either party blocks a conversation, neither can write. Each can lift only their own block. */
export function setBlocked(
  context: Context,
  party: Party,
  conversationId: string,
  isBlocked: boolean,
): Promise<Conversation> {
  return makeChange(context, async change => {
    const thread = await lockThread(change.database, party, conversationId);
    await change.database
      .updateTable('conversations')
      .set(
        party.role === 'dentist' ? 'blockedByDentist' : 'blockedByPatient',
        isBlocked,
      )
      .where('id', '=', conversationId)
      .execute();
    // Until something is written, only the one who opened it knows of a conversation.
    const isKnownToBoth =
      thread.lastSequence > 0 || thread.startedBy !== party.role;
    const told = isKnownToBoth
      ? [thread.dentistId, thread.patientId]
      : [party.id];
    change.announce(told, 'conversation:changed', { conversationId });
    return loadConversation(change.database, party, conversationId);
  });
}

/** Support gets ids and the chosen reason: no names, and nothing that anyone wrote. */
export async function reportConversation(
  context: Context,
  reporter: Party,
  conversationId: string,
  { reason }: ReportBody,
): Promise<void> {
  const { counterpart } = await loadConversation(
    context.database,
    reporter,
    conversationId,
  );
  await emailNow(context, {
    to: context.settings.supportEmail,
    subject: `Molaro: a conversation was reported (${reason})`,
    text: [
      `Conversation: ${conversationId}`,
      `Reported by: ${reporter.role} ${reporter.id}`,
      `Reported account: ${counterpart.id}`,
      `Reason: ${reason}`,
      '',
      `To suspend the account: npm run account -- suspend ${counterpart.id}`,
    ].join('\n'),
  });
}
