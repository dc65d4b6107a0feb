import { deleteLeavers } from '../../db/repositories/erasure';
import { deleteMetadata, readMetadata, writeMetadata } from '../../db/repositories/metadata';
import { transact, type Context } from '../context';
import { DAY, shift } from '../time';

/** Leaves room for backups to age out within the 30 days that the citizen is promised. */
export const ERASE_AFTER = 7 * DAY;

/** Rewriting the database stops the server for a moment, so it is done once a day at most. */
const REWRITE_EVERY = DAY;

/** What is left to clean is noted with the deletion itself, so a crash only delays the cleaning. */
async function cleanTraces(context: Context) {
  const { store } = context;
  const rewrittenAt = await readMetadata(store.db, 'rewrittenAt');
  const mayRewrite = !rewrittenAt || shift(rewrittenAt, REWRITE_EVERY) <= context.now();
  if (mayRewrite && (await readMetadata(store.db, 'rewriteDue'))) {
    // Noted first, so that a disk too full for it is not tried again every minute.
    await transact(context, async (tx) => {
      await writeMetadata(tx, 'rewrittenAt', tx.now);
      await writeMetadata(tx, 'logHoldsErased', tx.now);
    });
    await store.rewrite();
    await transact(context, (tx) => deleteMetadata(tx, 'rewriteDue'));
  }
  if ((await readMetadata(store.db, 'logHoldsErased')) && (await store.emptyLog())) {
    await transact(context, (tx) => deleteMetadata(tx, 'logHoldsErased'));
  }
}

export async function eraseLeavers(context: Context) {
  const storageKeys = await transact(context, async (tx) => {
    const erased = await deleteLeavers(tx, shift(tx.now, -ERASE_AFTER));
    if (!erased) return [];
    await writeMetadata(tx, 'rewriteDue', tx.now);
    await writeMetadata(tx, 'logHoldsErased', tx.now);
    return erased;
  });
  await context.files.remove(storageKeys);
  await cleanTraces(context);
}
