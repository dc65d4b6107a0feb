import { loadCipher, makeKey } from '../device/storage/cipher';
import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { ignoreFailure } from '../domain/failure';
import { createSaveQueue } from '../domain/saveQueue';
import { sleep } from '../domain/timing';
import type { TrackedRequest } from '../domain/trackedRequests';
import { connection } from './connection';
import { draftStorage, eraseDamagedDrafts, eraseDrafts, hasDrafts } from './draftStorage';
import { eraseKeptFiles, keptFiles } from './keptFiles';
import { accountCopies, hasAccountCopies } from './repositories/accountCopies';
import { changeLog } from './repositories/changeLog';
import { dropUpgradedCopies, upgradeCopies } from './upgrades';

/** A picker that never answers must not hold up the next log-in. */
const LONGEST_CLOSING_MS = 20_000;

const keyName = (accountId: string) => `key.${accountId}`;

async function keyFor(accountId: string): Promise<string> {
  const stored = await readSecret(keyName(accountId));
  if (stored) return stored;
  // A new key would make what is already here unreadable for good.
  if ((await hasDrafts(accountId)) || (await hasAccountCopies(accountId))) {
    throw new Error('The key to this account’s stored data is missing.');
  }
  const key = await makeKey();
  await writeSecret(keyName(accountId), key);
  return key;
}

/**
 * Reads all that one account keeps on this phone, before anything may write over it. A large copy
 * takes a while, so `onFirstRows` is given the top of its list meanwhile.
 */
export async function openAccountStorage(
  accountId: string,
  onFirstRows: (requests: readonly TrackedRequest[]) => void
) {
  const cipher = await loadCipher(await keyFor(accountId));
  const [draftSaves, copySaves] = [createSaveQueue(), createSaveQueue()];
  const drafts = draftStorage(accountId, cipher, draftSaves);
  const copies = accountCopies(accountId, cipher, copySaves);
  const changes = changeLog(accountId, cipher, copySaves);
  const [unsent, values] = await Promise.all([drafts.readAll(), copies.readAll()]);
  const { user = null, syncedAt = null, keptFiles: kept = [], firstRows } = values;
  if (firstRows) onFirstRows(firstRows);
  const copy = await changes.read();

  const upgraded = copy.cursor === null ? upgradeCopies(values) : null;
  if (upgraded) {
    if (upgraded.syncedAt) void copies.keep('syncedAt', upgraded.syncedAt);
    changes
      .save({ ...copy, ...upgraded })
      .then(dropUpgradedCopies)
      .catch(ignoreFailure);
  }

  let unfinished: Promise<unknown> | undefined;
  const storage = {
    drafts,
    copies,
    changes,
    files: keptFiles({ accountId, cipher, saves: copySaves, copies }, kept),
    /** Lets `work` finish writing to the drafts, even if the session ends meanwhile. */
    keepOpenFor<Value>(work: Promise<Value>): Promise<Value> {
      unfinished = Promise.allSettled([unfinished, work]);
      return work;
    },
    closeCopy: copySaves.close,
    async closeDrafts() {
      if (unfinished) await Promise.race([unfinished, sleep(LONGEST_CLOSING_MS)]);
      await draftSaves.close();
    },
  };
  return { storage, stored: { unsent, user, tracking: { ...copy, syncedAt, ...upgraded } } };
}

export type AccountStorage = Awaited<ReturnType<typeof openAccountStorage>>['storage'];

/** Drops what the server can give again: the requests, the profile and the kept files. */
export async function dropServerCopy(): Promise<void> {
  const dropRows = async () =>
    (await connection()).execAsync('DELETE FROM change_log; DELETE FROM account_copies;');
  await Promise.all([eraseKeptFiles(), dropRows()]);
}

/** Erases the copy and each draft that cannot be opened, which with the key lost is all of them. */
export async function eraseUnreadable(accountId: string): Promise<void> {
  const key = await readSecret(keyName(accountId)).catch(() => null);
  if (!key) return eraseAccountStorage(accountId);
  await dropServerCopy();
  await eraseDamagedDrafts(accountId, await loadCipher(key));
}

export async function eraseAccountStorage(accountId: string): Promise<void> {
  await dropServerCopy();
  await eraseDrafts(accountId);
  await deleteSecret(keyName(accountId));
}
