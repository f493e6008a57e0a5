import { createThrowawayDatabase, requireDatabaseServer } from './databases';
import { buildDevServer, type DevServerOptions } from './devServer';

/** The dev server on a throwaway database and a free port, for screenshots. */
export async function startDemoServer(options?: DevServerOptions) {
  await requireDatabaseServer();
  const database = await createThrowawayDatabase();
  const server = await buildDevServer(database.url, options);
  return {
    url: await server.listen('127.0.0.1', 0),
    outbox: server.outbox,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
