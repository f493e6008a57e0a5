import type { Announcements } from '@molaro/core/api/socketEvents';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Caller } from '../accounts/caller';

// What arrives is untrusted, so events stay untyped here; `announce` types what leaves.
export type Sockets = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { caller: Caller }
>;

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export function announce<Name extends keyof Announcements>(
  sockets: Sockets,
  userIds: (string | null)[],
  name: Name,
  payload: Announcements[Name],
): void {
  const rooms = userIds.filter(userId => userId !== null).map(userRoom);
  // Socket.IO takes no rooms to mean everyone.
  if (rooms.length > 0) {
    sockets.to(rooms).emit<string>(name, payload);
  }
}

export function disconnectSessions(
  sockets: Sockets,
  sessions: { id: string }[],
): void {
  sessions.forEach(({ id }) => sockets.in(sessionRoom(id)).disconnectSockets());
}
