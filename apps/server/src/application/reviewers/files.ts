import { PartFields, UploadFields } from '@complaints/contracts';

import { findAttachment } from '../../db/repositories/attachments';
import { findRequest } from '../../db/repositories/requests';
import { transact, type Context } from '../context';
import { refuseUnknown } from '../input';
import { found } from '../refusal';
import { toDownload } from '../requests/attachments';
import type { Destination } from '../uploads/destination';
import { isPart, receiveUpload, type ReadUpload } from '../uploads/receive';
import { recordAction } from './audit';
import { lockCase, withinReach } from './cases';
import type { Reviewer } from './identify';

/** Reviewers see only what has been sent, never a citizen's draft. */
export function downloadSentFile(context: Context, reviewer: Reviewer, id: string) {
  return transact(context, async (tx) => {
    const stored = await findAttachment(tx, id);
    const sent = found(stored?.bound ? stored : undefined);
    const request = await lockCase(tx, reviewer, sent.attachment.requestId);
    await recordAction(tx, reviewer, 'downloadFile', request.id, id);
    return toDownload(context, sent);
  });
}

export async function uploadStaffFile(
  context: Context,
  reviewer: Reviewer,
  requestId: string,
  readUpload: ReadUpload
) {
  const { userId } = withinReach(reviewer, await findRequest(context.store.db, requestId));
  const destination: Destination = {
    userId,
    byStaff: 1,
    requestId,
    lock: (tx) => lockCase(tx, reviewer, requestId),
    onStored: (tx, { id }) => recordAction(tx, reviewer, 'uploadFile', requestId, id),
  };
  return receiveUpload(context, destination, async (save) => {
    const fields = await readUpload(save);
    refuseUnknown(context, isPart(fields) ? PartFields : UploadFields, fields);
    return fields;
  });
}
