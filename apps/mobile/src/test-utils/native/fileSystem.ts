import { posix } from 'node:path';

import { failIfDue, nativeCall, state } from '../state';
import { CACHE, DOCUMENTS, hasFolder, makeFolders } from './disk';

class Entry {
  constructor(...parts) {
    // As in the library, ".." climbs out of a folder.
    const paths = parts.map((part) => (part.uri ?? part).replace('file://', ''));
    this.uri = `file://${posix.join(...paths)}`;
  }

  get name() {
    return posix.basename(this.uri);
  }

  prepare({ intermediates = false, overwrite = false } = {}) {
    const parent = posix.dirname(this.uri);
    if (Buffer.byteLength(this.name) > 255) throw new Error('The name is too long.');
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
    if (intermediates) makeFolders(parent);
    if (!hasFolder(parent)) throw new Error(`${parent} does not exist.`);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const store of [state().files, state().folders]) {
      for (const uri of store.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) store.delete(uri);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return hasFolder(this.uri);
  }

  create(options) {
    if (options?.idempotent && this.exists) return;
    this.prepare(options);
    makeFolders(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    const inside = (store) => [...store.keys()].filter((uri) => posix.dirname(uri) === this.uri);
    return [
      ...inside(state().folders).map((uri) => new Directory(uri)),
      ...inside(state().files).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Entry {
  get exists() {
    return state().files.has(this.uri);
  }

  get size() {
    return state().files.get(this.uri)?.length ?? 0;
  }

  get lastModified() {
    return state().modified.get(this.uri) ?? null;
  }

  get contentUri() {
    return process.env.EXPO_OS === 'android' ? this.uri.replace('file:', 'content:') : undefined;
  }

  create(options) {
    this.prepare(options);
    state().files.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    failIfDue('fileWrites');
    this.prepare({ overwrite: true });
    state().files.set(this.uri, new Uint8Array(bytes).slice(0, state().roomPerFile));
  }

  bytes = nativeCall(() => {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return state().files.get(this.uri).slice();
  });

  move = nativeCall((target, options) => {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    target.prepare(options);
    state().files.set(target.uri, state().files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  });
}

export const Paths = { cache: new Directory(CACHE), document: new Directory(DOCUMENTS) };
