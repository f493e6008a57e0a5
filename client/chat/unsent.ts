import type { Conversation } from '@molaro/core/api/chat';
import { MAX_MESSAGE_LENGTH } from '@molaro/core/limits';
import { nanoid } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useClient } from '../clientContext';
import { useClientSelector, type ClientState } from '../state/clientState';
import { useErrorText } from '../strings/useErrorText';
import {
  draftChanged,
  isSameWriter,
  messageQueued,
  messageRemoved,
  messageRetried,
  type OutboxEntry,
  type Writer,
} from './outboxSlice';

const COUNTED_FROM = 0.9 * MAX_MESSAGE_LENGTH;

/** The user is whichever party the counterpart isn't. */
function writerIn({
  id,
  dentistId,
  patientId,
  counterpart,
}: Conversation): Writer {
  return {
    conversationId: id,
    senderId: counterpart.id === dentistId ? patientId : dentistId,
  };
}

/** The text in a composer. It is saved as it is typed, so it outlasts leaving the thread. */
export function useDraft(conversation: Conversation) {
  const { store } = useClient();
  const writer = writerIn(conversation);
  const selectText = ({ outbox }: ClientState) =>
    outbox.drafts.find(draft => isSameWriter(draft, writer))?.text ?? '';
  const text = useClientSelector(selectText);

  return {
    text,
    canSend: text.trim() !== '',
    /** Null until the limit is near. */
    counter:
      text.length >= COUNTED_FROM
        ? `${text.length}/${MAX_MESSAGE_LENGTH}`
        : null,
    change(typed: string) {
      store.dispatch(draftChanged({ ...writer, text: typed }));
    },
    send() {
      // Read afresh, so that a second press before the next render finds nothing to send.
      const body = selectText(store.getState()).trim();
      if (body) {
        store.dispatch(messageQueued({ ...writer, id: nanoid(), body }));
      }
    },
  };
}

/** The user's waiting and failed messages in that conversation, oldest first. */
export function useUnsentMessages(conversation: Conversation): OutboxEntry[] {
  const writer = writerIn(conversation);
  return useClientSelector(
    ({ outbox }) => outbox.entries.filter(entry => isSameWriter(entry, writer)),
    shallowEqual,
  );
}

export function useFailedMessage(id: string, refusal: string) {
  const { store } = useClient();
  const { t } = useTranslation();
  const errorText = useErrorText();
  return {
    // The composer keeps a message within its length, which leaves only its characters to be wrong.
    reason:
      refusal === 'malformed'
        ? t('chat.unsendable')
        : errorText.ofCode(refusal),
    retry: () => store.dispatch(messageRetried(id)),
    remove: () => store.dispatch(messageRemoved(id)),
  };
}
