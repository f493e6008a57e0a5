import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { ok } from './http';

/** Connects as that person, and keeps every event that arrives in `received`. */
export async function connectSocket(world, person) {
  const socket = io(world.url, {
    transports: ['websocket'],
    auth: { token: person.token },
    forceNew: true,
    reconnection: false,
  });
  const received = [];
  socket.onAny((name, payload) => received.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  return {
    socket,
    received,
    /** Call it before whatever causes the event. */
    next: name => new Promise(resolve => socket.once(name, resolve)),
    send: (conversationId, body, id = randomUUID()) =>
      socket.emitWithAck('message:send', { id, conversationId, body }),
    markRead: (conversationId, sequence) =>
      socket.emitWithAck('conversation:read', { conversationId, sequence }),
    close: () => void socket.disconnect(),
  };
}

/** A conversation that the patient has opened, with both parties connected. */
export async function openChat(world, patient, dentist) {
  const { id } = await ok(
    patient.post('/conversations', { dentistId: dentist.id }),
  );
  return {
    id,
    patient: await connectSocket(world, patient),
    dentist: await connectSocket(world, dentist),
  };
}
