import { Migrator, type Kysely } from 'kysely';

import type { Tables } from '../tables';
import * as firstRelease from './0001-first-release';
import * as callersAndTokens from './0002-callers-and-tokens';
import * as texts from './0003-texts';
import * as lostNumbers from './0004-lost-numbers';
import * as changeFeed from './0005-change-feed';
import * as uploads from './0006-uploads';
import * as reviewers from './0007-reviewers';
import * as metadata from './0008-metadata';

const migrations = {
  '0001-first-release': firstRelease,
  '0002-callers-and-tokens': callersAndTokens,
  '0003-texts': texts,
  '0004-lost-numbers': lostNumbers,
  '0005-change-feed': changeFeed,
  '0006-uploads': uploads,
  '0007-reviewers': reviewers,
  '0008-metadata': metadata,
};

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
