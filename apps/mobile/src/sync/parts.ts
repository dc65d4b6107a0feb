import type { ByteRange } from '@complaints/contracts';

import { asFailure, type Failure } from '../domain/failure';
import { PATIENCE_MS } from '../domain/timing';

// A cut loses the parts on their way, so they are small where the link is slow or was just cut.
const PART_BYTES = 64 * 1024;
const SMALL_PART_BYTES = 16 * 1024;
const CAUTIOUS_FOR_BYTES = 1024 * 1024;

/** One part travels while the other waits for its round trip. */
const PARTS_AT_ONCE = 2;

export const countBytes = (ranges: readonly ByteRange[]) =>
  ranges.reduce((sum, [start, end]) => sum + end - start, 0);

/** What `held`, which is sorted, lacks of a file. */
export function missingRanges(held: readonly ByteRange[], sizeBytes: number): ByteRange[] {
  return [0, ...held.map(([, end]) => end)]
    .map((start, index): ByteRange => [start, held[index]?.[0] ?? sizeBytes])
    .filter(([start, end]) => start < end);
}

type Options = Readonly<{
  /** An earlier try has moved some of the file. */
  resumed: boolean;
  /** Told as the last part sets off on a sound link, which would soon stand idle. */
  onLastPart?(): void;
}>;

/**
 * Moves some ranges of a file, up or down, until `move` says that the file is whole or nothing is
 * left. It resolves with whether the file is whole.
 */
export async function moveInParts(
  ranges: readonly ByteRange[],
  { resumed, onLastPart }: Options,
  move: (part: ByteRange) => Promise<boolean>
): Promise<boolean> {
  const left = [...ranges];
  let cautiousFor = resumed ? CAUTIOUS_FOR_BYTES : 0;
  let [moved, slow, whole] = [false, false, false];
  let failure: Failure | undefined;

  async function work(_: unknown, worker: number) {
    // One starts small, which keeps the two out of step.
    for (let small = worker === 0; left.length > 0 && !whole && !failure; small = false) {
      const [start, end] = left.shift()!;
      const length = Math.min(
        end - start,
        small || slow || cautiousFor > 0 ? SMALL_PART_BYTES : PART_BYTES
      );
      if (start + length < end) left.unshift([start + length, end]);
      cautiousFor -= length;
      if (left.length === 0 && moved && !slow && !resumed) onLastPart?.();
      const startedAt = performance.now();
      try {
        if (await move([start, start + length])) whole = true;
        moved = true;
      } catch (error) {
        // The other part is left to finish, or its bytes would be wasted too.
        failure ??= asFailure(error);
      }
      const tookMs = performance.now() - startedAt;
      slow = tookMs * (PART_BYTES / length) > PATIENCE_MS * (2 / 3);
    }
  }

  await Promise.all(Array.from({ length: PARTS_AT_ONCE }, work));
  if (failure && !whole) throw failure;
  return whole;
}
