import { serverAddress } from '../device/network/serverAddress';
import { exchange, type Caller } from './exchange';

type Download = Readonly<{
  path: string;
  mime: string;
  /** The whole file's length, where it is known. */
  sizeBytes?: number;
  /** How many of its bytes the phone has already. */
  offset?: number;
  /** Given the bytes from `offset` on, as they come, so that a cut loses none of them. */
  onBytes(bytes: Uint8Array): void;
}>;

/** Resolves once the last byte has come. Anything but that file, such as a portal's page, fails. */
export function download(caller: Caller, wanted: Download): Promise<void> {
  const { path, mime, sizeBytes, offset = 0, onBytes } = wanted;
  return exchange(caller, async ({ headers, signal, onLife }) => {
    const range = offset > 0 && { Range: `bytes=${offset}-` };
    const response = await fetch(serverAddress() + path, {
      headers: { ...headers, ...range },
      signal,
    });
    if (!response.ok) return { status: response.status, answer: await response.json() };

    const header = (name: string) => response.headers.get(name) ?? '';
    // A proxy may ignore the range, and send the file from its start.
    let position = Number(/^bytes (\d+)-/.exec(header('content-range'))?.[1] ?? 0);
    const end = header('content-length') ? position + Number(header('content-length')) : sizeBytes;
    const isTheFile =
      header('content-type').startsWith(mime) && position <= offset && end === (sizeBytes ?? end);
    if (!isTheFile || !response.body) throw new Error('Something else answered.');

    const reader = response.body.getReader();
    for (
      let next = await reader.read();
      next.value && !signal.aborted;
      next = await reader.read()
    ) {
      onLife();
      const known = Math.max(0, offset - position);
      position += next.value.length;
      if (position > (end ?? position)) break;
      onBytes(next.value.subarray(known));
    }
    if (position !== (end ?? position)) throw new Error('The file has another length.');
    return { status: response.status, answer: undefined };
  });
}
