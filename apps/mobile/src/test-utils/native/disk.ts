import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { state } from '../state';

export const CACHE = 'file:///app/cache';
export const DOCUMENTS = 'file:///app/documents';

export const hasFolder = (uri) => uri === CACHE || uri === DOCUMENTS || state().folders.has(uri);

export function makeFolders(uri) {
  if (hasFolder(uri) || !uri.startsWith('file:///app/')) return;
  state().folders.add(uri);
  makeFolders(posix.dirname(uri));
}

/** The copy that a picker or the manipulator leaves. With no bytes, it is already purged. */
export function leaveInCache(folder, name, bytes) {
  const uri = new URL(`${CACHE}/${folder}/${randomUUID()}${posix.extname(name)}`).href;
  makeFolders(posix.dirname(uri));
  if (bytes) state().files.set(uri, new Uint8Array(bytes));
  state().modified.set(uri, Date.now() + state().modified.size);
  return uri;
}
