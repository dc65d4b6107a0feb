import { fileMimes, limits } from '@complaints/contracts';

import { newId } from '../../device/storage/cipher';
import { reencodePhoto } from '../../device/media/photos';
import type { PickedFile } from '../../device/media/pickers';
import type { DraftFile } from '../../domain/drafts';
import { kindOfFile, nameForKind, type FileRefusal } from '../../domain/fileKinds';

type Prepared = { file: DraftFile; bytes: Uint8Array };

function prepared(picked: PickedFile, kind: keyof typeof fileMimes, bytes: Uint8Array): Prepared {
  const fileName = nameForKind(picked.name, kind);
  const mime = fileMimes[kind];
  return { file: { id: newId(), fileName, mime, sizeBytes: bytes.length, uploaded: false }, bytes };
}

/** A picked file as it will be sent, or why it cannot be. Re-encoding drops a photo's location. */
export async function prepareFile(picked: PickedFile): Promise<Prepared | FileRefusal> {
  let kind;
  try {
    const size = await picked.measure();
    if (size > limits.fileBytes) return 'tooLarge';
    if (size === 0) return 'empty';
    const bytes = await picked.read();
    kind = kindOfFile(bytes);
    if (!kind) return 'wrongType';
    if (kind === 'pdf' || kind === 'docx') return prepared(picked, kind, bytes);

    const png = kind === 'png' ? await reencodePhoto(picked, 'png') : null;
    // A PNG can outgrow the limit when written again.
    if (png && png.length <= limits.fileBytes) return prepared(picked, 'png', png);
    return prepared(picked, 'jpg', await reencodePhoto(picked, 'jpeg'));
  } catch {
    return kind === 'heic' ? 'heic' : 'unreadable';
  }
}
