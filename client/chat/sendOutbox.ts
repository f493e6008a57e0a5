import type { SendResult } from '@molaro/core/api/socketEvents';
import type { ErrorCode } from '@molaro/core/errors';
import { createBackoff } from '../connection/backoff';
import { REPLY_TIMEOUT } from '../connection/http';
import type { Client } from '../createClient';
import { watch, type ClientState } from '../state/clientState';
import { addMessage } from './messageCache';
import {
  messageRefused,
  messageRemoved,
  type OutboxEntry,
} from './outboxSlice';

const TEMPORARY_REFUSALS: string[] = [
  'unavailable',
  'too_often',
  'internal',
  'not_signed_in',
] satisfies ErrorCode[];

function selectNextWaiting({ outbox, session }: ClientState) {
  return outbox.entries.find(
    entry => entry.senderId === session.user?.id && entry.refusal === null,
  );
}

/** Sends waiting messages one at a time, which keeps their order. Returns how to stop. */
export function sendOutbox(client: Client): () => void {
  const { store, socket } = client;
  const backoff = createBackoff();
  let isSending = false;

  async function sendNext() {
    const entry = selectNextWaiting(store.getState());
    if (!entry || isSending) {
      return;
    }
    isSending = true;
    const isSettled = await settle(client, entry);
    isSending = false;

    if (isSettled) {
      backoff.reset();
      sendNext();
    } else if (socket.connected) {
      backoff.retryLater(sendNext);
    }
  }

  const stopWatching = watch(store, selectNextWaiting, sendNext);
  socket.on('connect', sendNext);

  return () => {
    stopWatching();
    socket.off('connect', sendNext);
    backoff.reset();
  };
}

/** True once the server has stored the message, or refused it for good. */
async function settle(client: Client, entry: OutboxEntry): Promise<boolean> {
  const { store, queryClient } = client;
  const result = await saveAndSend(client, entry);
  if (!result) {
    return false;
  }
  if ('message' in result) {
    addMessage(queryClient, result.message);
    store.dispatch(messageRemoved(entry.id));
    return true;
  }
  const { code } = result.error;
  if (TEMPORARY_REFUSALS.includes(code)) {
    return false;
  }
  store.dispatch(messageRefused({ id: entry.id, code }));
  return true;
}

/** Null when no answer came. The server may have the message even so, and knows a repeat by its id. */
async function saveAndSend(
  { socket, saveState, checkConnection }: Client,
  { id, conversationId, body }: OutboxEntry,
): Promise<SendResult | null> {
  await saveState();
  // Socket.IO would hold it for the next connection, which may be another user's.
  if (!socket.connected) {
    return null;
  }
  try {
    return await socket
      .timeout(REPLY_TIMEOUT)
      .emitWithAck('message:send', { id, conversationId, body });
  } catch {
    checkConnection();
    return null;
  }
}
