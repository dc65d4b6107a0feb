import type { Readable } from 'node:stream';

import { fileMimes, type FileMime } from '@complaints/contracts';
import { fileTypeFromStream } from 'file-type/node';

/** Judges a file by its bytes alone, and gives null unless they are of an accepted kind. */
export async function acceptedMime(bytes: Readable): Promise<FileMime | null> {
  // file-type throws on some broken files, which are no more acceptable than unknown ones.
  const found = await fileTypeFromStream(bytes).catch(() => undefined);
  return Object.values(fileMimes).find((mime) => mime === found?.mime) ?? null;
}
