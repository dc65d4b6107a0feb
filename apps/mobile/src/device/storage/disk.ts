import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Ours, then the folders in which the pickers, the manipulator and iOS uploads leave their copies. */
const PLAIN_FOLDER = 'plain';
const CACHE_FOLDERS = [
  PLAIN_FOLDER,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'uploads',
];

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

export function sweepCache(): void {
  for (const name of CACHE_FOLDERS) {
    for (const entry of listIfPresent(new Directory(Paths.cache, name))) {
      if (!spared.has(entry.name)) entry.delete();
    }
  }
  spared.clear();
  sweepInbox();
}
