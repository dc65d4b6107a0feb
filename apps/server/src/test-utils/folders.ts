import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';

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

export function selectRows(dataDir, sql, ...values) {
  const database = new Sqlite(join(dataDir, 'database.sqlite'), { readonly: true });
  try {
    return database.prepare(sql).all(...values);
  } finally {
    database.close();
  }
}
