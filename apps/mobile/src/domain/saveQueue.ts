import { ignoreFailure } from './failure';

type Save = () => Promise<unknown>;
type Waiting = { save: Save; done: Promise<unknown> };

/** Runs saves one at a time. Of those still waiting under one key, only the latest runs. */
export function createSaveQueue() {
  const waiting = new Map<string, Waiting>();
  let last: Promise<unknown> = Promise.resolve();

  function add(key: string, save: Save): Promise<unknown> {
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

  return { add, settled: () => last };
}
