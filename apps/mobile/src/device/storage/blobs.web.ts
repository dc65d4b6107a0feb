// The browser's plain files.
import type { PlainFile } from '../types';

const openUrls = new Set<string>();

export function toBlob(bytes: Uint8Array, type: string): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function exposeBlob(blob: Blob): PlainFile {
  const uri = URL.createObjectURL(blob);
  openUrls.add(uri);
  return { uri, release: () => revoke(uri) };
}

export function sweepBlobs(): void {
  openUrls.forEach(revoke);
}

function revoke(uri: string): void {
  URL.revokeObjectURL(uri);
  openUrls.delete(uri);
}
