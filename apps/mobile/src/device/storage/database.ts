import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabase } from './databaseClaim';
import type { Database } from '../types';

export type { Database };

/** Another tab of the web build has the database open. */
export class DatabaseInUse extends Error {}

export async function openDatabase(): Promise<Database> {
  if (!(await claimDatabase())) throw new DatabaseInUse();
  return openDatabaseAsync('stored-copy.db');
}
