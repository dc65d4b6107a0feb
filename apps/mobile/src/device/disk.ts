import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Ours, then the folders in which the pickers and the manipulator leave their copies. */
const PLAIN_FOLDER = 'plain';
const CACHE_FOLDERS = [PLAIN_FOLDER, 'ImagePicker', 'DocumentPicker', 'ImageManipulator'];

const spared = new Set<string>();

/** expo-file-system throws on deleting what is not there. */
export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function listIfPresent(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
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

export function sweepCache(): void {
  for (const name of CACHE_FOLDERS) {
    for (const entry of listIfPresent(new Directory(Paths.cache, name))) {
      if (!spared.has(entry.name)) entry.delete();
    }
  }
  spared.clear();
}
