import type { FileHandle } from 'node:fs/promises';

import type { ByteRange } from '@complaints/contracts';

import { NONCE_BYTES, TAG_BYTES, type Vault } from '../crypto/vault';

// A stored file is a row of segments, each its nonce, its encrypted bytes and its tag, so that a
// range is checked without reading the rest. Release 0.1.0 wrote one segment, however long.

export type SavedFile = { storageKey: string; sizeBytes: number };

const SEGMENT_BYTES = 64 * 1024;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

export class DamagedFile extends Error {
  override readonly name = 'DamagedFile';
  /** The log gives an error's code, never its message. */
  readonly code: string;

  constructor({ storageKey }: SavedFile, damage: 'missing' | 'altered' | 'of the wrong length') {
    super(`files/${storageKey} is ${damage}`);
    this.code = this.message;
  }
}

const placeOf = (storageKey: string, segment: number) =>
  segment === 0 ? `file ${storageKey}` : `file ${storageKey} ${segment}`;

/** The length on disk tells how a file was cut. */
function segmentBytesOf(sizeBytes: number, lengthOnDisk: number) {
  return [SEGMENT_BYTES, sizeBytes].find(
    (length) => lengthOnDisk === sizeBytes + Math.ceil(sizeBytes / length) * SEAL_BYTES
  );
}

export const isWholeLength = (sizeBytes: number, lengthOnDisk: number) =>
  segmentBytesOf(sizeBytes, lengthOnDisk) !== undefined;

export const isOneLongSegment = (sizeBytes: number, lengthOnDisk: number) =>
  (segmentBytesOf(sizeBytes, lengthOnDisk) ?? 0) > SEGMENT_BYTES;

export async function* encryptSegments(
  vault: Vault,
  storageKey: string,
  source: AsyncIterable<Buffer>
) {
  const pending = Buffer.allocUnsafe(SEGMENT_BYTES);
  let filled = 0;
  let segment = 0;
  function sealPending() {
    const { nonce, cipher } = vault.encrypter(placeOf(storageKey, segment++));
    const encrypted = cipher.update(pending.subarray(0, filled));
    filled = 0;
    return Buffer.concat([nonce, encrypted, cipher.final(), cipher.getAuthTag()]);
  }

  for await (const chunk of source) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(pending, filled, taken);
      taken += copied;
      filled += copied;
      if (filled === SEGMENT_BYTES) yield sealPending();
    }
  }
  if (filled > 0) yield sealPending();
}

export async function* decryptRange(
  vault: Vault,
  handle: FileHandle,
  file: SavedFile,
  [start, end]: ByteRange
) {
  const segmentBytes = segmentBytesOf(file.sizeBytes, (await handle.stat()).size);
  if (!segmentBytes) throw new DamagedFile(file, 'of the wrong length');
  const bytesAt = async (position: number, length: number) =>
    (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;

  for (let segment = Math.floor(start / segmentBytes); segment * segmentBytes < end; segment++) {
    const first = segment * segmentBytes;
    const last = Math.min(first + segmentBytes, file.sizeBytes);
    const onDisk = (offset: number) => offset + segment * SEAL_BYTES + NONCE_BYTES;
    const pieceAt = (offset: number) =>
      bytesAt(onDisk(offset), Math.min(SEGMENT_BYTES, last - offset));
    const [nonce, tag, firstPiece] = await Promise.all([
      bytesAt(onDisk(first) - NONCE_BYTES, NONCE_BYTES),
      bytesAt(onDisk(last), TAG_BYTES),
      pieceAt(first),
    ]);
    const decipher = vault.decrypter(placeOf(file.storageKey, segment), nonce, tag);

    // The last piece that is wanted waits for the tag, so that altered bytes never arrive whole.
    let waiting: Buffer | undefined;
    for (let offset = first; offset < last; offset += SEGMENT_BYTES) {
      const piece = decipher.update(offset === first ? firstPiece : await pieceAt(offset));
      if (offset >= end || offset + piece.length <= start) continue;
      if (waiting) yield waiting;
      waiting = piece.subarray(Math.max(0, start - offset), end - offset);
    }
    try {
      decipher.final();
    } catch {
      throw new DamagedFile(file, 'altered');
    }
    if (waiting) yield waiting;
  }
}
