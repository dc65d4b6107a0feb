import { strFromU8, unzipSync } from 'fflate/browser';

import { fileMimes } from './limits';

export type FileType = keyof typeof fileMimes;

/** PDF readers look this far for the header. */
const HEAD_BYTES = 1024;

const CONTENT_TYPES = '[Content_Types].xml';

// Far beyond any real document. They bound the time and memory that a zip bomb can take.
const MAX_ENTRIES = 10_000;
const MAX_DEFLATED_BYTES = 16 * 1024;
const MAX_INFLATED_BYTES = 1024 * 1024;

/** Lists a zip's entries, and unpacks only its content types. Throws on a broken zip. */
function readPackage(zip: Uint8Array): { names: string[]; contentTypes: Uint8Array | undefined } {
  const names: string[] = [];
  const parts = unzipSync(zip, {
    filter({ name, compression, size, originalSize }) {
      const wanted = name === CONTENT_TYPES && !names.includes(name);
      if (names.push(name) > MAX_ENTRIES) throw new Error('The zip has too many entries.');
      const maxSize = compression ? MAX_DEFLATED_BYTES : MAX_INFLATED_BYTES;
      return wanted && size <= maxSize && originalSize <= MAX_INFLATED_BYTES;
    },
  });
  return { names, contentTypes: parts[CONTENT_TYPES] };
}

/** The type of the main part tells a document from a template, a sheet or a file with macros. */
function isDocx(zip: Uint8Array): boolean {
  try {
    const { names, contentTypes } = readPackage(zip);
    if (!contentTypes || names.some((name) => /vbaProject\.bin$/i.test(name))) return false;
    const mainPart = /["']([^"']+)\.main\+xml["']/.exec(strFromU8(contentTypes, true))?.[1];
    if (mainPart) return mainPart === fileMimes.docx;
    return names.some((name) => /^word\/document\d*\.xml$/.test(name));
  } catch {
    return false;
  }
}

/** Which accepted type a whole file is, judged by its bytes alone. */
export function fileTypeOf(bytes: Uint8Array): FileType | null {
  const head = strFromU8(bytes.subarray(0, HEAD_BYTES), true);
  if (head.startsWith('\xff\xd8\xff')) return 'jpg';
  if (head.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (head.startsWith('PK\x03\x04')) return isDocx(bytes) ? 'docx' : null;
  // Scanners and web portals put a byte order mark or blank lines before the header.
  return /^(\xef\xbb\xbf|[\0\s])*%PDF/.test(head) ? 'pdf' : null;
}
