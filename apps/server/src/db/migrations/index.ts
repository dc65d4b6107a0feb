import { Migrator, type Kysely } from 'kysely';

import type { Tables } from '../tables';
import * as firstRelease from './0001-first-release';

const migrations = { '0001-first-release': firstRelease };

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
