import { keyOf, type Draft, type DraftFile } from '../../domain/drafts';
import { asFailure, Failure, ignoreFailure } from '../../domain/failure';
import { serverHasFile, uploadAttachment } from '../../sync/files';
import { requireOnline, useConnection } from '../session/connection';
import { allDrafts, changeFiles, draftAt } from '../filing/drafts';
import { accountIfOpen, accountStore, openAccount } from '../session/openAccount';

// A link that always breaks mid-upload must not burn the user's data for ever.
const AUTOMATIC_TRIES = 3;

export const useUploads = accountStore({
  active: null as { fileId: string; progress: number; cancel: AbortController } | null,
  failures: {} as Record<string, Failure | undefined>,
  tries: {} as Record<string, number | undefined>,
});

// Any other file may have arrived on an earlier try, or before a restart.
const neverSent = new Set<string>();

let draining: Promise<void> | null = null;

function nextWaiting(): [Draft, DraftFile] | undefined {
  const { failures } = useUploads.getState();
  for (const draft of allDrafts()) {
    const file = draft.files.find(({ id, uploaded }) => !uploaded && !failures[id]);
    if (file) return [draft, file];
  }
}

async function upload(draft: Draft, file: DraftFile): Promise<void> {
  const account = openAccount();
  const cancel = new AbortController();
  const onProgress = (progress: number) => {
    if (account === accountIfOpen())
      useUploads.setState({ active: { fileId: file.id, progress, cancel } });
  };
  try {
    if (!useConnection.getState().online) throw new Failure('offline');
    onProgress(0);
    useUploads.setState(({ tries }) => ({
      tries: { ...tries, [file.id]: (tries[file.id] ?? 0) + 1 },
    }));
    const { caller } = account;
    if (neverSent.delete(file.id) || !(await serverHasFile(caller, file.id, cancel.signal))) {
      const bytes = await account.drafts.readFile(file.id).catch(() => null);
      if (!bytes) throw new Failure('fileLost');
      const sending = { requestId: draft.requestId, file, bytes };
      await uploadAttachment(caller, sending, { cancel: cancel.signal, onProgress });
    }
    await changeFiles(keyOf(draft), (files) =>
      files.map((each) => (each.id === file.id ? { ...each, uploaded: true } : each))
    ).catch(ignoreFailure);
  } catch (error) {
    if (account !== accountIfOpen()) return;
    useUploads.setState(({ failures }) => ({
      failures: { ...failures, [file.id]: asFailure(error) },
    }));
  } finally {
    useUploads.setState({ active: null });
  }
}

async function drain(): Promise<void> {
  await Promise.resolve();
  for (let next = nextWaiting(); next; next = nextWaiting()) await upload(...next);
  draining = null;
}

/** Sends every waiting file, one at a time. */
export function runUploads(): Promise<void> {
  return (draining ??= drain());
}

export function uploadNewFile(fileId: string): void {
  neverSent.add(fileId);
  void runUploads();
}

function retry(isChosen: (fileId: string, failure: Failure) => boolean): Promise<void> {
  const failed = Object.entries(useUploads.getState().failures);
  const staying = failed.filter(([id, failure]) => failure && !isChosen(id, failure));
  useUploads.setState({ failures: Object.fromEntries(staying) });
  return runUploads();
}

export async function retryUpload(fileId: string): Promise<void> {
  await requireOnline().catch(ignoreFailure);
  await retry((id) => id === fileId);
}

export function resumeUploads(): Promise<void> {
  const { tries } = useUploads.getState();
  return retry((id, failure) => failure.unanswered && (tries[id] ?? 0) < AUTOMATIC_TRIES);
}

/** Resolves once all of a draft's files are on the server, or fails as one of them did. */
async function finishUploads(key: string): Promise<void> {
  const unsent = () => draftAt(key)?.files.filter((file) => !file.uploaded) ?? [];
  if (unsent().length === 0) return;
  await retry((id) => unsent().some((file) => file.id === id));
  const [stuck] = unsent();
  if (stuck) throw useUploads.getState().failures[stuck.id] ?? new Failure('cancelled');
}

/** Sends something that names a draft's files, uploading again any that the server has dropped. */
export async function sendWithFiles<Answer>(key: string, send: () => Promise<Answer>) {
  await finishUploads(key);
  try {
    return await send();
  } catch (error) {
    if (!asFailure(error).details.fields?.attachmentIds) throw error;
    await changeFiles(key, (files) => files.map((file) => ({ ...file, uploaded: false })));
    await finishUploads(key);
    return send();
  }
}
