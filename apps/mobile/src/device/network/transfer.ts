// Both resolve on any HTTP status, and reject on a network failure or an abort.
// Neither has a timeout: the caller aborts when progress stops.
import type { Transfer } from '../types';

export type { Transfer };
export { uploadBytes } from './upload';

/** Streams into memory, so that no plain file is written. */
export async function downloadBytes({
  url,
  headers,
  signal,
  onProgress,
}: Transfer): Promise<{ status: number; bytes: Uint8Array }> {
  const response = await fetch(url, { headers, signal });
  const expected = Number(response.headers.get('content-length'));
  const reader = response.body?.getReader();

  const chunks: Uint8Array[] = [];
  let received = 0;
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    chunks.push(next.value);
    received += next.value.length;
    onProgress(expected > 0 ? Math.min(1, received / expected) : 0);
  }
  if (signal.aborted) throw new Error('The download was aborted.');

  const bytes = new Uint8Array(received);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return { status: response.status, bytes };
}
