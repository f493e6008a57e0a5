import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { camelCaseResults } from './naming';
import { PreparingDialect } from './PreparingDialect';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT = 10_000;

export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
  });
  // Without a listener on the pool and on each client, a database restart ends the process.
  const logLoss = (error: Error) =>
    logger.warn({ error }, 'A database connection was lost');
  pool.on('error', logLoss);
  pool.on('connect', client => client.on('error', logLoss));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PreparingDialect(pool),
    plugins: [camelCaseResults],
  });
}
