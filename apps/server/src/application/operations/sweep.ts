import { readMetadata, writeMetadata } from '../../db/repositories/metadata';
import { listStorageKeys } from '../../db/repositories/operations/wholeTables';
import { transact, type Context } from '../context';
import { dropAbandonedFiles } from '../requests/jobs';
import { DAY, HOUR, shift } from '../time';

const SET_ASIDE_FOR = 7 * DAY;

/** Far longer than any upload takes between its last byte and its row. */
const UPLOAD_UNDER_WAY = HOUR;

async function sweep({ strays, store, now, logWarning }: Context, spareFor: number) {
  const counts = await strays.sweep({
    listNamed: () => listStorageKeys(store.db),
    now: now(),
    spareFor,
    eraseSetAsideBy: shift(now(), -SET_ASIDE_FOR),
  });
  if (Object.values(counts).some(Boolean)) {
    logWarning('Files that no row names are set aside for 7 days', counts);
  }
  return counts;
}

export async function sweepAtStart(context: Context) {
  const { setAside } = await sweep(context, context.store.isShared ? UPLOAD_UNDER_WAY : 0);
  if (setAside === 0) return;
  // This may be an older database, to which files that have since been submitted look abandoned.
  const remove = (storageKeys: string[]) => context.strays.setAside(storageKeys, context.now());
  await dropAbandonedFiles({ ...context, files: { ...context.files, remove } });
}

export async function sweepDaily(context: Context) {
  const today = context.now().slice(0, 10);
  if ((await readMetadata(context.store.db, 'sweptOn')) === today) return;
  await sweep(context, UPLOAD_UNDER_WAY);
  await transact(context, (tx) => writeMetadata(tx, 'sweptOn', today));
}
