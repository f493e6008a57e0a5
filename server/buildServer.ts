import { chatEvents } from './chat/events';
import type { Context } from './context';
import { createDatabase, createPool, type Database } from './db/database';
import { buildApi } from './http/buildApi';
import { createJobRunner } from './jobs/jobRunner';
import { openSockets } from './realtime/openSockets';
import { serveSockets } from './realtime/serveSockets';
import type { Sockets } from './realtime/sockets';
import type { PushSender } from './senders/senders';

const API_POOL_SIZE = 10;

export interface ServerParts extends Pick<
  Context,
  'clock' | 'logger' | 'mailer' | 'smsSender' | 'settings'
> {
  /** A database that `migrate` has brought up to date. */
  databaseUrl: string;
  /** A function, because the real sender delivers over this server's own sockets. */
  createPushSender(sockets: Sockets, database: Database): PushSender;
}

export async function buildServer({
  databaseUrl,
  createPushSender,
  ...parts
}: ServerParts) {
  const pool = createPool(databaseUrl, API_POOL_SIZE, parts.logger);
  const database = createDatabase(pool);
  const realtime = openSockets(databaseUrl, parts.logger);
  const { sockets } = realtime;
  const context: Context = {
    ...parts,
    database,
    sockets,
    pushSender: createPushSender(sockets, database),
  };

  const api = await buildApi(context);
  serveSockets(context, chatEvents);
  sockets.attach(api.server);
  const jobs = createJobRunner(context, databaseUrl);

  return {
    context,
    jobs,
    /** Resolves with the address that it listens on. */
    listen: (host: string, port: number) => api.listen({ host, port }),

    /** Finishes the requests and jobs that are under way, and takes no more. */
    async stop() {
      // Closing the transports, rather than the sockets, tells clients to connect again.
      sockets.engine.close();
      await Promise.all([api.close(), jobs.stop()]);
      await realtime.close();
      await pool.end();
    },
  };
}
