import type { Database } from '../device/storage/database';

// Entry n takes the database to version n + 1. A released entry never changes.
const migrations = [
  `CREATE TABLE account_copies (
     account_id TEXT NOT NULL,
     name TEXT NOT NULL,
     sealed TEXT NOT NULL,
     PRIMARY KEY (account_id, name)
   );
   CREATE TABLE public_copies (name TEXT PRIMARY KEY, json TEXT NOT NULL);`,
  `CREATE TABLE change_log (
     position INTEGER PRIMARY KEY,
     account_id TEXT NOT NULL,
     sealed TEXT NOT NULL
   );
   CREATE TRIGGER restart_change_log BEFORE INSERT ON change_log WHEN NEW.position = 0
   BEGIN DELETE FROM change_log; END;`,
];

export async function migrate(database: Database): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
    await database.execAsync(
      `BEGIN; ${migrations[version]} PRAGMA user_version = ${version + 1}; COMMIT;`
    );
  }
}
