import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { ignoreFailure } from '../../domain/failure';
import {
  listCache,
  PICKER_FOLDERS,
  removeIfPresent,
  spareFromNextSweep,
  sweepInbox,
} from '../storage/disk';
import { pickableTypes } from './pickableTypes';
import type { PickedFile, PickResult, PickSource } from '../types';

export type { PickedFile, PickResult, PickSource };

type Asset = { uri: string; name?: string; fileName?: string | null };

// The size limit is judged on the file as picked, so the picker must not compress or convert.
const asTaken: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

const launchers: Record<PickSource, () => Promise<{ assets: Asset[] | null }>> = {
  camera: () => ImagePicker.launchCameraAsync(asTaken),
  // The system's photo picker needs no permission.
  gallery: () => ImagePicker.launchImageLibraryAsync({ ...asTaken, allowsMultipleSelection: true }),
  documents: () =>
    getDocumentAsync({ type: pickableTypes, multiple: true, copyToCacheDirectory: true }),
};

export async function pickFiles(source: PickSource): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { outcome: 'denied' };
  }
  const earlier = listCache(PICKER_FOLDERS).map(({ uri }) => uri);
  try {
    const { assets } = await launchers[source]();
    if (!assets) return { outcome: 'cancelled' };
    return { outcome: 'picked', files: assets.map(toPickedFile) };
  } catch (error) {
    // One unreadable file fails the whole choice, and leaves plain copies of those before it.
    for (const copy of listCache(PICKER_FOLDERS)) if (!earlier.includes(copy.uri)) copy.delete();
    // Below Android 10 the camera also asks for storage, and rejects when that is refused.
    const { code } = error as { code?: string };
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { outcome: 'denied' };
    throw error;
  } finally {
    await Promise.resolve().then(sweepInbox).catch(ignoreFailure);
  }
}

/**
 * The photo taken while Android had killed the app. It outlives the sweep at launch. The library's
 * pending result dies with the process, but the camera has written straight into its folder.
 */
export async function recoverPickedFiles(): Promise<PickedFile[]> {
  const [newest] = listCache(['ImagePicker'])
    .filter((entry): entry is File => entry instanceof File && entry.size > 0)
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  if (!newest) return [];
  spareFromNextSweep(newest);
  return [toPickedFile(newest)];
}

export function openSystemSettings(): void {
  void Linking.openSettings();
}

function toPickedFile({ uri, name, fileName }: Asset): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? fileName ?? file.name,
    // The size that a picker reports may be missing or wrong.
    async measure() {
      if (!file.exists) throw new Error('The picked file cannot be read.');
      return file.size;
    },
    read: () => file.bytes(),
    discard() {
      if (file.uri.startsWith(Paths.cache.uri)) removeIfPresent(file);
    },
  };
}
