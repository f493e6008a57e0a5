import { requireDatabaseServer } from '../../dev/databases';
import { startWorld } from './world';

// The other end of remoteWorld.ts.

await requireDatabaseServer();
const world = await startWorld(JSON.parse(process.argv[2]));

process.on('message', ({ id, method, parameters }) =>
  world[method](...parameters).then(
    result => process.send({ id, result }),
    error => process.send({ id, failure: String(error) }),
  ),
);

// Also when the test process dies, so that no server or database is left behind.
process.on('disconnect', () => world.stop().finally(() => process.exit()));

process.send({ url: world.url });
