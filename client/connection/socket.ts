import type { ClientEvents, ServerEvents } from '@molaro/core/api/socketEvents';
import { io, type Socket } from 'socket.io-client';

export type ClientSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(
  apiUrl: string,
  currentToken: () => string | null,
): ClientSocket {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: send => send({ token: currentToken() }),
  });
}
