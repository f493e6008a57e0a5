import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from '../queries/queryClient';
import { addMessage, addReadMark, messagesKey } from './messageCache';

const conversationId = 'thread';
const readAt = '2027-01-25T07:00:00.000Z';
const message = (sequence, senderId = 'andrei') => ({
  conversationId,
  sequence,
  senderId,
  readAt: null,
});
const pagesOf = items => ({
  pages: [{ items, nextCursor: null }],
  pageParams: [''],
});

function openThread(messages) {
  const queryClient = createQueryClient();
  const fetchThread = vi.fn();
  const observer = new QueryObserver(queryClient, {
    queryKey: messagesKey(conversationId),
    queryFn: fetchThread,
    initialData: pagesOf(messages),
    refetchOnMount: false,
  });
  onTestFinished(observer.subscribe(() => {}));
  const shown = () => observer.getCurrentResult().data.pages[0].items;
  return {
    queryClient,
    fetchThread,
    observer,
    shown,
    sequences: () => shown().map(({ sequence }) => sequence),
  };
}

test('the next message is added without refetching the thread', async () => {
  const thread = openThread([message(1)]);

  addMessage(thread.queryClient, message(2));
  await new Promise(setImmediate);

  expect(thread.sequences()).toEqual([2, 1]);
  expect(thread.fetchThread).not.toHaveBeenCalled();
});

test('a message that comes as an event and as an acknowledgement is kept once', () => {
  const thread = openThread([message(1)]);

  addMessage(thread.queryClient, message(2));
  addMessage(thread.queryClient, message(2));

  expect(thread.sequences()).toEqual([2, 1]);
});

test('messages that arrive out of order are put in the server’s order', () => {
  const thread = openThread([message(1)]);
  thread.fetchThread.mockReturnValue(new Promise(() => {}));

  addMessage(thread.queryClient, message(3));
  addMessage(thread.queryClient, message(2));

  expect(thread.sequences()).toEqual([3, 2, 1]);
});

test('a gap is filled by refetching', async () => {
  const thread = openThread([message(1)]);
  thread.fetchThread.mockResolvedValue(
    pagesOf([message(3), message(2), message(1)]),
  );

  addMessage(thread.queryClient, message(3));

  await expect.poll(thread.sequences).toEqual([3, 2, 1]);
});

test('a fetch that began before a message does not overwrite it', async () => {
  const thread = openThread([message(1)]);
  thread.fetchThread
    .mockResolvedValueOnce(pagesOf([message(1)]))
    .mockResolvedValue(pagesOf([message(2), message(1)]));

  const earlierFetch = thread.observer.refetch();
  addMessage(thread.queryClient, message(2));
  await earlierFetch;

  await expect.poll(thread.sequences).toEqual([2, 1]);
});

test('a read mark covers the other party’s messages up to its sequence', () => {
  const thread = openThread([
    message(4),
    message(3),
    message(2, 'ioana'),
    message(1),
  ]);

  addReadMark(thread.queryClient, {
    conversationId,
    readerId: 'ioana',
    sequence: 3,
    readAt,
  });

  expect(thread.shown().map(shown => shown.readAt)).toEqual([
    null,
    readAt,
    null,
    readAt,
  ]);
});

test('a read mark that overtakes its message is not lost', async () => {
  const thread = openThread([]);
  thread.fetchThread.mockResolvedValue(pagesOf([{ ...message(1), readAt }]));

  addReadMark(thread.queryClient, {
    conversationId,
    readerId: 'ioana',
    sequence: 1,
    readAt,
  });
  addMessage(thread.queryClient, message(1));

  await expect.poll(thread.shown).toMatchObject([{ readAt }]);
});
