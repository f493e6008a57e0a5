import { sql } from 'kysely';
import type { Database } from './database';

// Advisory locks, for taking turns across processes where there is no row to lock.

export async function lockUntilCommit(
  transaction: Database,
  name: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
    transaction,
  );
}

/** Each statement of the work commits by itself. A process that dies gives the lock up. */
export function whileLocked<Result>(
  database: Database,
  name: string,
  work: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async connection => {
    await sql`select pg_advisory_lock(hashtextextended(${name}, 0))`.execute(
      connection,
    );
    try {
      return await work(connection);
    } finally {
      await sql`select pg_advisory_unlock(hashtextextended(${name}, 0))`.execute(
        connection,
      );
    }
  });
}
