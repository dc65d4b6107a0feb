import { open } from 'node:fs/promises';

/** Syncs a file's bytes, or a folder's names: a new file needs both to outlive a power cut. */
export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
