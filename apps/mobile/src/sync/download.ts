import type { ByteRange } from '@complaints/contracts';

import { serverAddress } from '../device/network/serverAddress';
import { joinBytes } from '../domain/bytes';
import { exchange, type Caller } from './exchange';

type Download = Readonly<{
  path: string;
  mime: string;
  /** One range of a file whose whole length is known. */
  part?: { range: ByteRange; sizeBytes: number };
}>;

/**
 * Gives the bytes, and where in the file they start: a proxy may ignore the range, and send it all.
 * Anything but that file, such as a captive portal's page, is a failure.
 */
export function download(caller: Caller, { path, mime, part }: Download) {
  return exchange<{ start: number; bytes: Uint8Array }>(caller, async (attempt) => {
    const { headers, signal, onLife } = attempt;
    const [start, end] = part?.range ?? [0, 0];
    const range = part && { Range: `bytes=${start}-${end - 1}` };
    const response = await fetch(serverAddress() + path, {
      headers: { ...headers, ...range },
      signal,
    });
    const { ok, status } = response;
    if (!ok) return { status, answer: await response.json() };
    if (!response.headers.get('content-type')?.startsWith(mime)) throw new Error('Wrong type.');

    const chunks: Uint8Array[] = [];
    const reader = response.body!.getReader();
    for (let next = await reader.read(); next.value; next = await reader.read()) {
      chunks.push(next.value);
      onLife();
    }
    const bytes = joinBytes(chunks);
    const partial = status === 206;
    // On Android, Expo's fetch can end a body that was cut as if it were whole.
    const stated = Number(response.headers.get('content-length') ?? bytes.length);
    const wanted = partial ? end - start : (part?.sizeBytes ?? stated);
    if (bytes.length !== wanted) throw new Error('Wrong length.');
    return { status, answer: { start: partial ? start : 0, bytes } };
  });
}
