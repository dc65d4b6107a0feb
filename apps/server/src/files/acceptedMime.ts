import type { Readable } from 'node:stream';

import { fileMimes, type FileMime } from '@complaints/contracts';
import { fileTypeFromStream } from 'file-type/node';

const ZIP_INDEX_BYTES = 128 * 1024;

/**
 * file-type stops looking after 1 MB, so a DOCX with a photo before its content types is a mere
 * zip to it. A zip's last bytes list its entries.
 */
async function listsWordDocument(zip: Readable): Promise<boolean> {
  let index = Buffer.alloc(0);
  for await (const chunk of zip) index = Buffer.concat([index, chunk]).subarray(-ZIP_INDEX_BYTES);
  const lists = (name: string) => index.includes(name);
  return lists('[Content_Types].xml') && lists('word/document.xml') && !lists('vbaProject.bin');
}

/** Judges a file by its bytes alone, and gives null unless they are of an accepted kind. */
export async function acceptedMime(read: () => Readable): Promise<FileMime | null> {
  // file-type throws on some broken files, which are no more acceptable than unknown ones.
  const found = await fileTypeFromStream(read()).catch(() => undefined);
  if (found?.ext === 'zip' && (await listsWordDocument(read()))) return fileMimes.docx;
  return Object.values(fileMimes).find((mime) => mime === found?.mime) ?? null;
}
