import { expect, test, vi } from 'vitest';
import { createSocket } from '../connection/socket';
import { createQueryClient } from '../queries/queryClient';
import { followPushes } from './alerts';

const push = { title: 'New request', body: '', data: { kind: 'request' } };

function pushListenerFor(display) {
  const socket = createSocket('http://127.0.0.1', () => null);
  followPushes({ socket, queryClient: createQueryClient() }, display);
  return socket.listeners('push')[0];
}

test('a displayed push is acknowledged', async () => {
  const acknowledge = vi.fn();

  await pushListenerFor(async () => {})(push, acknowledge);

  expect(acknowledge).toHaveBeenCalledOnce();
});

test('a push that the phone fails to display is not acknowledged', async () => {
  const acknowledge = vi.fn();
  const onPush = pushListenerFor(() => Promise.reject(new Error('No channel')));

  await expect(onPush(push, acknowledge)).rejects.toThrow('No channel');

  expect(acknowledge).not.toHaveBeenCalled();
});
