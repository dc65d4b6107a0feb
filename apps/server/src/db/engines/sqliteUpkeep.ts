import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

/** About 50 MB of log, at the dozen pages that a reply changes. */
const WRITES_BETWEEN_COPIES = 1000;

type BetweenCommits = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** The slow work on a SQLite file, done by a worker that starts when it is first needed. */
export function sqliteUpkeep(path: string, betweenCommits: BetweenCommits) {
  const inTurn = pLimit(1);
  let worker: Worker | undefined;
  let copying: Promise<unknown> | undefined;
  let writes = 0;

  /** False when a reader, such as a backup, was in the way. */
  const run = (task: 'copyLog' | 'emptyLog' | 'rewrite') =>
    inTurn(async (): Promise<boolean> => {
      const file = new URL('sqliteWorker.mjs', import.meta.url);
      worker ??= new Worker(file, { workerData: path, execArgv: [] }).on(
        'error',
        () => (worker = undefined)
      );
      worker.postMessage(task);
      const [{ done, fault }] = await once(worker, 'message');
      if (fault) throw Object.assign(new Error(), fault);
      return done;
    });

  /** The log starts afresh only once all of it is copied, so writes wait for the last, short pass. */
  async function copyLog() {
    await run('copyLog');
    await run('copyLog');
    await betweenCommits(() => run('copyLog'));
  }

  return {
    countWrite() {
      if (++writes < WRITES_BETWEEN_COPIES || copying) return;
      writes = 0;
      // A copy that fails loses nothing, and the write that then finds the disk full reports it.
      copying = copyLog()
        .catch(() => {})
        .finally(() => (copying = undefined));
    },
    emptyLog: () => betweenCommits(() => run('emptyLog')),
    rewrite: () => betweenCommits(() => run('rewrite')),
    async close() {
      await copying;
      await worker?.terminate();
    },
  };
}
