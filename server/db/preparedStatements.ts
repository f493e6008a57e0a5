import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** The server has a few hundred statements; this bounds the variants that callers can provoke. */
const MAX_STATEMENTS = 1000;

/**
 * Names each statement, so that a connection plans it once. Planning costs PostgreSQL several
 * times as much as running most of our queries, and Kysely has no setting for this.
 */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_STATEMENTS) {
      names.set(text, `molaro_${names.size}`);
    }
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let hasFailed = false;

      async function query(text: string, values: unknown[]) {
        try {
          // A migration has no values, and several statements, which can't be prepared.
          const name = values.length > 0 ? nameOf(text) : undefined;
          return await client.query({ name, text, values });
        } catch (error) {
          hasFailed = true;
          throw error;
        }
      }

      // A statement prepared before a migration can keep failing after it, so its connection is closed.
      return {
        query,
        release: () => client.release(hasFailed),
      } as PostgresPoolClient;
    },
  };
}
