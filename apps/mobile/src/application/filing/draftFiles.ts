import { pickFiles, type PickedFile, type PickSource } from '../../device/media/pickers';
import { newId } from '../../device/storage/cipher';
import {
  refused,
  withFileRefused,
  type Draft,
  type DraftFile,
  type PendingFile,
} from '../../domain/drafts';
import { ignoreFailure } from '../../domain/failure';
import { openAccount, type Account } from '../session/openAccount';
import { draftAt, draftsOf, dropDraft, editDraft, findDraft } from './drafts';
import { readPick } from './prepareFile';

export { openSystemSettings, type PickSource } from '../../device/media/pickers';

async function copyIntoStorage(account: Account, { id, source }: PendingFile, picked: PickedFile) {
  if (!findDraft(account, id)) return;
  const bytes = await readPick(picked, source);
  const refusal =
    typeof bytes === 'string'
      ? bytes
      : await account.storage.drafts.writeFile(id, bytes).then(
          () => null,
          () => 'notSaved' as const
        );
  const copied = (file: PendingFile) => (file.id === id ? { ...file, copying: false } : file);
  await editDraft(account, id, (draft) =>
    refusal
      ? withFileRefused(draft, id, refusal)
      : { ...draft, pendingFiles: draft.pendingFiles.map(copied) }
  );
}

/** Records every name before any byte, so that a file that a kill loses can be named. */
async function attach(account: Account, draftId: string, files: PickedFile[], source: PickSource) {
  const added = files.map(({ name }) => ({
    id: newId(),
    name,
    source,
    copying: true,
    refusal: null,
  }));
  // The name of a lost file stays until that file is picked again.
  const stillMatters = ({ name, refusal }: PendingFile) =>
    !refusal || (refusal === 'lost' && files.every((file) => file.name !== name));
  await editDraft(account, draftId, (draft) => ({
    ...draft,
    awaitsCamera: false,
    pendingFiles: [...draft.pendingFiles.filter(stillMatters), ...added],
  }));
  // One at a time, for the memory of a cheap phone.
  for (const [index, picked] of files.entries()) {
    await copyIntoStorage(account, added[index]!, picked);
    await Promise.resolve().then(picked.discard).catch(ignoreFailure);
  }
}

async function pickAndAttach(account: Account, draftId: string, source: PickSource) {
  const { outbox } = account.stores;
  const edit = (change: (draft: Draft) => Draft) => editDraft(account, draftId, change);
  outbox.setState({ picker: { draftId, state: 'open' } });
  if (source === 'camera') await edit((draft) => ({ ...draft, awaitsCamera: true }));
  const result = await pickFiles(source).catch(() => ({ outcome: 'failed' as const }));

  // The draft learns the outcome first, since the outbox waits only while the picker is open.
  const { outcome } = result;
  const trouble = outcome === 'denied' || outcome === 'failed' ? outcome : null;
  const noting = Promise.all([
    source === 'camera' && edit((draft) => ({ ...draft, awaitsCamera: false })),
    result.outcome === 'picked' && attach(account, draftId, result.files, source),
    trouble &&
      findDraft(account, draftId)?.queuedAt &&
      edit((draft) => refused(draft, { code: 'fileLeftOut' })),
  ]);
  outbox.setState({ picker: trouble && { draftId, state: trouble } });
  await noting;
}

/** Resolves once the picked files are stored. The outbox then prepares and uploads them. */
export async function addFiles(key: string, source: PickSource): Promise<void> {
  const [account, draft] = [openAccount(), draftAt(key)];
  if (draft) await account.storage.keepOpenFor(pickAndAttach(account, draft.id, source));
}

/** Gives a photo taken while Android had killed the app to the draft that asked for it. */
export async function adoptRecoveredFiles(account: Account, files: PickedFile[]): Promise<void> {
  const draft = draftsOf(account).find((each) => each.awaitsCamera);
  if (draft) await account.storage.keepOpenFor(attach(account, draft.id, files, 'camera'));
  else files.forEach((file) => file.discard());
}

function withdraw({ api }: Account, { id, uploadState }: DraftFile): void {
  // If this is lost, the server erases the unbound file by itself.
  if (uploadState !== 'pending') api.deleteAttachment(id).catch(ignoreFailure);
}

/** Removes an attached file, or the notice of one that was refused. */
export async function removeFile(fileId: string): Promise<void> {
  const account = openAccount();
  const before = findDraft(account, fileId);
  if (!before || before.queuedAt) return;
  const isOther = ({ id }: { id: string }) => id !== fileId;
  const withoutFile = (draft: Draft) => ({
    ...draft,
    refusal: null,
    files: draft.files.filter(isOther),
    pendingFiles: draft.pendingFiles.filter(isOther),
  });
  // The bytes go first, which on a full disk makes the room to save the draft.
  await Promise.all([
    account.storage.drafts.deleteFile(fileId),
    editDraft(account, fileId, withoutFile),
  ]);
  for (const file of before.files) if (!isOther(file)) withdraw(account, file);
}

/** Erases a draft, unless its body has left the phone. */
export async function discardDraft(key: string): Promise<void> {
  const [account, draft] = [openAccount(), draftAt(key)];
  if (!draft || draft.dispatched) return;
  await dropDraft(account, draft);
  for (const file of draft.files) withdraw(account, file);
}
