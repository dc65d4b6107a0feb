import { readdir } from 'node:fs/promises';

/** A folder that does not exist holds nothing. */
export function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));
}
