import { exitWith } from '@molaro/server/exitWith';
import concurrently from 'concurrently';
import { setTimeout as pause } from 'node:timers/promises';
import { ensureDatabase, requireDatabaseServer } from './databases';
import { logins } from './demo/logins';
import { buildDevServer, WEB_CLIENT_URL } from './devServer';
import { serveOutbox } from './outboxPage';

const API_PORT = 3000;
const OUTBOX_PORT = 3001;
const PREVIEW_URL = 'http://127.0.0.1:5174/';

// HOST opens the API and Metro to a real phone. The outbox holds sign-in codes, and stays on loopback.
const host = process.env.HOST || '127.0.0.1';

await requireDatabaseServer();
const server = await buildDevServer(await ensureDatabase('molaro_dev'));
await server.listen(host, API_PORT).catch(exitWith);
await serveOutbox(server.outbox, OUTBOX_PORT).catch(exitWith);
await server.jobs.start(exitWith);

const { result, commands } = concurrently(
  [
    { name: 'web', command: 'vite web --logLevel warn' },
    { name: 'preview', command: 'vite dev/preview --logLevel warn' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${host}`,
    },
  ],
  { killOthersOn: ['failure'] },
);

const exited = result.then(
  () => 0,
  () => 1,
);
process.on('uncaughtException', error => {
  // Left running, they would hold their ports against the next start.
  console.error(error);
  commands.forEach(command => command.kill());
});
exited.then(async exitCode => {
  await server.stop();
  process.exit(exitCode);
});

await Promise.all([WEB_CLIENT_URL, PREVIEW_URL].map(waitUntilUp));
console.log(`
Molaro is running. Ctrl-C stops it.

  Web client      ${WEB_CLIENT_URL}
  Phone preview   ${PREVIEW_URL}
  Outbox          http://127.0.0.1:${OUTBOX_PORT}/  (sign-in codes, SMS and pushes)
  API             http://${host}:${API_PORT}/
  Metro           http://${host}:8081/

  Dentist         ${logins.dentist.email}  ${logins.dentist.password}
  Patient         ${logins.patient.email}  ${logins.patient.password}
`);

async function waitUntilUp(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => false))) {
    await pause(200);
  }
}
