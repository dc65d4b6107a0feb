// The phone's copy of the requests, as a log of what the server has said. An entry is one encrypted
// row, so it is written whole with its cursor, and a launch decrypts a few rows and not thousands.
import type { Cipher } from '../../device/storage/cipher';
import type { SaveQueue } from '../../domain/saveQueue';
import { mergeRows, toRows, type Rows, type TrackedRequest } from '../../domain/trackedRequests';
import { connection } from '../connection';

/** The log then starts again. Its first entry is the whole copy, and writing it drops the rest. */
const MOST_ENTRIES = 16;

export type ServerCopy = Readonly<{ requests: readonly TrackedRequest[]; cursor: string | null }>;

type Entry = Rows & Pick<ServerCopy, 'cursor'>;

export function changeLog(accountId: string, cipher: Cipher, saves: SaveQueue) {
  let length = 0;
  let writes = 0;
  let behind = false;

  async function write({ requests, cursor }: ServerCopy, changed?: Rows): Promise<void> {
    const position = changed && !behind && length < MOST_ENTRIES ? length : 0;
    // If this write fails, the next starts the log again: a cursor must never pass a lost entry.
    behind = true;
    const entry: Entry = { ...(position === 0 ? toRows(requests) : changed), cursor };
    // As text: expo-sqlite's web build gives a BLOB as a view that its next row overwrites.
    const sealed = await cipher.sealText(JSON.stringify(entry));
    const database = await connection();
    await database.runAsync('INSERT INTO change_log VALUES (?, ?, ?)', [
      position,
      accountId,
      sealed,
    ]);
    [length, behind] = [position + 1, false];
  }

  return {
    async read(): Promise<ServerCopy> {
      const database = await connection();
      const rows = await database.getAllAsync<{ sealed: string }>(
        'SELECT sealed FROM change_log WHERE account_id = ? ORDER BY position',
        [accountId]
      );
      const opened = await Promise.all(rows.map(({ sealed }) => cipher.openText(sealed)));
      const entries = opened.map((text): Entry => JSON.parse(text));
      length = entries.length;
      const requests = mergeRows([], {
        requests: entries.flatMap((entry) => entry.requests ?? []),
        messages: entries.flatMap((entry) => entry.messages ?? []),
        notifications: entries.flatMap((entry) => entry.notifications ?? []),
      });
      return { requests, cursor: entries.at(-1)?.cursor ?? null };
    },

    /** Stores the copy. `changed` is all that differs from the last one saved, where that is known. */
    save: (copy: ServerCopy, changed?: Rows) =>
      saves.add(`entry ${writes++}`, () => write(copy, changed)),

    /** Whether the last copy given to `save` reached the disk. */
    isSaved: () => saves.add('check', async () => !behind).then(Boolean, () => false),
  };
}
