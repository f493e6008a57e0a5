import type { Message } from '@molaro/core/api/chat';
import type { ReadMark } from '@molaro/core/api/socketEvents';
import type { Client } from '../createClient';
import { refresh } from '../queries/refresh';
import { addMessage, addReadMark } from './messageCache';

/** Keeps threads and their counts in step with the server. Returns how to stop. */
export function followChat({ socket, queryClient }: Client): () => void {
  // Counts are never worked out here, so that all of a user's devices agree.
  function refreshConversations() {
    refresh(queryClient, ['conversations']);
    refresh(queryClient, ['counters']);
  }
  function onMessage(message: Message) {
    addMessage(queryClient, message);
    refreshConversations();
  }
  function onRead(mark: ReadMark) {
    addReadMark(queryClient, mark);
    refreshConversations();
  }

  socket
    .on('message:new', onMessage)
    .on('conversation:read', onRead)
    .on('conversation:changed', refreshConversations);

  return () => {
    socket
      .off('message:new', onMessage)
      .off('conversation:read', onRead)
      .off('conversation:changed', refreshConversations);
  };
}
