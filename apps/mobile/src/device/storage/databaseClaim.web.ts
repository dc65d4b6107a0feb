/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 2000;

let held = false;

/** expo-sqlite's files open in one tab only, so a tab holds a lock for as long as it lives. */
export function claimDatabase(): Promise<boolean> {
  return new Promise((resolve) => {
    if (held) return resolve(true);
    navigator.locks
      .request('stored-copy', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        held = true;
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}
