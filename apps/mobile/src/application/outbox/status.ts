import { useShallow } from 'zustand/react/shallow';

import { queued, unsentFiles, type Draft } from '../../domain/drafts';
import { Failure } from '../../domain/failure';
import { useOutbox } from '../filing/drafts';
import { useConnection } from '../session/connection';
import { accountStoreHook, openAccount } from '../session/openAccount';
import { FRESH_JOB } from '../worker';

const OFFLINE = new Failure('offline');

const useJobs = accountStoreHook('jobs');

/** How far a job has got, and what holds it up. A file's transfer has the file's id. */
export function useJob(id: string) {
  const online = useConnection((connection) => connection.online);
  const { doneBytes, failure } = useJobs((jobs) => jobs[id] ?? FRESH_JOB);
  return { doneBytes, failure: online || failure?.retryable === false ? failure : OFFLINE };
}

export type SendingStatus = Readonly<{
  /** What it is waiting on, or null while it is moving. */
  failure: Failure | null;
  /** The share of its files' bytes that the server has, or null if it has no files. */
  progress: number | null;
}>;

/** Where a draft in the outbox stands. */
export function useSendingStatus(draft: Draft): SendingStatus {
  const own = useJob(draft.id).failure;
  const uploading = useOutbox(
    useShallow(({ drafts }) => queued(Object.values(drafts)).flatMap(unsentFiles))
  );
  return useJobs(
    useShallow((jobs) => {
      // Files go one at a time, so whatever holds one up holds up all.
      const failures = uploading.map(({ id }) => jobs[id]?.failure);
      const heldUp = unsentFiles(draft).length > 0 && failures.find((each) => each?.retryable);
      let [done, total] = [0, 0];
      for (const { id, sizeBytes, uploadState } of draft.files) {
        done += uploadState === 'done' ? sizeBytes : (jobs[id]?.doneBytes ?? 0);
        total += sizeBytes;
      }
      // A file that is still being prepared has no size yet, and counts as an average one.
      const known = draft.files.length / (draft.files.length + draft.pendingFiles.length);
      return { failure: own ?? (heldUp || null), progress: total ? (done / total) * known : null };
    })
  );
}

/** The requests that were filed, and that the citizen has not yet seen to be. */
export const useJustFiled = () => useOutbox(({ justFiled }) => justFiled);

export function dismissJustFiled(requestId: string): void {
  openAccount().stores.outbox.setState(({ justFiled }) => ({
    justFiled: justFiled.filter((id) => id !== requestId),
  }));
}

/** Whether a submitted request or a message has yet to reach the server. */
export const useHasUnsent = () =>
  useOutbox(({ drafts }) => queued(Object.values(drafts)).some(({ refusal }) => !refusal));
