import { configureStore } from '@reduxjs/toolkit';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createClient } from '../createClient';
import { clientReducers } from '../state/clientState';
import { signedIn } from '../state/sessionSlice';
import { messageQueued } from './outboxSlice';
import { sendOutbox } from './sendOutbox';

// The screens' tests use the real server. Here its answers are scripted, to reach the rare ones.

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startOutbox(saveState = async () => {}) {
  const store = configureStore({ reducer: clientReducers });
  const client = createClient({
    apiUrl: 'http://127.0.0.1',
    deviceLocale: 'en',
    store,
    saveState,
  });
  client.socket.connected = true;
  const server = vi
    .spyOn(client.socket, 'emitWithAck')
    .mockImplementation(async (_, message) => ({ message }));
  store.dispatch(signedIn({ id: 'andrei' }));
  onTestFinished(sendOutbox({ ...client, checkConnection: async () => true }));

  return {
    server,
    queue: (id, senderId = 'andrei') =>
      store.dispatch(
        messageQueued({ id, senderId, conversationId: 'thread', body: id }),
      ),
    sentIds: () => server.mock.calls.map(([, message]) => message.id),
    entries: () => store.getState().outbox.entries,
  };
}

test('a message is sent only once it is saved on the device', async () => {
  let finishSaving;
  const outbox = startOutbox(
    () => new Promise(resolve => (finishSaving = resolve)),
  );

  outbox.queue('first');
  await vi.runAllTimersAsync();
  expect(outbox.sentIds()).toEqual([]);

  finishSaving();
  await vi.runAllTimersAsync();
  expect(outbox.sentIds()).toEqual(['first']);
});

test.each(['unavailable', 'too_often', 'internal', 'not_signed_in'])(
  'after %s, a message is resent before the next one goes',
  async code => {
    const outbox = startOutbox();
    outbox.server.mockResolvedValueOnce({ error: { code } });

    outbox.queue('first');
    outbox.queue('second');
    await vi.runAllTimersAsync();

    expect(outbox.sentIds()).toEqual(['first', 'first', 'second']);
    expect(outbox.entries()).toEqual([]);
  },
);

test('a message that gets no answer is resent under the same id', async () => {
  const outbox = startOutbox();
  outbox.server.mockRejectedValueOnce(new Error('operation has timed out'));

  outbox.queue('first');
  await vi.runAllTimersAsync();

  expect(outbox.sentIds()).toEqual(['first', 'first']);
});

test('each resend waits twice as long as the last', async () => {
  const outbox = startOutbox();
  const start = Date.now();
  const triedAfter = [];
  outbox.server.mockImplementation(async () => {
    triedAfter.push(Date.now() - start);
    return { error: { code: 'unavailable' } };
  });

  outbox.queue('first');
  await vi.advanceTimersByTimeAsync(4000);

  expect(triedAfter).toEqual([0, 500, 1500, 3500]);
});

test('a permanent refusal does not hold up the queue', async () => {
  const outbox = startOutbox();
  outbox.server.mockResolvedValueOnce({
    error: { code: 'conversation_blocked' },
  });

  outbox.queue('first');
  outbox.queue('second');
  await vi.runAllTimersAsync();

  expect(outbox.sentIds()).toEqual(['first', 'second']);
  expect(outbox.entries()).toMatchObject([
    { id: 'first', refusal: 'conversation_blocked' },
  ]);
});

test('a message that another user left waiting is not sent', async () => {
  const outbox = startOutbox();

  outbox.queue('theirs', 'sorina');
  outbox.queue('mine');
  await vi.runAllTimersAsync();

  expect(outbox.sentIds()).toEqual(['mine']);
});
