import type { Message } from '@molaro/core/api/chat';
import type { Page } from '@molaro/core/api/pages';
import type { ReadMark } from '@molaro/core/api/socketEvents';
import {
  focusManager,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { refresh } from '../queries/refresh';

/** Newest first, within a page and across them. */
type Pages = Page<Message>[];

export const messagesKey = (conversationId: string) => [
  'messages',
  conversationId,
];

/** Whether the user is looking at that thread. Its query is active only while it is on screen. */
export function isThreadInView(
  queryClient: QueryClient,
  conversationId: string,
): boolean {
  const query = queryClient
    .getQueryCache()
    .find({ queryKey: messagesKey(conversationId), type: 'active' });
  return query !== undefined && focusManager.isFocused();
}

export function addMessage(queryClient: QueryClient, message: Message): void {
  updateThread(queryClient, message, pages => {
    const isKnown = messagesOf(pages).some(
      ({ sequence }) => sequence === message.sequence,
    );
    const [newest, ...older] = pages;
    if (isKnown || !newest) {
      return pages;
    }
    const items = [message, ...newest.items].sort(
      (first, second) => second.sequence - first.sequence,
    );
    return [{ ...newest, items }, ...older];
  });
}

export function addReadMark(queryClient: QueryClient, mark: ReadMark): void {
  const marked = (message: Message) =>
    message.readAt === null &&
    message.senderId !== mark.readerId &&
    message.sequence <= mark.sequence
      ? { ...message, readAt: mark.readAt }
      : message;
  updateThread(queryClient, mark, pages =>
    pages.map(page => ({ ...page, items: page.items.map(marked) })),
  );
}

/** Whether a message is missing between these, which come newest first. */
export function hasGap(messages: Message[]): boolean {
  return messages.some(
    ({ sequence }, index) => sequence !== newestSequence(messages) - index,
  );
}

/** Applies an event to a loaded thread, and refetches it when that can't be the whole story. */
function updateThread(
  queryClient: QueryClient,
  event: { conversationId: string; sequence: number },
  update: (pages: Pages) => Pages,
): void {
  const queryKey = messagesKey(event.conversationId);
  const thread = queryClient.setQueryData<InfiniteData<Page<Message>>>(
    queryKey,
    loaded => loaded && { ...loaded, pages: update(loaded.pages) },
  );
  const messages = messagesOf(thread?.pages ?? []);
  const isIncomplete =
    hasGap(messages) || newestSequence(messages) < event.sequence;
  // A fetch that is under way may predate the event, and would overwrite it.
  if (isIncomplete || queryClient.isFetching({ queryKey }) > 0) {
    refresh(queryClient, queryKey);
  }
}

function messagesOf(pages: Pages): Message[] {
  return pages.flatMap(page => page.items);
}

function newestSequence(messages: Message[]): number {
  return messages[0]?.sequence ?? 0;
}
