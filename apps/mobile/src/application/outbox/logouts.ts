import { createStore } from 'zustand';

import { pendingLogouts } from '../../db/storedSession';
import { asFailure, ignoreFailure } from '../../domain/failure';
import { apiFor } from '../../sync/api';
import { noteReach } from '../session/connection';
import { createWorker } from '../worker';

const pending = createStore(() => ({ tokens: [] as readonly string[] }));

// A logout outlives its account, so this worker runs for as long as the app does.
const worker = createWorker(new AbortController().signal);

function store(tokens: readonly string[]): Promise<unknown> {
  pending.setState({ tokens });
  return pendingLogouts.write(tokens.length > 0 ? tokens : null).catch(ignoreFailure);
}

async function endOnServer(token: string): Promise<void> {
  await apiFor({ token, onReach: noteReach })
    .logOut()
    .catch((error) => asFailure(error).retryable && Promise.reject(error));
  await store(pending.getState().tokens.filter((each) => each !== token));
}

/** Ends a session on the server, as soon as there is a link. */
export const queueLogout = (token: string) => store([...pending.getState().tokens, token]);

export async function resumeLogouts(): Promise<void> {
  const stored = await pendingLogouts.read().catch(() => null);
  pending.setState(({ tokens }) => ({ tokens: [...new Set([...(stored ?? []), ...tokens])] }));
  const toJob = (token: string) => ({ id: token, lane: 'logout', run: () => endOnServer(token) });
  worker.start(() => pending.getState().tokens.map(toJob), [pending]);
}
