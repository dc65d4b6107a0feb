import { createStore } from 'zustand';

import { asFailure, type Failure } from '../domain/failure';
import { backoffMs } from '../domain/timing';
import { useConnection } from './session/connection';

const LONGEST_REST_MS = 120_000;

export type Attempt = Readonly<{
  /** Aborted when the job is no longer the first of its lane. A job may finish regardless. */
  signal: AbortSignal;
  /** With no count, it only says that the job got further. */
  onProgress(doneBytes?: number): void;
  /** Lets the next job of its lane start while this one finishes. */
  leaveLane(): void;
}>;

/** Something left to do. It stays on the list until running it has changed what the list is made from. */
export type Job = Readonly<{
  id: string;
  /** The jobs of one lane run one at a time, in their order. */
  lane: string;
  worksOffline?: boolean;
  run(attempt: Attempt): Promise<unknown>;
}>;

export type JobState = Readonly<{
  doneBytes: number;
  /** Why it is held up. It stands until the job gets further. */
  failure: Failure | null;
  /** Tries in a row that got no further. */
  failures: number;
}>;

export const FRESH_JOB: JobState = { doneBytes: 0, failure: null, failures: 0 };

export const createJobStates = () => createStore<Record<string, JobState | undefined>>(() => ({}));

type Source = { subscribe(onChange: () => void): () => void };

/** Runs jobs until they succeed: again at once while tries get further, and less often when not. */
export function createWorker(ended: AbortSignal, states = createJobStates()) {
  const running = new Map<string, { id: string; interrupt: AbortController }>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();
  let listJobs = (): Job[] => [];

  const stateOf = (id: string) => states.getState()[id] ?? FRESH_JOB;
  const update = (id: string, change: Partial<JobState>) =>
    states.setState({ [id]: { ...stateOf(id), ...change } });

  function endRest(id: string) {
    clearTimeout(resting.get(id));
    resting.delete(id);
  }

  function noteFailure(id: string, failure: Failure, gotFurther: boolean) {
    if (gotFurther && failure.code === 'offline') return;
    const failures = stateOf(id).failures + 1;
    update(id, { failure, failures });
    const askedMs = (failure.details.retryAfterSeconds ?? 0) * 1000;
    const wake = () => {
      endRest(id);
      schedule();
    };
    resting.set(id, setTimeout(wake, Math.max(askedMs, backoffMs(failures, LONGEST_REST_MS))));
  }

  async function attempt({ id, lane, run }: Job) {
    const interrupt = new AbortController();
    running.set(lane, { id, interrupt });
    let gotFurther = false;
    function onProgress(doneBytes?: number) {
      gotFurther ||= doneBytes === undefined || doneBytes > stateOf(id).doneBytes;
      update(id, { ...(gotFurther && FRESH_JOB), doneBytes: doneBytes ?? 0 });
    }
    function leaveLane() {
      running.delete(lane);
      running.set((lane = id), { id, interrupt });
      schedule();
    }
    try {
      await run({ signal: interrupt.signal, onProgress, leaveLane });
      if (states.getState()[id]) states.setState({ [id]: undefined });
    } catch (error) {
      const failure = asFailure(error);
      if (failure.code !== 'cancelled') noteFailure(id, failure, gotFurther);
    }
    running.delete(lane);
    schedule();
  }

  function schedule() {
    const { online } = useConnection.getState();
    const firsts = new Map<string, Job>();
    for (const job of ended.aborted ? [] : listJobs()) {
      const refused = stateOf(job.id).failure?.retryable === false;
      const lane = running.get(job.id)?.id === job.id ? job.id : job.lane;
      if ((online || job.worksOffline) && !refused && !firsts.has(lane))
        firsts.set(lane, { ...job, lane });
    }
    for (const [lane, { id, interrupt }] of running) {
      if (firsts.get(lane)?.id !== id) interrupt.abort();
    }
    const next = [...firsts.values()].find(
      ({ id, lane }) => !running.has(lane) && !resting.has(id)
    );
    if (!next) return;
    // Starting one job can change the list, so it is read again for the next.
    void attempt(next);
    schedule();
  }

  /** Ends every rest, for when the link is likely to be back. */
  function hurry() {
    [...resting.keys()].forEach(endRest);
    schedule();
  }

  return {
    hurry,

    /** `list` gives the jobs, and is read again whenever one of the `sources` changes. */
    start(list: () => Job[], sources: readonly Source[]) {
      listJobs = list;
      const stops = [useConnection.subscribe(hurry), ...sources.map((s) => s.subscribe(schedule))];
      ended.addEventListener('abort', () => [...stops, hurry].forEach((stop) => stop()));
      schedule();
    },

    /** The user's own Retry, which also takes the failures off the screen. */
    retry(ids: readonly string[]) {
      for (const id of ids) {
        endRest(id);
        if (stateOf(id).failure) update(id, { failure: null, failures: 0 });
      }
      schedule();
    },
  };
}

export type Worker = ReturnType<typeof createWorker>;
