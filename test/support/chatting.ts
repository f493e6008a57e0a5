import { ok } from './http';
import { connectSocket } from './sockets';

// What the other party does, from a device of their own.

export function startConversation(patient, dentist) {
  return ok(patient.post('/conversations', { dentistId: dentist.id }));
}

export async function write(world, sender, conversation, ...bodies) {
  const device = await connectSocket(world, sender);
  const results = await Promise.all(
    bodies.map(body => device.send(conversation.id, body)),
  );
  device.close();
  const refused = results.find(result => result.error);
  if (refused) {
    throw new Error(`Setting up failed: ${refused.error.code}`);
  }
}

export async function readAll(world, reader, conversation) {
  const device = await connectSocket(world, reader);
  await device.markRead(conversation.id);
  device.close();
}

/** Oldest first. */
export async function storedMessages(person, conversation) {
  const { items } = await ok(
    person.get(`/conversations/${conversation.id}/messages`),
  );
  return items.reverse();
}

export async function unreadOf(person, conversation) {
  return (await ok(person.get(`/conversations/${conversation.id}`))).unread;
}
