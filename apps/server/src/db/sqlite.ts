import Sqlite from 'better-sqlite3';
import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

import type { Tables } from './tables';

// All that is particular to SQLite. The rest of `db` would run on PostgreSQL as it is.

export const IN_MEMORY = ':memory:';

// `temp_store` keeps savepoints in memory. Rarer checkpoints cost less in all, but each holds calls
// up for longer: 3000 pages take about 50 ms.
const SET_UP = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma cache_size = -65536;
  pragma temp_store = memory;
  pragma wal_autocheckpoint = 3000;
  attach '${IN_MEMORY}' as unlogged;
  create table unlogged."callCounts" (
    caller text primary key, calls integer not null, "resetsAt" text not null
  );
`;

/** SQLite can roll a schema change back, so a crash in a migration need leave no half of it. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationAdapter();
  }
}

/** better-sqlite3 makes arrays much faster than objects, so rows get their keys here. */
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  statement.raw();
  function toRow(values: unknown) {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(toRow).values(),
  };
}

/** Kysely prepares each statement anew, which costs more than running it. */
function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) statements.set(text, (statement = withFastRows(connection.prepare(text))));
      return statement;
    },
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function connect(path: string): Kysely<Tables> {
  const database = keepingStatements(new Sqlite(path).exec(SET_UP));
  return new Kysely({ dialect: new AtomicMigrationDialect({ database }) });
}

/** Drops the old page images in the write-ahead log. False while a backup is reading them. */
export async function emptyLog(db: Kysely<Tables>): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma main.wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}

/** `secure_delete` misses the stale copies that moving rows between pages can leave. */
export async function rewrite(db: Kysely<Tables>): Promise<void> {
  // The copy may be larger than memory, unlike the savepoints that are otherwise kept there.
  await sql`pragma temp_store = file`.execute(db);
  try {
    await sql`vacuum main`.execute(db);
  } finally {
    await sql`pragma temp_store = memory`.execute(db);
  }
}

/** Copies one moment of a database that another process may be writing to. */
export function snapshot(from: string, to: string): void {
  const connection = new Sqlite(from, { fileMustExist: true });
  try {
    connection.prepare('vacuum into ?').run(to);
  } finally {
    connection.close();
  }
}

/** Gives the way to release the lock, or null if it is held. A killed process loses it too. */
export function lockFile(path: string): (() => void) | null {
  const connection = new Sqlite(path, { timeout: 0 });
  try {
    connection.exec('pragma journal_mode = memory; begin exclusive');
    return () => void connection.close();
  } catch (error) {
    connection.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
