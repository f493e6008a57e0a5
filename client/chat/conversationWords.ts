import type { Conversation } from '@molaro/core/api/chat';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../formats/useFormats';
import { deliveryOfUnsent } from './threadRows';
import { useUnsentMessages } from './unsent';

export type ReadOnlyReason = 'deleted' | 'blockedByMe' | 'blockedByCounterpart';

/** Why nobody can write in this conversation; null when they can. */
export function readOnlyReasonOf(
  conversation: Conversation,
): ReadOnlyReason | null {
  if (conversation.counterpart.deleted) {
    return 'deleted';
  }
  if (conversation.blockedByMe) {
    return 'blockedByMe';
  }
  return conversation.blockedByCounterpart ? 'blockedByCounterpart' : null;
}

export function useCounterpartName({ counterpart }: Conversation): string {
  return useFormats().personName(counterpart.name, counterpart.deleted);
}

/** The words on a conversation's card. */
export function useSummary(conversation: Conversation) {
  const { t } = useTranslation();
  const name = useCounterpartName(conversation);
  const preview = usePreview(conversation);
  const count = conversation.unread;
  const heading = count > 0 ? t('common.withNew', { name, count }) : name;
  return {
    name,
    ...preview,
    /** For screen readers. */
    spoken: [heading, preview.text, preview.stamp].filter(Boolean).join(', '),
  };
}

interface Preview {
  text: string;
  /** When it was sent, or else "waiting" or "failed". */
  stamp: string;
  hasFailed: boolean;
}

/** The last message, which may still be in the outbox. An unread one matters more. */
function usePreview(conversation: Conversation): Preview {
  const { t } = useTranslation();
  const formats = useFormats();
  const unsent = useUnsentMessages(conversation).at(-1);
  const { lastMessage, counterpart, timezone, unread } = conversation;

  if (unsent && unread === 0) {
    const delivery = deliveryOfUnsent(unsent);
    return {
      text: t('chat.ownPreview', { body: onOneLine(unsent.body) }),
      stamp: t(`chat.delivery.${delivery}`),
      hasFailed: delivery === 'failed',
    };
  }
  if (!lastMessage) {
    return { text: t('chat.noMessages'), stamp: '', hasFailed: false };
  }
  const body = onOneLine(lastMessage.body);
  return {
    text:
      lastMessage.senderId === counterpart.id
        ? body
        : t('chat.ownPreview', { body }),
    stamp: formats.briefMoment(lastMessage.sentAt, timezone),
    hasFailed: false,
  };
}

function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}
