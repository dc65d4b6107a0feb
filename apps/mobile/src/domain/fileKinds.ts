import { fileTypeOf, limits, tidyText, type FileType } from '@complaints/contracts';

/** What can be picked: the types that are sent, and photos that are sent as JPEG. */
export type FileKind = FileType | 'heic' | 'webp';

export type PhotoKind = Exclude<FileKind, 'pdf' | 'docx'>;

/** Why a picked file was not attached. */
export type FileRefusal =
  | 'tooLarge'
  | 'photoTooLarge'
  | 'wrongType'
  | 'empty'
  | 'unreadable'
  | 'heic'
  | 'tooMany'
  | 'notSaved'
  | 'lost';

const textAt = (bytes: Uint8Array, offset: number, length: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

/** Judged by the bytes, since pickers report missing or wrong types. */
export function kindOfFile(bytes: Uint8Array): FileKind | null {
  if (textAt(bytes, 0, 4) === 'RIFF' && textAt(bytes, 8, 4) === 'WEBP') return 'webp';
  if (/^ftyp(hei[cxms]|hevc|mif1|msf1)/.test(textAt(bytes, 4, 8))) return 'heic';
  return fileTypeOf(bytes);
}

/** The entry is never compressed, but the trailer that holds it can be anywhere in the file. */
export function isEncryptedPdf(pdf: Uint8Array): boolean {
  const [slash, capitalE] = [0x2f, 0x45];
  for (let at = pdf.indexOf(slash); at >= 0; at = pdf.indexOf(slash, at + 1)) {
    if (pdf[at + 1] !== capitalE) continue;
    if (/^\/Encrypt(\s+\d+\s+\d+\s+R|\s*<<)/.test(textAt(pdf, at, 32))) return true;
  }
  return false;
}

/** The picked name, unless its ending would make another app misread the bytes. */
export function nameForKind(pickedName: string, kind: FileType): string {
  const name = tidyText(pickedName);
  const fits = new RegExp(`\\.(${kind === 'jpg' ? 'jpe?g' : kind})$`, 'i').test(name);
  const named = fits ? name : `${name.replace(/\.(hei[cf]|webp|png|jpe?g)$/i, '')}.${kind}`;
  return Array.from(named).slice(-limits.fileNameLength).join('');
}

export function isImage(file: { mime: string }): boolean {
  return file.mime.startsWith('image/');
}
