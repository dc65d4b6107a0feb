import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';

import { databaseOf } from './engine';
import { psql } from './postgresCluster';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'complaint-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const storedFiles = (dataDir) => readdirSync(join(dataDir, 'files'));

/** Every name and byte under a folder, as a thief of the disk would have them. */
export function rawBytes(folder) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return Buffer.concat(
    entries
      .filter((entry) => entry.isFile())
      .flatMap(({ name, parentPath }) => [Buffer.from(name), readFileSync(join(parentPath, name))])
  );
}

/** The same, with a dump of the folder's database if that is in PostgreSQL. */
export function storedBytes(dataDir) {
  const url = databaseOf(dataDir);
  const dump = url ? [execFileSync('pg_dump', [url], { maxBuffer: Infinity })] : [];
  return Buffer.concat([rawBytes(dataDir), ...dump]);
}

export const foundIn = (bytes, needles) => needles.filter((needle) => bytes.includes(needle));

export function selectRows(dataDir, sql, ...values) {
  const url = databaseOf(dataDir);
  if (url) {
    const filled = sql.replaceAll('?', () => `'${values.shift()}'`);
    return JSON.parse(psql(url, `select coalesce(json_agg(row), '[]') from (${filled}) as row`));
  }
  const database = new Sqlite(join(dataDir, 'database.sqlite'), { readonly: true });
  try {
    return database.prepare(sql).all(...values);
  } finally {
    database.close();
  }
}
