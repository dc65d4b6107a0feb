import { createHash } from 'node:crypto';

import {
  limits,
  type ByteRange,
  type Clean,
  type HeldRanges,
  type PartFields,
  type PartlyChecked,
} from '@complaints/contracts';

import {
  deleteUpload,
  insertPart,
  listParts,
  saveUpload,
  type Upload,
} from '../../db/repositories/uploads';
import { DamagedFile, type SavedFile } from '../../files/fileStore';
import { transact, type Context, type Transaction } from '../context';
import { refuseFields } from '../input';
import { Refusal } from '../refusal';
import { enforceStorageLimits, lockUpload, type Destination } from './destination';
import { removeUnlessKept } from './savedFiles';
import { acceptForm, storeWholeFile, type StoredUpload } from './wholeFiles';

type Fields = Clean<typeof PartFields>;

/** A smaller part counts as this much, so that the storage limit bounds their number too. */
const SMALLEST_PART_BYTES = 16 * 1024;

function addRange(ranges: ByteRange[], added: ByteRange): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const [start, end] of [...ranges, added].sort(([a], [b]) => a - b)) {
    const previous = merged.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

const covers = (ranges: ByteRange[], [start, end]: ByteRange) =>
  start === end || ranges.some((held) => held[0] <= start && end <= held[1]);

async function recordPart(
  tx: Transaction,
  destination: Destination,
  { id, file, ...fields }: Fields & { file: SavedFile },
  before: Upload | undefined
) {
  const { userId, byStaff, requestId } = destination;
  const sizeBytes = Number(fields.sizeBytes);
  const start = Number(fields.offset);
  const range: ByteRange = [start, start + file.sizeBytes];
  if (sizeBytes > limits.fileBytes) throw new Refusal('fileTooLarge');
  if (sizeBytes === 0) throw new Refusal('emptyFile');
  if (before && before.requestId !== requestId) refuseFields({ id: 'invalid' });
  if (before && before.sizeBytes !== sizeBytes) refuseFields({ sizeBytes: 'invalid' });
  if (range[1] > sizeBytes) refuseFields({ offset: 'invalid' });

  const held = before?.ranges ?? [];
  if (covers(held, range)) return { kept: false, ranges: held };

  const ranges = addRange(held, range);
  const storedBytes = (before?.storedBytes ?? 0) + Math.max(file.sizeBytes, SMALLEST_PART_BYTES);
  const upload = { id, userId, byStaff, requestId, sizeBytes, storedBytes, ranges };
  await saveUpload(tx, { ...upload, uploadedAt: tx.now });
  await insertPart(tx, { uploadId: id, start, ...file });
  if (!before || storedBytes > sizeBytes) await enforceStorageLimits(tx, destination);
  return { kept: true, ranges };
}

async function* joinParts({ store, files }: Context, { id, sha256 }: Fields) {
  const hash = createHash('sha256');
  let joined = 0;
  for (const part of await listParts(store.db, id)) {
    const overlap = Math.max(0, joined - part.start);
    if (overlap >= part.sizeBytes) continue;
    for await (const chunk of files.read(part, [overlap, part.sizeBytes])) {
      hash.update(chunk);
      joined += chunk.length;
      yield chunk as Buffer;
    }
  }
  if (hash.digest('hex') !== sha256.toLowerCase()) throw new Refusal('fileDamaged');
}

/** Whether sending more could never help. Any other failure leaves the parts for the next call. */
const isSpoiled = (error: unknown) =>
  error instanceof DamagedFile ||
  (error instanceof Refusal && ['fileDamaged', 'fileType'].includes(error.body.code));

/** Any number of calls, in any process, may do this at once: the first to commit wins. */
async function finishUpload(context: Context, destination: Destination, fields: Fields) {
  try {
    const whole = await context.files.save(joinParts(context, fields));
    return await storeWholeFile(context, destination, { ok: true, value: fields }, whole);
  } catch (error) {
    if (!isSpoiled(error)) throw error;
    // The parts also vanish when another call has finished first.
    const { finished, parts } = await transact(context, async (tx) => ({
      ...(await lockUpload(tx, destination, fields.id)),
      parts: await deleteUpload(tx, fields.id),
    }));
    if (finished) return { created: false, answer: finished };
    await context.files.remove(parts);
    if (error instanceof Refusal) throw error;
    context.logFault(error);
    throw new Refusal('fileDamaged');
  }
}

/** Keeps a part that brings new bytes, and makes the attachment once every byte is held. */
export async function storePart(
  context: Context,
  destination: Destination,
  checked: PartlyChecked<Fields>,
  saved: SavedFile | undefined
): Promise<StoredUpload | HeldRanges> {
  const outcome = await removeUnlessKept(context, saved, () =>
    transact(context, async (tx) => {
      const { finished, unfinished } = await lockUpload(tx, destination, checked.value.id);
      if (finished) return { kept: false, finished };
      const form = acceptForm(checked, saved);
      return { form, ...(await recordPart(tx, destination, form, unfinished)) };
    })
  );
  if (!('form' in outcome)) return { created: false, answer: outcome.finished };
  const { form, ranges } = outcome;
  const isWhole = covers(ranges, [0, Number(form.sizeBytes)]);
  return isWhole ? finishUpload(context, destination, form) : { ranges };
}
