import { keepAwake } from '../../device/ui/keepAwake';
import {
  queuedFirst,
  refused,
  unsentFiles,
  withUploadState,
  type Draft,
  type DraftFile,
} from '../../domain/drafts';
import { asFailure, Failure } from '../../domain/failure';
import { uploadFile } from '../../sync/upload';
import { draftsOf, editDraft } from '../filing/drafts';
import type { Account } from '../session/openAccount';
import type { Attempt, Job } from '../worker';

/** Long enough to bridge the gap to the next try or file. */
const AWAKE_AFTERWARDS_MS = 5000;

async function upload(account: Account, { requestId }: Draft, file: DraftFile, attempt: Attempt) {
  const { id, fileName } = file;
  const change = (edit: (draft: Draft) => Draft) => editDraft(account, id, edit);
  const letSleep = keepAwake();
  try {
    const [bytes] = await Promise.all([
      account.storage.drafts.readFile(id).catch(() => null),
      change((draft) => withUploadState(draft, [id], 'uploading')),
    ]);
    if (!bytes) throw new Failure('fileLost');
    const resumed = file.uploadState === 'uploading';
    await uploadFile(
      { ...account.caller, ended: attempt.signal },
      {
        requestId,
        id,
        fileName,
        bytes,
        resumed,
        onProgress: attempt.onProgress,
        onLastPart: attempt.leaveLane,
      }
    );
    void change((draft) => withUploadState(draft, [id], 'done'));
  } catch (error) {
    const { code, retryable } = asFailure(error);
    if (!retryable) void change((draft) => refused(draft, { code }));
    throw error;
  } finally {
    setTimeout(letSleep, AWAKE_AFTERWARDS_MS);
  }
}

/** One file at a time. A submitted request's files interrupt a draft's. */
export function uploadJobs(account: Account): Job[] {
  return queuedFirst(draftsOf(account))
    .filter((draft) => !(draft.queuedAt && draft.refusal))
    .flatMap((draft) =>
      unsentFiles(draft).map((file) => ({
        id: file.id,
        lane: 'upload',
        run: (attempt: Attempt) => upload(account, draft, file, attempt),
      }))
    );
}
