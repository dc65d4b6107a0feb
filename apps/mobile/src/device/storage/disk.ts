import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const PLAIN_FOLDER = 'plain';
/** Where the libraries leave their copies. */
export const PICKER_FOLDERS = ['ImagePicker', 'DocumentPicker'];
const CACHE_FOLDERS = [PLAIN_FOLDER, ...PICKER_FOLDERS, 'ImageManipulator'];

const spared = new Set<string>();

/** expo-file-system throws on deleting what is not there. */
export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function listIfPresent(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
}

/** On a nearly full disk, Android writes what fits and reports no error. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error('Only part of the file was written.');
}

/** A folder for one plain file, so that equal names never collide. */
export function newPlainFolder(): Directory {
  const folder = new Directory(Paths.cache, PLAIN_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function spareFromNextSweep(file: File): void {
  spared.add(file.name);
}

/** iOS makes its own copy of each picked document, which the picker copies and leaves. */
export function sweepInbox(): void {
  if (Platform.OS !== 'ios') return;
  for (const entry of listIfPresent(new Directory(Paths.document, '..', 'tmp'))) {
    if (entry.name.endsWith('-Inbox')) listIfPresent(entry as Directory).forEach(removeIfPresent);
  }
}

export function listCache(folders: string[]): (File | Directory)[] {
  return folders.flatMap((name) => listIfPresent(new Directory(Paths.cache, name)));
}

export function sweepCache(): void {
  for (const entry of listCache(CACHE_FOLDERS)) if (!spared.has(entry.name)) entry.delete();
  spared.clear();
  sweepInbox();
}
