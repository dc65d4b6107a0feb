import { CompiledQuery, type Kysely } from 'kysely';

type Waiting<Tables> = {
  work: (transaction: Kysely<Tables>) => Promise<unknown>;
  resolve: (value: never) => void;
  reject: (reason: unknown) => void;
};

/** A group takes no more writes after this, so that reads are answered during a backlog. */
const LONGEST_GROUP_MS = 10;

const SAVE = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to savepoint one_write');
const KEEP = CompiledQuery.raw('release savepoint one_write');

/** Gives what tells the caller the outcome, which must wait for the commit. */
async function runAlone<Tables>(transaction: Kysely<Tables>, waiting: Waiting<Tables>) {
  let settle: () => void;
  await transaction.executeQuery(SAVE);
  try {
    const value = await waiting.work(transaction);
    settle = () => waiting.resolve(value as never);
  } catch (error) {
    // A full disk ends the whole transaction, and then this is the error that says why.
    await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
    settle = () => waiting.reject(error);
  }
  await transaction.executeQuery(KEEP);
  return settle;
}

/**
 * Runs the writes that arrive in one turn of the event loop under one disk sync. Each is still
 * all or nothing by itself, and none is answered before that sync.
 */
export function groupCommits<Tables>(db: Kysely<Tables>) {
  const queue: Waiting<Tables>[] = [];
  let isScheduled = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Writes wait while `work` runs, and reads do not. */
  function betweenCommits<Value>(work: () => Promise<Value>): Promise<Value> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  function commitSoon() {
    if (isScheduled || queue.length === 0) return;
    isScheduled = true;
    setImmediate(betweenCommits, commitQueue);
  }

  async function commitQueue() {
    const group = queue.splice(0, 1);
    const closesAt = performance.now() + LONGEST_GROUP_MS;
    const outcomes: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        for (const waiting of group) {
          outcomes.push(await runAlone(transaction, waiting));
          if (queue.length > 0 && performance.now() < closesAt) group.push(queue.shift()!);
        }
      });
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    isScheduled = false;
    commitSoon();
  }

  const commit = <Value>(work: (transaction: Kysely<Tables>) => Promise<Value>) =>
    new Promise<Value>((resolve, reject) => {
      queue.push({ work, resolve, reject });
      commitSoon();
    });

  return { commit, betweenCommits };
}
