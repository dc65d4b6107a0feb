import { create } from 'zustand';

import { Failure, ignoreFailure } from '../../domain/failure';
import { apiFor } from '../../sync/api';

const PROBE_EVERY_MS = 3000;

export const useConnection = create(() => ({ online: true }));

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Every call and the phone itself report here; the latest word wins. */
export function noteReach(online: boolean): void {
  clearTimeout(nextProbe);
  if (!online) nextProbe = setTimeout(probe, PROBE_EVERY_MS);
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export const publicApi = apiFor({ onReach: noteReach });

export async function probe(): Promise<void> {
  await publicApi.health().catch((failure: Failure) => failure.unanswered && noteReach(false));
}

/** Blocks a write while offline, after one fresh look in case the link is back. */
export async function requireOnline(): Promise<void> {
  if (!useConnection.getState().online) await probe().catch(ignoreFailure);
  if (!useConnection.getState().online) throw new Failure('offline');
}
