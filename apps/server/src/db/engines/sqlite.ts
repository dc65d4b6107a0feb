import { createReadStream, existsSync, statSync, writeFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

import { migrate } from '../migrations';
import type { Engine, Query } from './engine';
import { groupCommits } from './groupCommit';
import { sqliteUpkeep } from './sqliteUpkeep';

export const IN_MEMORY = ':memory:';

// `temp_store` keeps savepoints in memory. The worker copies the log long before SQLite itself would.
const SET_UP = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma cache_size = -65536;
  pragma temp_store = memory;
  pragma wal_autocheckpoint = 30000;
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

export function openSqlite(path: string): Engine {
  // SQLite gives its side files the mode of this one.
  if (path !== IN_MEMORY && !existsSync(path)) writeFileSync(path, '', { mode: 0o600 });
  const database = keepingStatements(new Sqlite(path).exec(SET_UP));
  const query: Query = new Kysely({ dialect: new AtomicMigrationDialect({ database }) });
  const { commit, betweenCommits } = groupCommits(query);
  const upkeep = path === IN_MEMORY ? undefined : sqliteUpkeep(path, betweenCommits);

  return {
    name: 'sqlite',
    query,
    migrate: () => migrate(query),
    write(work) {
      upkeep?.countWrite();
      return commit(work);
    },
    emptyLog: async () => upkeep?.emptyLog() ?? true,
    // `secure_delete` misses the stale copies that moving rows between pages can leave.
    rewrite: async () => void (await upkeep?.rewrite()),
    async close() {
      // Writes commit in order, so this one is the last.
      await commit(async () => {});
      await upkeep?.close();
      await query.destroy();
    },
  };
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

/** For a backup, so that `hasForeignLog` can tell it from a database that was being served. */
export function turnLogOff(path: string): void {
  new Sqlite(path, { fileMustExist: true }).exec('pragma journal_mode = delete').close();
}

/** SQLite would apply another database's write-ahead log to this one, and so ruin both. */
export async function hasForeignLog(path: string): Promise<boolean> {
  if (!statSync(`${path}-wal`, { throwIfNoEntry: false })?.size) return false;
  // This byte of the header is 2 in a database that keeps a log, and 1 in one that does not.
  const [format] = await buffer(createReadStream(path, { start: 18, end: 18 }));
  return format === 1;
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
