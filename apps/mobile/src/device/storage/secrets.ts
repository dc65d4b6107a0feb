import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

type Guard = SecureStore.SecureStoreOptions;

const onThisDevice = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives a reinstall and cannot be listed. Files do not outlive one, so each
// secret has an empty file which says that this install wrote it.
const installMarker = (name: string) => new File(Paths.document, 'secret-markers', name);

/** Null only when there is no such secret. A read that fails rejects. */
export async function readSecret(name: string, guard?: Guard): Promise<string | null> {
  if (installMarker(name).exists) {
    return SecureStore.getItemAsync(name, { ...onThisDevice, ...guard });
  }
  await SecureStore.deleteItemAsync(name, guard);
  return null;
}

export async function writeSecret(name: string, value: string, guard?: Guard): Promise<void> {
  await SecureStore.setItemAsync(name, value, { ...onThisDevice, ...guard });
  const marker = installMarker(name);
  if (!marker.exists) marker.create({ intermediates: true });
}

export async function deleteSecret(name: string, guard?: Guard): Promise<void> {
  const marker = installMarker(name);
  if (marker.exists) marker.delete();
  await SecureStore.deleteItemAsync(name, guard);
}
