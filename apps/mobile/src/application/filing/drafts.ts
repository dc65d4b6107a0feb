import { fileIdsOf, keyOf, type Draft } from '../../domain/drafts';
import { Failure, ignoreFailure } from '../../domain/failure';
import { accountStoreHook, openAccount, type Account } from '../session/openAccount';

export const useOutbox = accountStoreHook('outbox');

export const draftAt = (key: string) => useOutbox.getState().drafts[key];

export const draftsOf = ({ stores }: Account) => Object.values(stores.outbox.getState().drafts);

/** The draft that has this id, or a file with it. */
export const findDraft = (account: Account, id: string) =>
  draftsOf(account).find((draft) => draft.id === id || fileIdsOf(draft).includes(id));

function noteSaved({ stores: { outbox } }: Account, id: string, saved: boolean): void {
  const { unsaved } = outbox.getState();
  if (saved !== unsaved.includes(id)) return;
  outbox.setState({ unsaved: saved ? unsaved.filter((each) => each !== id) : [...unsaved, id] });
}

/** Shows a draft without storing it: one that nobody has touched is not worth keeping. */
export function showDraft({ stores }: Account, draft: Draft): void {
  stores.outbox.setState(({ drafts }) => ({ drafts: { ...drafts, [keyOf(draft)]: draft } }));
}

/**
 * Changes the draft that `findDraft` gives, if there still is one. It takes effect at once, and
 * resolves when it is on disk.
 */
export async function saveDraftChange(
  account: Account,
  id: string,
  change: (draft: Draft) => Draft
): Promise<void> {
  const before = findDraft(account, id);
  if (!before) return;
  const draft = { ...change(before), updatedAt: new Date().toISOString() };
  // Asked for first, since showing it can set the worker off on a later change.
  const saving = account.storage.drafts.save(draft);
  showDraft(account, draft);
  const saved = await saving.then(
    () => true,
    () => false
  );
  if (findDraft(account, draft.id)) noteSaved(account, draft.id, saved);
  if (!saved) throw new Failure('phoneStorage');
}

/** For a change that holds even if it cannot be saved, which a banner then reports. */
export const editDraft: typeof saveDraftChange = (...edit) =>
  saveDraftChange(...edit).catch(ignoreFailure);

export async function saveAllDrafts(): Promise<void> {
  const account = openAccount();
  const touched = draftsOf(account).filter(({ updatedAt }) => updatedAt);
  await Promise.all(touched.map(({ id }) => saveDraftChange(account, id, (draft) => draft)));
}

export function hideDraft(account: Account, draft: Draft): void {
  const { outbox } = account.stores;
  const { [keyOf(draft)]: current, ...drafts } = outbox.getState().drafts;
  if (current?.id !== draft.id) return;
  outbox.setState({ drafts });
  noteSaved(account, draft.id, true);
}

export async function dropDraft(account: Account, draft: Draft): Promise<void> {
  hideDraft(account, draft);
  const { remove, deleteFile } = account.storage.drafts;
  // Files go last: a draft that comes back after a kill must still have them.
  await remove(draft)
    .then(() => Promise.all(fileIdsOf(draft).map(deleteFile)))
    .catch(ignoreFailure);
}
