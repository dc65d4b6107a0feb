import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { newPlainFolder, removeIfPresent, sweepCache, writeWhole } from './disk';
import type { PlainFile } from '../types';

export type { PlainFile };

const GRANT_READ_PERMISSION = 1;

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

/** Gives another app a plain copy, which is removed as soon as the citizen is back in this one. */
async function lend(file: PlainFile, handOver: (uri: string) => Promise<unknown>): Promise<void> {
  // iOS resolves once the other app has its own copy.
  if (Platform.OS === 'ios') return void (await handOver(file.uri).finally(file.release));

  // Android may resolve before the other app has read a byte.
  const returning = AppState.addEventListener('change', (state) => state === 'active' && remove());
  const remove = () => {
    returning.remove();
    file.release();
  };
  await handOver(file.uri).catch((error) => {
    remove();
    throw error;
  });
}

/** Android's share sheet lists the apps that send a file, so it serves only where none views it. */
async function view(uri: string, mimeType: string): Promise<void> {
  if (Platform.OS === 'ios') return shareAsync(uri, { mimeType });
  try {
    const intent = { data: new File(uri).contentUri, type: mimeType, flags: GRANT_READ_PERMISSION };
    await startActivityAsync('android.intent.action.VIEW', intent);
  } catch (error) {
    if (!/ActivityNotFound|No Activity found/.test(String(error))) throw error;
    await shareAsync(uri, { mimeType });
  }
}

export async function openInViewer(
  bytes: Uint8Array,
  fileName: string,
  mime: string
): Promise<void> {
  await lend(await exposeFile(bytes, fileName, mime), (uri) => view(uri, mime));
}

export async function shareFile(bytes: Uint8Array, fileName: string, mime: string): Promise<void> {
  await lend(await exposeFile(bytes, fileName, mime), (uri) => shareAsync(uri, { mimeType: mime }));
}

export async function sweepPlainFiles(): Promise<void> {
  sweepCache();
}
