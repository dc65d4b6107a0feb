import { create } from 'zustand';

import { asFailure, Failure } from '../../domain/failure';
import { backoffMs } from '../../domain/timing';
import { apiFor } from '../../sync/api';

const LONGEST_PROBE_GAP_MS = 8000;

/** Online means that our own server answers, or is not yet known not to. */
export const useConnection = create(() => ({ online: true }));

let probing: Promise<void> | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let failedProbes = 0;
let answers = 0;

export function setOnline(online: boolean): void {
  clearTimeout(nextProbe);
  if (online) [failedProbes, answers] = [0, answers + 1];
  else nextProbe = setTimeout(probe, backoffMs(++failedProbes, LONGEST_PROBE_GAP_MS));
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

/** Every call reports here. One cut connection is not yet a lost link, so a probe decides. */
export function noteReach(reached: boolean): void {
  if (reached) setOnline(true);
  else if (useConnection.getState().online)
    probing ??= probe().finally(() => (probing = undefined));
}

export const publicApi = apiFor({ onReach: noteReach });

const probeApi = apiFor({ onReach: (reached) => reached && setOnline(true) });

export async function probe(): Promise<void> {
  const answersBefore = answers;
  const failure = await probeApi.health().then(() => null, asFailure);
  if (failure?.unanswered && answers === answersBefore) setOnline(false);
}

/** Blocks a write while offline, after one fresh look in case the link is back. */
export async function requireOnline(): Promise<void> {
  if (!useConnection.getState().online) await probe();
  if (!useConnection.getState().online) throw new Failure('offline');
}
