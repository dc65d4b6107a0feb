import type { Attachment } from '@complaints/contracts';

import { findAttachment, type Uploader } from '../../db/repositories/attachments';
import { findRequest } from '../../db/repositories/requests';
import { findUpload, measureUploads } from '../../db/repositories/uploads';
import type { Transaction } from '../context';
import { owned, Refusal } from '../refusal';

// A citizen and the staff have these each, so that a full case still has room for its answer.
const UNBOUND_BYTES_PER_USER = 200 * 1024 * 1024;
const FILES_PER_REQUEST = 100;

/** Whose an upload is, and for which request. */
export type Destination = Uploader & {
  requestId: string;
  /** Takes the account's lock, and refuses an uploader who has lost their right meanwhile. */
  lock: (tx: Transaction) => Promise<unknown>;
  onStored?: (tx: Transaction, attachment: Attachment) => Promise<unknown>;
};

/** Opens each of an upload's transactions. Gives what is held under `id`, whole or in part. */
export async function lockUpload(tx: Transaction, destination: Destination, id?: string) {
  const { userId, byStaff, requestId } = destination;
  await destination.lock(tx);
  // Another account may be using the same id at this moment.
  if (id) await tx.lock('upload', id);
  const finished = id ? await findAttachment(tx, id) : undefined;
  const unfinished = id && !finished ? await findUpload(tx, id) : undefined;
  const held = finished ?? unfinished;
  if (held && owned(userId, held).byStaff !== byStaff) throw new Refusal('notFound');
  // A reviewer may not reach the applicant's other requests.
  const heldFor = (finished?.attachment ?? unfinished)?.requestId;
  if (byStaff && held && heldFor !== requestId) throw new Refusal('notFound');
  if (finished) return { finished: finished.attachment };

  // Before submission there is no request, only the id that it will have.
  const request = await findRequest(tx, requestId);
  if (request && owned(userId, request).status === 'closed') throw new Refusal('chatClosed');
  return { unfinished };
}

/** Called once the new rows are written; the refusal rolls them back. */
export async function enforceStorageLimits(tx: Transaction, destination: Destination) {
  const used = await measureUploads(tx, destination, destination.requestId);
  if (used.unboundBytes > UNBOUND_BYTES_PER_USER || used.requestFiles > FILES_PER_REQUEST) {
    throw new Refusal('storageLimit');
  }
}
