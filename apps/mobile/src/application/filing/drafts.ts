import { keyOf, type Draft, type DraftFile } from '../../domain/drafts';
import { Failure, ignoreFailure } from '../../domain/failure';
import { accountIfOpen, accountStore, openAccount } from '../session/openAccount';
import { forgetPicks } from './picks';

export const useDrafts = accountStore({
  drafts: {} as Record<string, Draft | undefined>,
  /** The keys of drafts whose latest change is not on disk. */
  unsaved: [] as readonly string[],
});

function noteSaved(key: string, saved: boolean): void {
  const { unsaved } = useDrafts.getState();
  if (saved !== unsaved.includes(key)) return;
  useDrafts.setState({
    unsaved: saved ? unsaved.filter((each) => each !== key) : [...unsaved, key],
  });
}

export const draftAt = (key: string) => useDrafts.getState().drafts[key];

export const allDrafts = () => Object.values(useDrafts.getState().drafts) as Draft[];

/** Shows a draft without storing it: one that nobody has touched is not worth keeping. */
export function showDraft(draft: Draft): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [keyOf(draft)]: draft } }));
}

/** Takes effect at once, and resolves when it is on disk. */
export async function saveDraft(changed: Draft): Promise<void> {
  const account = openAccount();
  const draft = { ...changed, updatedAt: new Date().toISOString() };
  showDraft(draft);
  const saved = await account.drafts.save(draft).then(
    () => true,
    () => false
  );
  if (account !== accountIfOpen()) throw new Failure('cancelled');
  if (draftAt(keyOf(draft))) noteSaved(keyOf(draft), saved);
  if (!saved) throw new Failure('phoneStorage');
}

export async function saveAllDrafts(): Promise<void> {
  for (const draft of allDrafts())
    if (draft.updatedAt) await saveDraft(draftAt(keyOf(draft)) ?? draft);
}

export async function changeFiles(
  key: string,
  change: (files: readonly DraftFile[]) => readonly DraftFile[]
): Promise<void> {
  const draft = draftAt(key);
  if (draft) await saveDraft({ ...draft, files: change(draft.files) });
}

export async function dropDraft(key: string): Promise<void> {
  const storage = openAccount().drafts;
  const { [key]: draft, ...drafts } = useDrafts.getState().drafts;
  if (!draft) return;
  useDrafts.setState({ drafts });
  noteSaved(key, true);
  forgetPicks(key);
  // Files go last: a draft that comes back after a kill must still have them.
  await storage
    .remove(draft)
    .then(() => Promise.all(draft.files.map((file) => storage.deleteFile(file.id))))
    .catch(ignoreFailure);
}
