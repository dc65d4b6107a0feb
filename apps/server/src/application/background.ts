export type Background = ReturnType<typeof createBackground>;

/** Work that no HTTP call waits for, but that a shutdown must. */
export function createBackground(logFault: (error: unknown) => void) {
  const running = new Set<Promise<unknown>>();
  return {
    add(work: Promise<unknown>) {
      const tracked = work.catch(logFault).finally(() => running.delete(tracked));
      running.add(tracked);
    },
    async finish() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
