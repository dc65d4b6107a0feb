import type {
  Message,
  Notification,
  RequestDetail,
  RequestSummary,
  User,
} from '@complaints/contracts';

import type { Cipher } from '../../device/storage/cipher';
import { ignoreFailure } from '../../domain/failure';
import type { Feed } from '../../domain/feed';
import { createSaveQueue } from '../../domain/saveQueue';
import { connection } from '../connection';

/** Each is one encrypted row, so that a list of any length costs one decryption. */
type Copies = {
  user: User;
  requests: { items: readonly RequestSummary[]; syncedAt: string | null };
  notifications: Feed<Notification>;
  [name: `request/${string}`]: RequestDetail;
  [name: `chat/${string}`]: Feed<Message>;
};

const saves = createSaveQueue();

/** What the server last sent to one account. */
export function accountCopies(accountId: string, cipher: Cipher) {
  return {
    async read<Name extends keyof Copies>(name: Name): Promise<Copies[Name] | null> {
      const database = await connection();
      const row = await database.getFirstAsync<{ sealed: string }>(
        'SELECT sealed FROM account_copies WHERE account_id = ? AND name = ?',
        [accountId, name]
      );
      return row && JSON.parse(await cipher.openText(row.sealed));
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
      return saves.add(`${accountId}/${name}`, save).catch(ignoreFailure);
    },
  };
}

export type AccountCopies = ReturnType<typeof accountCopies>;

export async function hasAccountCopies(accountId: string): Promise<boolean> {
  const database = await connection();
  const query = 'SELECT 1 FROM account_copies WHERE account_id = ?';
  return (await database.getFirstAsync(query, [accountId])) !== null;
}

export async function dropAccountCopies(): Promise<void> {
  await saves.settled();
  const database = await connection();
  await database.execAsync('PRAGMA secure_delete = ON; DELETE FROM account_copies;');
}
