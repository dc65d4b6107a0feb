/** How long a call may go with no sign of life. */
export const PATIENCE_MS = 15_000;

/** One second after the first failure, and twice as long after each further one. */
export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(longestMs, 1000 * 2 ** (failures - 1));
}

export function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
