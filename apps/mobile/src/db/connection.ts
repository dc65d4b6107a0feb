import { openDatabase, type Database } from '../device/storage/database';
import { migrate } from './migrations';

let opening: Promise<Database> | undefined;

async function openMigrated(): Promise<Database> {
  const database = await openDatabase();
  await Promise.all([database.execAsync('PRAGMA secure_delete = ON'), migrate(database)]);
  return database;
}

/** The one connection. A failed opening is forgotten, so that Retry can work. */
export function connection(): Promise<Database> {
  opening ??= openMigrated().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
