import { fileMimes, limits, tidyText } from '@complaints/contracts';

export type FileKind = keyof typeof fileMimes | 'heic' | 'webp';

/** Why a picked file was not attached. */
export type FileRefusal =
  'tooLarge' | 'wrongType' | 'empty' | 'unreadable' | 'heic' | 'tooMany' | 'notSaved';

// A zip lists its entries at its end.
const ZIP_DIRECTORY_BYTES = 256 * 1024;
const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'heim', 'heis', 'mif1', 'msf1'];

function hasAt(bytes: Uint8Array, offset: number, signature: string): boolean {
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

function listsWordPart(zip: Uint8Array): boolean {
  const start = Math.max(0, zip.length - ZIP_DIRECTORY_BYTES);
  for (let offset = zip.length; offset >= start; offset--) {
    if (hasAt(zip, offset, 'word/document')) return true;
  }
  return false;
}

/** Judged by the bytes, since pickers report missing or wrong types. */
export function kindOfFile(bytes: Uint8Array): FileKind | null {
  if (hasAt(bytes, 0, '%PDF')) return 'pdf';
  if (hasAt(bytes, 0, '\xff\xd8\xff')) return 'jpg';
  if (hasAt(bytes, 0, '\x89PNG')) return 'png';
  if (hasAt(bytes, 0, 'RIFF') && hasAt(bytes, 8, 'WEBP')) return 'webp';
  if (HEIF_BRANDS.some((brand) => hasAt(bytes, 4, `ftyp${brand}`))) return 'heic';
  return hasAt(bytes, 0, 'PK\x03\x04') && listsWordPart(bytes) ? 'docx' : null;
}

/** The picked name, unless its ending would make another app misread the bytes. */
export function nameForKind(pickedName: string, kind: keyof typeof fileMimes): string {
  const name = tidyText(pickedName);
  const fits = new RegExp(`\\.(${kind === 'jpg' ? 'jpe?g' : kind})$`, 'i').test(name);
  const named = fits ? name : `${name.replace(/\.(hei[cf]|webp|png|jpe?g)$/i, '')}.${kind}`;
  return Array.from(named).slice(-limits.fileNameLength).join('');
}

export function isImage(file: { mime: string }): boolean {
  return file.mime.startsWith('image/');
}
