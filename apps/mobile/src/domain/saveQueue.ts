import { Failure, ignoreFailure } from './failure';

type Save = () => Promise<unknown>;
type Waiting = { save: Save; done: Promise<unknown> };

/** Runs saves one at a time. Of those still waiting under one key, only the latest runs. */
export function createSaveQueue() {
  const waiting = new Map<string, Waiting>();
  let last: Promise<unknown> = Promise.resolve();
  let closed = false;

  function add(key: string, save: Save): Promise<unknown> {
    if (closed) return Promise.reject(new Failure('cancelled'));
    const earlier = waiting.get(key);
    if (earlier) {
      earlier.save = save;
      return earlier.done;
    }
    const entry: Waiting = {
      save,
      done: last.then(() => {
        waiting.delete(key);
        return entry.save();
      }),
    };
    waiting.set(key, entry);
    last = entry.done.catch(ignoreFailure);
    return entry.done;
  }

  /** Refuses any further save, and waits for those already asked for. */
  function close(): Promise<unknown> {
    closed = true;
    return last;
  }

  return { add, close, settled: () => last };
}

export type SaveQueue = ReturnType<typeof createSaveQueue>;
