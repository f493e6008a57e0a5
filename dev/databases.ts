import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_SERVER = 'postgres://postgres:postgres@localhost:5432/postgres';
const CONNECT_TIMEOUT = 10_000;

const serverUrl = () => process.env.DATABASE_URL || DEFAULT_SERVER;

async function runOnServer(statement: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: serverUrl(),
    connectionTimeoutMillis: CONNECT_TIMEOUT,
  });
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function urlOf(name: string): string {
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return url.href;
}

// Some servers' default template is not UTF-8.
const create = (name: string) =>
  runOnServer(`create database ${name} encoding 'UTF8' template template0`);

/** Ends the command with one line when PostgreSQL can't be reached or used. */
export async function requireDatabaseServer(): Promise<void> {
  try {
    const able = await runOnServer(
      'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
    );
    if (able.length === 0) {
      throw new Error('its user may not create databases');
    }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Can't use PostgreSQL at DATABASE_URL (${message || code}): start it, or set DATABASE_URL, which defaults to ${DEFAULT_SERVER}`,
    );
    process.exit(1);
  }
}

/** Returns the address of the database with this name, which it creates if need be. */
export async function ensureDatabase(name: string): Promise<string> {
  const existing = await runOnServer(
    'select from pg_database where datname = $1',
    [name],
  );
  if (existing.length === 0) {
    await create(name);
  }
  return urlOf(name);
}

export async function createThrowawayDatabase() {
  const name = `molaro_throwaway_${randomBytes(6).toString('hex')}`;
  await create(name);
  return {
    url: urlOf(name),
    drop: () => runOnServer(`drop database ${name} with (force)`),
    async dropConnections() {
      const connections =
        'from pg_stat_activity where datname = $1 and usename = current_user';
      await runOnServer(`select pg_terminate_backend(pid) ${connections}`, [
        name,
      ]);
    },
    allowConnections: (isAllowed: boolean) =>
      runOnServer(`alter database ${name} allow_connections ${isAllowed}`),
  };
}
