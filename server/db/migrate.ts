import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import { jobLogger } from '../jobs/jobLogger';
import { createDatabase, createPool } from './database';
import { whileLocked } from './locks';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(FOLDER)) {
    if (name.endsWith('.sql')) {
      const statements = await readFile(new URL(name, FOLDER), 'utf8');
      migrations[name] = {
        async up(database) {
          await sql.raw(statements).execute(database);
        },
      };
    }
  }
  return migrations;
}

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const pool = createPool(databaseUrl, 2, logger);
  const database = createDatabase(pool);
  try {
    await whileLocked(database, 'migrations', async () => {
      await runMigrations({ pgPool: pool, logger: jobLogger(logger) });
      const { error } = await new Migrator({
        db: database,
        provider: { getMigrations },
      }).migrateToLatest();
      if (error) {
        throw error;
      }
    });
  } finally {
    await pool.end();
  }
}
