import { queued, type Draft } from '../../domain/drafts';
import { Failure, ignoreFailure } from '../../domain/failure';
import { saveDraftChange, draftsOf, editDraft, findDraft } from '../filing/drafts';
import { requireOnline, useConnection } from '../session/connection';
import { openAccount, type Account } from '../session/openAccount';

/** Later than all that is waiting, even if the phone's clock was set back. */
function nextPlace(account: Account): string {
  const last = queued(draftsOf(account)).at(-1)?.queuedAt;
  return new Date(Math.max(Date.now(), last ? Date.parse(last) + 1 : 0)).toISOString();
}

/** Puts a draft in the outbox exactly as it is at the tap, so nothing is awaited first. */
export async function enqueue(account: Account, draft: Draft): Promise<void> {
  if (draft.queuedAt) return;
  if (!useConnection.getState().online) {
    requireOnline().catch(ignoreFailure);
    throw new Failure('offline');
  }
  const saving = saveDraftChange(account, draft.id, () => ({
    ...draft,
    queuedAt: nextPlace(account),
    refusal: null,
    pendingFiles: draft.pendingFiles.filter(({ refusal }) => !refusal),
  }));
  account.worker.retry([draft, ...draft.files].map(({ id }) => id));
  // It would not outlive a restart, and the user may need to remove a file to make room.
  await saving.catch((error) => {
    void editDraft(account, draft.id, (latest) =>
      latest.dispatched ? latest : { ...latest, queuedAt: null }
    );
    throw error;
  });
}

/** Takes a draft out of the outbox, unless its body has left the phone. */
export async function dequeue(account: Account, draft: Draft): Promise<void> {
  if (!draft.queuedAt || draft.dispatched) return;
  try {
    await saveDraftChange(account, draft.id, () => ({ ...draft, queuedAt: null, refusal: null }));
  } catch {
    // The next launch would send what is on disk. Removing that also makes room to save again.
    await account.storage.drafts.remove(draft).catch(ignoreFailure);
    await editDraft(account, draft.id, (latest) => latest);
  }
}

/** Tries these jobs again now, after a fresh look at the link. */
export function retryJobs(ids: readonly string[]): void {
  requireOnline().catch(ignoreFailure);
  openAccount().worker.retry(ids);
}

/** Also retries the files queued before it, since it waits for them. */
export function retrySending(draftId: string): void {
  const account = openAccount();
  const files = queued(draftsOf(account)).flatMap((draft) => draft.files);
  if (findDraft(account, draftId)) retryJobs([draftId, ...files.map(({ id }) => id)]);
}
