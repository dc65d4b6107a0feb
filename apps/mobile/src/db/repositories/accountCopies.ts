import type { User } from '@complaints/contracts';

import type { Cipher } from '../../device/storage/cipher';
import { ignoreFailure } from '../../domain/failure';
import type { SaveQueue } from '../../domain/saveQueue';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { connection } from '../connection';

export type KeptFile = Readonly<{ name: string; sizeBytes: number }>;

type Copies = {
  user: User;
  syncedAt: string | null;
  keptFiles: readonly KeptFile[];
  firstRows: readonly TrackedRequest[];
};

/** An account's single values, each one encrypted row. */
export function accountCopies(accountId: string, cipher: Cipher, saves: SaveQueue) {
  return {
    async readAll(): Promise<Partial<Copies>> {
      const database = await connection();
      const rows = await database.getAllAsync<{ name: string; sealed: string }>(
        'SELECT name, sealed FROM account_copies WHERE account_id = ?',
        [accountId]
      );
      const opening = rows.map(async ({ name, sealed }) => [
        name,
        JSON.parse(await cipher.openText(sealed)),
      ]);
      return Object.fromEntries(await Promise.all(opening));
    },

    /** The server still has whatever fails to be written here. */
    keep<Name extends keyof Copies>(name: Name, value: Copies[Name]): Promise<unknown> {
      const save = async () => {
        const sealed = await cipher.sealText(JSON.stringify(value));
        const database = await connection();
        await database.runAsync('INSERT OR REPLACE INTO account_copies VALUES (?, ?, ?)', [
          accountId,
          name,
          sealed,
        ]);
      };
      return saves.add(name, save).catch(ignoreFailure);
    },
  };
}

export type AccountCopies = ReturnType<typeof accountCopies>;

export async function hasAccountCopies(accountId: string): Promise<boolean> {
  const database = await connection();
  const query = 'SELECT 1 FROM account_copies WHERE account_id = ?';
  return (await database.getFirstAsync(query, [accountId])) !== null;
}
