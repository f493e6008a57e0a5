import { expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';

test('a body over 64 kB is a 413', async ({ patient }) => {
  expect(
    (await patient.put('/me', { fullName: 'a'.repeat(66_000) })).status,
  ).toBe(413);
});

test('a socket frame over 64 kB closes the socket', async ({
  world,
  patient,
}) => {
  const { socket, next } = await connectSocket(world, patient);
  socket.emit('message:send', { body: 'a'.repeat(66_000) });
  expect(await next('disconnect')).toBe('transport close');
});

const report = (person, chat) =>
  person.post(`/conversations/${chat.id}/report`, { reason: 'spam' });

test('the 21st report in an hour is a 429', async ({ chat, patient }) => {
  await atOnce(20, () => ok(report(patient, chat)));
  expect((await report(patient, chat)).status).toBe(429);
});

test('one account’s used-up rate does not limit another on the same network', async ({
  chat,
  patient,
  dentist,
}) => {
  await atOnce(21, () => report(patient, chat));
  expect((await report(dentist, chat)).status).toBe(204);
});
