import { deleteAbandonedAttachments } from '../../db/repositories/attachments';
import { listRequestsToClose, lockRequest } from '../../db/repositories/requests';
import { deleteAbandonedUploads } from '../../db/repositories/uploads';
import { transact, type Context } from '../context';
import { DAY, shift } from '../time';
import { moveRequest } from './updates';

const UNBOUND_FILE_LIFETIME = 7 * DAY;

/** Small enough that calls are still answered while a backlog is worked off. */
const CLOSE_AT_ONCE = 50;

/** One transaction each, so that none holds two accounts' locks. */
function closeRequest(context: Context, id: string) {
  return transact(context, async (tx) => {
    const request = await lockRequest(tx, id);
    if (request?.closesAt) await moveRequest(tx, request, { status: 'closed', by: 'clock' });
  });
}

export async function closeDecidedRequests(context: Context) {
  let due;
  do {
    due = await listRequestsToClose(context.store.db, context.now(), CLOSE_AT_ONCE);
    await Promise.all(due.map(({ id }) => closeRequest(context, id)));
  } while (due.length === CLOSE_AT_ONCE);
}

export async function dropAbandonedFiles(context: Context) {
  const storageKeys = await transact(context, async (tx) => {
    const uploadedBy = shift(tx.now, -UNBOUND_FILE_LIFETIME);
    const files = await deleteAbandonedAttachments(tx, uploadedBy);
    return files.concat(await deleteAbandonedUploads(tx, uploadedBy));
  });
  await context.files.remove(storageKeys);
}
