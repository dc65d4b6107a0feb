import { deleteLeavers, listLeavers } from '../../db/repositories/operations/erasure';
import { deleteMetadata, readMetadata, writeMetadata } from '../../db/repositories/metadata';
import { transact, type Context } from '../context';
import { catchUpWithLedger } from '../operations/replay';
import { DAY, shift } from '../time';

/** Leaves room for backups to age out within the 30 days that the citizen is promised. */
export const ERASE_AFTER = 7 * DAY;

/** Small enough that calls are still answered while a backlog is worked off. */
const ERASE_AT_ONCE = 10;

/** Writes wait for a rewrite, so it is rare, and done when the fewest people are awake. */
const REWRITE_EVERY = 7 * DAY;
const SMALL_HOURS = [2, 3, 4];

/** A server that is never up in the small hours must still keep the promise of 30 days. */
const REWRITE_OVERDUE = 21 * DAY;

export async function eraseLeavers(context: Context) {
  // So that no hold is overlooked.
  await catchUpWithLedger(context);
  const leavers = await listLeavers(context.store.db, shift(context.now(), -ERASE_AFTER));
  while (leavers.length > 0) {
    const userIds = leavers.splice(0, ERASE_AT_ONCE);
    const storageKeys = await transact(context, async (tx) => {
      const erased = await deleteLeavers(tx, userIds);
      if (!erased) return [];
      // Noted with the deletion itself, so that a crash only delays the cleaning.
      await writeMetadata(tx, 'rewriteDue', (await readMetadata(tx, 'rewriteDue')) ?? tx.now);
      await writeMetadata(tx, 'logHoldsErased', tx.now);
      return erased;
    });
    await context.files.remove(storageKeys);
  }
}

async function isTimeToRewrite({ store, now, policy: { timeZone } }: Context) {
  const dueSince = await readMetadata(store.db, 'rewriteDue');
  if (!dueSince) return false;
  const rewrittenAt = await readMetadata(store.db, 'rewrittenAt');
  if (rewrittenAt && now() < shift(rewrittenAt, REWRITE_EVERY)) return false;
  const clock = new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  const hour = Number(clock.format(Date.parse(now())));
  return SMALL_HOURS.includes(hour) || shift(dueSince, REWRITE_OVERDUE) <= now();
}

/** Clears what erased rows leave behind in the database's own files. */
export async function cleanTraces(context: Context) {
  const { store } = context;
  if (await isTimeToRewrite(context)) {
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
