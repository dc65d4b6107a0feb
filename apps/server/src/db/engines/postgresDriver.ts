import {
  CompiledQuery,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';

import type { HintedQuery } from './engine';
import type { Client, Pool } from './postgresPool';

// A round trip costs more than most statements do. Kysely's own driver makes one for each; this one
// sends statements together wherever nobody needs to wait between them.

/** Few enough that a burst is still spread over several of PostgreSQL's processes. */
const LARGEST_BATCH = 8;

/** Sends the statements that different calls make in one turn of the event loop down one client. */
function batchStatements(pool: Pool) {
  let batch: { client: Promise<Client>; answers: Promise<unknown>[] } | undefined;

  function openBatch() {
    const answers: Promise<unknown>[] = [];
    const client = new Promise((resolve) => setImmediate(resolve)).then(async () => {
      batch = undefined;
      const connected = await pool.connect();
      void Promise.allSettled(answers).then(() => connected.release());
      return connected;
    });
    return { client, answers };
  }

  return (statement: CompiledQuery) => {
    if (!batch || batch.answers.length === LARGEST_BATCH) batch = openBatch();
    const answer = batch.client.then((client) => client.send(statement));
    batch.answers.push(answer);
    return answer;
  };
}

const toResult = <Row>({ rows, rowCount }: pg.QueryResult): QueryResult<Row> => ({
  rows,
  numAffectedRows: BigInt(rowCount ?? 0),
});

/** Takes a client of its own only when a statement needs one. */
function createConnection(pool: Pool, sendInBatch: Client['send']) {
  let client: Client | undefined;
  let inTransaction = false;
  const unanswered: Promise<pg.QueryResult>[] = [];
  const afterCommit: string[] = [];

  const connect = async () => (client ??= await pool.connect());

  /** If it fails, PostgreSQL aborts the transaction, and the next statement awaited says why. */
  async function sendAhead(statement: CompiledQuery) {
    const answer = (await connect()).send(statement, inTransaction);
    answer.catch(() => {});
    unanswered.push(answer);
  }

  async function send(statement: CompiledQuery) {
    const answer = (await connect()).send(statement, inTransaction);
    await Promise.all([...unanswered.splice(0), answer]);
    return answer;
  }

  return {
    async executeQuery<Row>(statement: HintedQuery): Promise<QueryResult<Row>> {
      if (statement.isBrief && !client) return toResult(await sendInBatch(statement));
      if (inTransaction && statement.followsCommit) afterCommit.push(statement.sql);
      else if (inTransaction && statement.givesNothing) await sendAhead(statement);
      else return toResult(await send(statement));
      return { rows: [] };
    },

    streamQuery(): never {
      throw new Error('Rows are read in pages, not streamed.');
    },

    begin(modes: string) {
      inTransaction = true;
      afterCommit.length = 0;
      return sendAhead(CompiledQuery.raw(`begin ${modes}`));
    },

    async commit() {
      // As one message, it runs to its end even if this process dies. In a transaction that has
      // failed, `commit` would quietly roll back, but `select` fails and stops the rest.
      await send(CompiledQuery.raw(['select', 'commit', ...afterCommit].join('; ')));
      inTransaction = false;
    },

    async rollBack() {
      unanswered.length = 0;
      await send(CompiledQuery.raw('rollback'));
      inTransaction = false;
    },

    /** A client whose transaction could not be ended is not used again. */
    release: () => client?.release(inTransaction),
  } satisfies DatabaseConnection & Record<string, unknown>;
}

type Connection = ReturnType<typeof createConnection>;

export function pipeliningDialect(pool: Pool): Dialect {
  const sendInBatch = batchStatements(pool);
  const driver: Driver = {
    async init() {},
    acquireConnection: async () => createConnection(pool, sendInBatch),
    beginTransaction: (connection: Connection, { isolationLevel, accessMode = '' }) =>
      connection.begin(
        isolationLevel ? `isolation level ${isolationLevel} ${accessMode}` : accessMode
      ),
    commitTransaction: (connection: Connection) => connection.commit(),
    rollbackTransaction: (connection: Connection) => connection.rollBack(),
    releaseConnection: async (connection: Connection) => connection.release(),
    destroy: pool.end,
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new PostgresAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}
