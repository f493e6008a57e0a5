import type { Database } from '../db/database';
import { sessionRoom, type Sockets } from '../realtime/sockets';
import type { PushSender } from './senders';

const ACKNOWLEDGEMENT_TIMEOUT = 5000;

/** Delivers over our own socket, so it reaches only an app that is running and connected. */
export function createSocketPushSender(
  sockets: Sockets,
  database: Database,
): PushSender {
  return {
    async send(token, title, body, data) {
      const { sessionId } = await database
        .selectFrom('deviceTokens')
        .select('sessionId')
        .where('token', '=', token)
        .executeTakeFirstOrThrow();
      const acknowledgements: unknown[] = await sockets
        .to(sessionRoom(sessionId))
        .timeout(ACKNOWLEDGEMENT_TIMEOUT)
        .emitWithAck('push', { title, body, data });
      if (acknowledgements.length === 0) {
        throw new Error('The device is not connected');
      }
    },
  };
}
