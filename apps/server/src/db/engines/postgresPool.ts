import type { CompiledQuery } from 'kysely';
import pg from 'pg';

import { DatabaseDown } from './engine';

const CONNECTIONS = 16;

/** Lists of every length make endless different statements, which must not all be kept. */
const STATEMENTS_KEPT = 500;

/** A migration by another process has changed the columns of a prepared statement. */
export const STALE_STATEMENT = '0A000';

/** A lost connection, too many of them, a shutdown or timeout, and a standby that cannot write. */
const DOWN = /^(08|53300|57|25006|25P03)/;

/** A server gives up on the database before its callers give up on it. A command waits. */
export function connectionSettings(url: string, serving: boolean): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'complaint-service',
    connectionTimeoutMillis: 5000,
    // Frees the locks of a machine that has died within a minute, instead of two hours.
    options: '-c tcp_keepalives_idle=20 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
    ...(serving && {
      statement_timeout: 10_000,
      query_timeout: 11_000,
      idle_in_transaction_session_timeout: 10_000,
    }),
  };
}

function isDown(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || DOWN.test(error.code ?? '');
}

function asDown(cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new DatabaseDown(`PostgreSQL cannot be used: ${message || code}`, { cause });
}

/** PostgreSQL refuses text with a NUL. Only an id or a filter can bring one, and names nothing. */
const withoutNul = (value: unknown) =>
  typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;

export type Client = {
  /** Statements run in the order sent, and one need not wait for the answer to another. */
  send: (statement: CompiledQuery, inTransaction?: boolean) => Promise<pg.QueryResult>;
  release: (discard?: boolean) => void;
};

export type Pool = ReturnType<typeof createPool>;

/** A pool that prepares each statement once, and fails with `DatabaseDown` when that is why. */
export function createPool(url: string, serving: boolean) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionSettings(url, serving),
    types,
    max: CONNECTIONS,
    pipeline: true,
  });
  // Unheard, a cut connection would end the process. Whoever is using it gets the error too.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  const names = new Map<string, string>();
  let named = 0;
  function nameOf(text: string) {
    if (!names.has(text) && names.size < STATEMENTS_KEPT) names.set(text, `s${named++}`);
    return names.get(text);
  }

  function adapt(client: pg.PoolClient): Client {
    let down: Error | undefined;

    async function run(text: string, values: unknown[], name?: string) {
      if (down) throw down;
      // All that is sent before anything is waited for leaves in one write.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      try {
        return await client.query({ text, name }, values);
      } catch (error) {
        throw isDown(error) ? (down ??= asDown(error)) : error;
      }
    }

    return {
      async send({ sql, parameters }, inTransaction) {
        const values = parameters.map(withoutNul);
        const name = values.length > 0 ? nameOf(sql) : undefined;
        try {
          return await run(sql, values, name);
        } catch (error) {
          if (!name || (error as pg.DatabaseError).code !== STALE_STATEMENT) throw error;
          names.clear();
          if (inTransaction) throw error;
          return run(sql, values);
        }
      },
      release: (discard) => client.release(down ?? discard),
    };
  }

  return {
    connect: () => pool.connect().then(adapt, (error) => Promise.reject(asDown(error))),
    end: () => pool.end(),
  };
}
