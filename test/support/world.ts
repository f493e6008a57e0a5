import { buildServer } from '@molaro/server/buildServer';
import { createPool } from '@molaro/server/db/database';
import { migrate } from '@molaro/server/db/migrate';
import {
  recurringJobs,
  type RecurringJobName,
} from '@molaro/server/jobs/recurringJobs';
import { createLogger } from '@molaro/server/logger';
import type { Email } from '@molaro/server/senders/senders';
import { resolve } from 'node:path';
import { createThrowawayDatabase } from '../../dev/databases';
import { createFakePushes } from '../../dev/fakePushSender';
import { FakeSmsSender } from './fakeSmsSender';
import { START_OF_TEST } from './times';

export interface WorldOptions {
  webRoot?: string;
}

export type World = Awaited<ReturnType<typeof startWorld>>;

const DEADLOCK = '40P01';

// Children before parents. Deleting from small tables is far quicker than truncating them.
const TABLES = [
  'notification_logs',
  'messages',
  'conversations',
  'offers',
  'openings',
  'blocks',
  'appointments',
  'patient_records',
  'visit_types',
  'working_hours',
  'dentist_profiles',
  'family_members',
  'sessions',
  'sign_in_codes',
  'password_attempts',
  'users',
];

/** The real server on a throwaway database, with fake senders and a clock that stands still. */
export async function startWorld({
  webRoot = resolve('web/dist'),
}: WorldOptions = {}) {
  const database = await createThrowawayDatabase();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  await migrate(database.url, logger);

  let now = START_OF_TEST;
  const smsSender = new FakeSmsSender();
  const pushSender = createFakePushes();
  const emails: Email[] = [];
  const server = await buildServer({
    databaseUrl: database.url,
    clock: { now: () => new Date(now) },
    logger,
    mailer: { send: async email => void emails.push(email) },
    smsSender,
    createPushSender: pushSender.createSender,
    settings: {
      authSecret: 'a secret that only tests use',
      publicUrl: 'https://molaro.example.com',
      supportEmail: 'support@example.com',
      trustProxy: '127.0.0.1',
      webRoot,
      // The fakes answer at once or never, so this only decides how long a hanging one is waited for.
      sendTimeout: 50,
    },
  });
  const url = await server.listen('127.0.0.1', 0);
  const pool = createPool(database.url, 2, logger);
  const sql = async (text: string, values?: unknown[]) =>
    (await pool.query(text, values)).rows;

  async function emptyTables() {
    try {
      await sql(`
        lock table ${TABLES.join()} in exclusive mode;
        select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
        ${TABLES.map(table => `delete from ${table};`).join('')}
      `);
    } catch (error) {
      // A write that an app sent just before it closed can still be running.
      if (error.code !== DEADLOCK) {
        throw error;
      }
      await emptyTables();
    }
  }

  return {
    url,
    sql,
    server,
    database,
    smsSender,
    pushSender,

    setTime: async (instant: string) => void (now = instant),
    texts: async () => smsSender.sent,
    pushes: async () => pushSender.sent,
    emails: async () => emails,
    logLines: async () => logLines,

    runJob: (name: RecurringJobName) => recurringJobs[name].run(server.context),

    /** Sends the queued notices that are due, or will be within that many minutes. */
    async deliverNotices(withinMinutes = 0) {
      // The queue reads the database's clock rather than ours.
      await sql(
        `select graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs where run_at between now() and now() + $1 * interval '1 minute'),
          run_at => now()
        )`,
        [withinMinutes],
      );
      await server.jobs.runDue();
    },

    async reset() {
      server.context.sockets.local.disconnectSockets();
      await emptyTables();
      now = START_OF_TEST;
      Object.assign(smsSender, new FakeSmsSender());
      Object.assign(pushSender, { sent: [], isDown: false });
      emails.length = 0;
      logLines.length = 0;
    },

    async stop() {
      await server.stop();
      await pool.end();
      await database.drop();
    },
  };
}
