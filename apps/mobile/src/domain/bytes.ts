import type { ByteRange } from '@complaints/contracts';

/** What `held`, which is sorted and merged, lacks of a file. */
export function missingRanges(held: readonly ByteRange[], sizeBytes: number): ByteRange[] {
  const starts = [0, ...held.map(([, end]) => end)];
  return starts
    .map((start, index): ByteRange => [start, held[index]?.[0] ?? sizeBytes])
    .filter(([start, end]) => start < end);
}

export const countBytes = (ranges: readonly ByteRange[]) =>
  ranges.reduce((sum, [start, end]) => sum + end - start, 0);

export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}
