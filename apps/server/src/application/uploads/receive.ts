import { checkPartly, PartFields, UploadFields, uuid } from '@complaints/contracts';

import type { SavedFile } from '../../files/fileStore';
import { lockLiveUser } from '../accounts/lock';
import type { Context } from '../context';
import { rulesOf } from '../input';
import { Refusal } from '../refusal';
import type { Destination } from './destination';
import { storePart } from './parts';
import { storeWholeFile } from './wholeFiles';

const DRAFT_ID = new RegExp(uuid.pattern!);

/** Reads an upload, handing its file to `save` on the way, and gives its other fields. */
export type ReadUpload = (save: (bytes: AsyncIterable<Buffer>) => Promise<void>) => Promise<object>;

/** Any one of a part's fields makes it a part, so that a piece never passes for a whole file. */
export const isPart = (fields: object) =>
  ['offset', 'sizeBytes', 'sha256'].some((name) => name in fields);

export async function receiveUpload(
  context: Context,
  destination: Destination,
  readUpload: ReadUpload
) {
  const { files } = context;
  let saved: SavedFile | undefined;
  const save = async (bytes: AsyncIterable<Buffer>) => void (saved = await files.save(bytes));
  const fields = await readUpload(save).catch(async (error) => {
    if (saved) await files.remove([saved.storageKey]);
    throw error;
  });

  const rules = rulesOf(context);
  return isPart(fields)
    ? storePart(context, destination, checkPartly(PartFields, fields, rules), saved)
    : storeWholeFile(context, destination, checkPartly(UploadFields, fields, rules), saved);
}

export type UploadOutcome = Awaited<ReturnType<typeof receiveUpload>>;

export function uploadOwnFile(
  context: Context,
  userId: string,
  requestId: string,
  readUpload: ReadUpload
) {
  if (!DRAFT_ID.test(requestId)) throw new Refusal('notFound');
  return receiveUpload(
    context,
    { userId, byStaff: 0, requestId, lock: (tx) => lockLiveUser(tx, userId) },
    readUpload
  );
}
