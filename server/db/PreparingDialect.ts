import {
  CompiledQuery,
  PostgresDialect,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { Pool, PoolClient } from 'pg';
import { SnakeCaseCompiler } from './naming';

/** The server has a few hundred statements; this bounds the variants that callers can provoke. */
const MAX_STATEMENTS = 1000;

interface Connection extends DatabaseConnection {
  release(): void;
}

/**
 * Names each statement, so that a connection plans it once. Planning costs PostgreSQL several
 * times as much as running most of our queries, and Kysely's own driver has no setting for this.
 */
export class PreparingDialect extends PostgresDialect {
  readonly #pool: Pool;
  readonly #names = new Map<string, string>();

  constructor(pool: Pool) {
    super({ pool });
    this.#pool = pool;
  }

  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }

  createDriver(): Driver {
    const run = (text: string) => async (connection: DatabaseConnection) => {
      await connection.executeQuery(CompiledQuery.raw(text));
    };
    return {
      init: async () => {},
      acquireConnection: async () => this.#wrap(await this.#pool.connect()),
      releaseConnection: async (connection: Connection) => connection.release(),
      beginTransaction: (connection, { isolationLevel = 'read committed' }) =>
        run(`begin isolation level ${isolationLevel}`)(connection),
      commitTransaction: run('commit'),
      rollbackTransaction: run('rollback'),
      destroy: () => this.#pool.end(),
    };
  }

  #wrap(client: PoolClient): Connection {
    let hasFailed = false;
    return {
      executeQuery: async ({ sql: text, parameters }) => {
        // A migration has no parameters, and several statements, which can't be prepared.
        const name = parameters.length > 0 ? this.#nameOf(text) : undefined;
        try {
          const { rows, rowCount } = await client.query({
            name,
            text,
            values: [...parameters],
          });
          return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
        } catch (error) {
          hasFailed = true;
          // pg's stack ends in its socket; this one leads to the query.
          Error.captureStackTrace(error as Error);
          throw error;
        }
      },
      streamQuery: () => {
        throw new Error('This dialect does not stream');
      },
      // A statement prepared before a migration can keep failing after it, so its connection is closed.
      release: () => client.release(hasFailed),
    };
  }

  #nameOf(text: string): string | undefined {
    if (!this.#names.has(text) && this.#names.size < MAX_STATEMENTS) {
      this.#names.set(text, `molaro_${this.#names.size}`);
    }
    return this.#names.get(text);
  }
}
