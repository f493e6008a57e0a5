import type { Conversation, Message, ReadRequest } from '@molaro/core/api/chat';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useClient } from '../clientContext';
import { createBackoff } from '../connection/backoff';
import { REPLY_TIMEOUT } from '../connection/http';
import type { ClientSocket } from '../connection/socket';
import { hasGap } from './messageCache';

export function useMarkRead(
  { id: conversationId, counterpart }: Conversation,
  messages: Message[],
  isOnScreen: boolean,
): void {
  const { socket } = useClient();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  // A mark covers all earlier messages, so it waits until none of them is missing.
  const isSeen = isOnScreen && isInForeground && !hasGap(messages);
  const sequence = messages.find(
    ({ senderId, readAt }) => senderId === counterpart.id && readAt === null,
  )?.sequence;

  useEffect(() => {
    if (isSeen && sequence !== undefined) {
      return sendReadMark(socket, { conversationId, sequence });
    }
  }, [socket, conversationId, sequence, isSeen]);
}

/** Keeps trying until the server has the mark. Returns how to stop. */
function sendReadMark(socket: ClientSocket, request: ReadRequest): () => void {
  const backoff = createBackoff();
  let isStopped = false;

  async function send() {
    if (!socket.connected) {
      return;
    }
    const isMarked = await socket
      .timeout(REPLY_TIMEOUT)
      .emitWithAck('conversation:read', request)
      .then(
        answer => !answer.error,
        () => false,
      );
    if (!isMarked && !isStopped) {
      backoff.retryLater(send);
    }
  }

  send();
  socket.on('connect', send);

  return () => {
    isStopped = true;
    backoff.reset();
    socket.off('connect', send);
  };
}
