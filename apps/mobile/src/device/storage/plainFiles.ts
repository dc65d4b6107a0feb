import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { newPlainFolder, removeIfPresent, sweepCache, writeWhole } from './disk';
import type { PlainFile } from '../types';

export type { PlainFile };

/** A name may take 255 bytes, and a character up to four. */
const NAME_CHARACTERS = 60;

/** Keeps the end of the name, where the extension is, and nothing that a path or URL acts on. */
function diskName(fileName: string): string {
  const harmless = fileName.replace(/[\u0000-\u001f/\\:*?"<>|%#[\]{}^`]/g, '_');
  const short = [...harmless].slice(-NAME_CHARACTERS).join('');
  return short.trim().replace(/^\.+/, '_') || '_';
}

export async function exposeFile(
  bytes: Uint8Array,
  fileName: string,
  _mime: string
): Promise<PlainFile> {
  const folder = newPlainFolder();
  const release = () => removeIfPresent(folder);
  try {
    const file = new File(folder, diskName(fileName));
    file.create();
    writeWhole(file, bytes);
    return { uri: file.uri, release };
  } catch (error) {
    release();
    throw error;
  }
}

export async function handToOtherApp(
  bytes: Uint8Array,
  fileName: string,
  mime: string
): Promise<void> {
  // Left for the next sweep: on Android the other app may read it after the sheet has closed.
  const { uri } = await exposeFile(bytes, fileName, mime);
  await shareAsync(uri, { mimeType: mime });
}

export async function sweepPlainFiles(): Promise<void> {
  sweepCache();
}
