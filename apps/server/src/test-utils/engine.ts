import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createDatabase, psql } from './postgresCluster';

const cluster = process.env.TEST_POSTGRES;

/** Whether this run is `vitest --mode postgres`. */
export const onPostgres = Boolean(cluster);

export function emptyDatabase() {
  const name = `test_${randomBytes(8).toString('hex')}`;
  onTestFinished(() => void psql(`${cluster}/postgres`, `drop database ${name}`));
  return createDatabase(cluster, name);
}

const databases = new Map();

/** The PostgreSQL database that goes with a data folder, unless it is one of SQLite. */
export function databaseOf(dataDir) {
  if (!onPostgres || !dataDir || dataDir === ':memory:') return undefined;
  if (!databases.has(dataDir) && !existsSync(join(dataDir, 'database.sqlite'))) {
    databases.set(dataDir, emptyDatabase());
  }
  return databases.get(dataDir);
}

/** Settings for this run's engine. `DATABASE_URL: undefined` keeps a test on SQLite. */
export const onEngine = (settings) =>
  'DATABASE_URL' in settings || !databaseOf(settings.DATA_DIR)
    ? settings
    : { ...settings, DATABASE_URL: databaseOf(settings.DATA_DIR) };
