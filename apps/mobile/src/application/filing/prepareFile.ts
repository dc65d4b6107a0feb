import { fileMimes, limits, type FileMime, type FileType } from '@complaints/contracts';

import { reencodePhoto } from '../../device/media/photos';
import type { PickedFile, PickSource } from '../../device/media/pickers';
import {
  isEncryptedPdf,
  kindOfFile,
  nameForKind,
  type FileKind,
  type FileRefusal,
} from '../../domain/fileKinds';

/** A camera's photo is judged after shrinking; this only bounds the memory that it may take. */
const MAX_CAMERA_BYTES = 5 * limits.fileBytes;

export type RawFile = Readonly<{ name: string; bytes: Uint8Array; source: PickSource }>;

export type PreparedFile = Readonly<{
  fileName: string;
  mime: FileMime;
  bytes: Uint8Array;
  passwordProtected: boolean;
}>;

function sizeRefusal(size: number, source: PickSource): FileRefusal | null {
  if (size === 0) return 'empty';
  if (size <= (source === 'camera' ? MAX_CAMERA_BYTES : limits.fileBytes)) return null;
  return source === 'gallery' ? 'photoTooLarge' : 'tooLarge';
}

/** A picked file's bytes. It is measured first, so that a huge one is never read. */
export async function readPick(
  picked: PickedFile,
  source: PickSource
): Promise<Uint8Array | FileRefusal> {
  try {
    return sizeRefusal(await picked.measure(), source) ?? (await picked.read());
  } catch {
    return 'unreadable';
  }
}

/** Documents are untouched. Re-encoding a photo drops its location. */
async function convert(bytes: Uint8Array, kind: FileKind): Promise<[FileType, Uint8Array]> {
  if (kind === 'pdf' || kind === 'docx') return [kind, bytes];
  const png = kind === 'png' ? await reencodePhoto(bytes, kind, 'png') : null;
  // A PNG can outgrow the limit when written again.
  if (png && png.length <= limits.fileBytes) return ['png', png];
  return ['jpg', await reencodePhoto(bytes, kind, 'jpeg')];
}

/** A picked file as it will be sent, or why it cannot be. */
export async function prepareFile(raw: RawFile): Promise<PreparedFile | FileRefusal> {
  const refusal = sizeRefusal(raw.bytes.length, raw.source);
  if (refusal) return refusal;
  const kind = kindOfFile(raw.bytes);
  if (!kind) return 'wrongType';
  try {
    const [type, bytes] = await convert(raw.bytes, kind);
    if (bytes.length > limits.fileBytes) return 'tooLarge';
    return {
      fileName: nameForKind(raw.name, type),
      mime: fileMimes[type],
      bytes,
      passwordProtected: type === 'pdf' && isEncryptedPdf(bytes),
    };
  } catch {
    return kind === 'heic' ? 'heic' : 'unreadable';
  }
}
