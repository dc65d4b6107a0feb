import type { Readable } from 'node:stream';

import type { Attachment, PartlyChecked } from '@complaints/contracts';

import {
  bindAttachments,
  deleteUnboundAttachment,
  findAttachment,
  type StoredAttachment,
} from '../../db/repositories/attachments';
import { transact, type Context, type Transaction } from '../context';
import { refuseFields } from '../input';
import { found, owned, Refusal } from '../refusal';

export type Download = { attachment: Attachment; bytes: Readable };

function toDownload({ files }: Context, { attachment, storageKey }: StoredAttachment): Download {
  return { attachment, bytes: files.read({ storageKey, sizeBytes: attachment.sizeBytes }) };
}

export async function downloadOwnFile(context: Context, userId: string, id: string) {
  return toDownload(context, owned(userId, await findAttachment(context.store.db, id)));
}

/** Reviewers see only what the citizen has chosen to send. */
export async function downloadSentFile(context: Context, id: string) {
  const stored = await findAttachment(context.store.db, id);
  return toDownload(context, found(stored?.bound ? stored : undefined));
}

export async function discardFile(context: Context, userId: string, id: string) {
  const storageKeys = await transact(context, async (tx) => {
    if (owned(userId, await findAttachment(tx, id)).bound) throw new Refusal('attachmentInUse');
    return deleteUnboundAttachment(tx, id);
  });
  await context.files.remove(storageKeys);
}

/**
 * Binds the files that a body names, or refuses it with every bad field at once, its files
 * included. The refusal rolls the binding back.
 */
export async function acceptWithFiles<Body extends { attachmentIds: string[] }>(
  tx: Transaction,
  checked: PartlyChecked<Body>,
  { requestId, ...binding }: { userId: string; requestId?: string; messageId: string | null }
) {
  const ids = (requestId && checked.value.attachmentIds) || [];
  const attachments = requestId ? await bindAttachments(tx, ids, { ...binding, requestId }) : [];
  const reasons = checked.ok ? {} : checked.fields;
  if (attachments.length < ids.length) refuseFields({ ...reasons, attachmentIds: 'invalid' });
  return checked.ok ? { value: checked.value, attachments } : refuseFields(reasons);
}
