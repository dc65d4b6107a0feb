import { bytesOf } from '../storage/blobs.web';
import { pickableTypes } from './pickableTypes';
import type { PickedFile, PickResult, PickSource } from '../types';

// expo-image-picker's web version rejects the whole choice when one file is not an image.
export function pickFiles(source: PickSource): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'documents' ? pickableTypes.join() : 'image/*';
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = Array.from(input.files ?? [], toPickedFile);
      input.remove();
      resolve(files.length > 0 ? { outcome: 'picked', files } : { outcome: 'cancelled' });
    };
    document.body.append(input);
    // Nothing is awaited before this: a browser opens a chooser only within the user's gesture.
    input.click();
  });
}

export const recoverPickedFiles = async (): Promise<PickedFile[]> => [];

/** A browser's chooser is never denied, and a page cannot open the settings. */
export function openSystemSettings(): void {}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    measure: async () => file.size,
    read: () => bytesOf(file),
    discard() {},
  };
}
