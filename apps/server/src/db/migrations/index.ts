import { Migrator, type Kysely } from 'kysely';

import type { Tables } from '../tables';
import * as firstRelease from './0001-first-release';
import * as metadata from './0008-metadata';

const migrations = {
  '0001-first-release': firstRelease,
  '0008-metadata': metadata,
};

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
