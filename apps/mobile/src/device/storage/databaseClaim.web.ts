import { sleep } from '../../domain/timing';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 2000;
const WORKER_PATIENCE_MS = 10_000;

let held = false;

/** The last page's worker keeps the files open for a moment after that page's lock has gone. */
async function whenFilesAreFree(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const giveUp = AbortSignal.timeout(WORKER_PATIENCE_MS);
  const waits: Promise<void>[] = [];
  async function whenFree(file: FileSystemFileHandle) {
    const isFree = () =>
      file.createWritable().then(
        (probe) => probe.abort().then(() => true),
        () => false
      );
    while (!(await isFree()) && !giveUp.aborted) await sleep(50);
  }
  for await (const entry of folder.values()) if (entry.kind === 'file') waits.push(whenFree(entry));
  await Promise.all(waits);
}

/** expo-sqlite's files open in one tab only, so a tab holds a lock for as long as it lives. */
export function claimDatabase(): Promise<boolean> {
  return new Promise((resolve) => {
    if (held) return resolve(true);
    navigator.locks
      .request('stored-copy', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        held = true;
        resolve(whenFilesAreFree().then(() => true));
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}
