import { createAdapter } from '@socket.io/postgres-adapter';
import { setTimeout as pause } from 'node:timers/promises';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createPool } from '../db/database';
import { hearOtherProcesses } from './announcements';
import type { Sockets } from './sockets';

const MAX_FRAME_BYTES = 64 * 1024;
const POOL_SIZE = 4;
/** The adapter listens again within three seconds of losing its connection. */
const RELISTEN_TIME = 4000;
const CLOSING_TIME = 1000;

/** A Socket.IO server whose events reach the clients of every process on this database. */
export function openSockets(databaseUrl: string, logger: Logger) {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  const inUse = new Set<PoolClient>();
  pool.on('acquire', client => inUse.add(client));
  pool.on('release', (_, client) => inUse.delete(client));

  const sockets: Sockets = new Server({
    transports: ['websocket'],
    maxHttpBufferSize: MAX_FRAME_BYTES,
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: error =>
        logger.warn({ error }, 'An event did not reach other processes'),
    }),
  });

  hearOtherProcesses(sockets);

  // The adapter replaces a lost listening connection without giving it back, which would
  // drain the pool. And clients missed events meanwhile: connecting again makes them refetch.
  pool.on('connect', client =>
    client.on('end', () => {
      if (inUse.has(client)) {
        client.release(true);
        setTimeout(
          () => sockets.local.disconnectSockets(),
          RELISTEN_TIME,
        ).unref();
      }
    }),
  );

  return {
    sockets,
    async close() {
      await sockets.close();
      // The adapter never gives back a connection that it was still setting up.
      await Promise.race([
        pool.end(),
        pause(CLOSING_TIME, null, { ref: false }),
      ]);
    },
  };
}
