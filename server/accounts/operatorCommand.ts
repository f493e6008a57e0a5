import { createDatabase, createPool } from '../db/database';
import { exitWith } from '../exitWith';
import { createLogger } from '../logger';
import { openSockets } from '../realtime/openSockets';
import { sessionRoom } from '../realtime/sockets';
import { databaseSettings, readSettings } from '../settings';
import { setSuspension } from './suspension';

async function run([action, emailOrId]: string[]) {
  if ((action !== 'suspend' && action !== 'restore') || !emailOrId) {
    throw new Error('Usage: npm run account -- suspend|restore <email or id>');
  }
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const logger = createLogger('warn');
  const database = createDatabase(createPool(DATABASE_URL, 1, logger));
  const endedSessions = await setSuspension(
    database,
    emailOrId,
    action === 'suspend' ? new Date() : null,
  );

  // Through the adapter, whose promise says when the running servers have been told.
  const { adapter } = openSockets(DATABASE_URL, logger).sockets.of('/');
  for (const { id } of endedSessions) {
    await adapter.disconnectSockets(
      { rooms: new Set([sessionRoom(id)]), except: new Set() },
      false,
    );
  }

  console.log(
    `${action === 'suspend' ? 'Suspended' : 'Restored'} ${emailOrId}`,
  );
  process.exit(0);
}

await run(process.argv.slice(2)).catch(exitWith);
