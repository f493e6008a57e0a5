import type { DefaultEventsMap, Server } from 'socket.io';
import type { Caller } from '../accounts/caller';

// What arrives is untrusted, so events stay untyped here; `Change.announce` types what leaves.
export type Sockets = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { caller: Caller }
>;

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export function disconnectSessions(
  sockets: Sockets,
  sessions: { id: string }[],
): void {
  sessions.forEach(({ id }) => sockets.in(sessionRoom(id)).disconnectSockets());
}
