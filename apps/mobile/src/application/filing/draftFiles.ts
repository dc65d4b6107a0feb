import { limits } from '@complaints/contracts';

import { pickFiles, type PickedFile, type PickSource } from '../../device/media/pickers';
import { isFrozen, keyOf } from '../../domain/drafts';
import { Failure, ignoreFailure } from '../../domain/failure';
import { allDrafts, changeFiles, draftAt, dropDraft, saveDraft } from './drafts';
import { accountIfOpen, openAccount, type OpenAccount } from '../session/openAccount';
import { forgetPicks, notePicks, picksOf } from './picks';
import { prepareFile } from './prepareFile';
import { uploadNewFile, useUploads } from '../outbox/uploads';

export { openSystemSettings, type PickSource } from '../../device/media/pickers';

// One photo at a time, for the memory of a cheap phone.
let preparing: Promise<unknown> = Promise.resolve();

/** Fails if a file is refused meanwhile, since the user meant to send it. */
export async function filesPrepared(key: string): Promise<void> {
  const refusedBefore = picksOf(key).refused.length;
  await preparing;
  if (picksOf(key).refused.length > refusedBefore) throw new Failure('fileLeftOut');
}

async function attach(account: OpenAccount, key: string, picked: PickedFile) {
  const start = draftAt(key);
  if (!start) return null;
  const limit = start.kind === 'filing' ? limits.filesPerSubmission : limits.filesPerMessage;
  if (start.files.length >= limit) return 'tooMany';
  const result = await prepareFile(picked);
  if (typeof result === 'string') return result;
  await account.drafts.writeFile(result.file.id, result.bytes);
  const draft = draftAt(key);
  if (account !== accountIfOpen() || draft?.requestId !== start.requestId) return null;
  if (isFrozen(draft)) return 'notSaved';
  await changeFiles(key, (files) => [...files, result.file]).catch(ignoreFailure);
  uploadNewFile(result.file.id);
  return null;
}

async function attachAll(account: OpenAccount, key: string, files: PickedFile[]) {
  const note: typeof notePicks = (...change) => account === accountIfOpen() && notePicks(...change);
  note(key, (picks) => ({ preparing: picks.preparing + files.length }));
  for (const picked of files) {
    preparing = preparing.then(async () => {
      const refusal = await attach(account, key, picked).catch(() => 'notSaved' as const);
      note(key, (picks) => ({
        preparing: picks.preparing - 1,
        refused: refusal ? [...picks.refused, { fileName: picked.name, refusal }] : picks.refused,
      }));
      await Promise.resolve().then(picked.discard).catch(ignoreFailure);
    });
  }
  await preparing;
}

async function setAwaitsCamera(key: string, awaitsCamera: boolean): Promise<void> {
  const draft = draftAt(key);
  if (draft) await saveDraft({ ...draft, awaitsCamera }).catch(ignoreFailure);
}

export async function addFiles(key: string, source: PickSource): Promise<void> {
  const account = openAccount();
  forgetPicks(key);
  if (source === 'camera') await setAwaitsCamera(key, true);
  const result = await pickFiles(source).catch(() => ({ outcome: 'failed' as const }));
  if (source === 'camera') await setAwaitsCamera(key, false);
  const { outcome } = result;
  if (outcome === 'picked') await attachAll(account, key, result.files);
  else if (outcome !== 'cancelled') notePicks(key, () => ({ trouble: outcome }));
}

/** Gives a photo taken while Android had killed the app to the draft that asked for it. */
export async function adoptRecoveredFiles(files: PickedFile[]): Promise<void> {
  const draft = allDrafts().find((each) => each.awaitsCamera);
  if (!draft) return files.forEach((file) => file.discard());
  await setAwaitsCamera(keyOf(draft), false);
  await attachAll(openAccount(), keyOf(draft), files);
}

function withdraw(fileId: string): void {
  const { active } = useUploads.getState();
  if (active?.fileId === fileId) active.cancel.abort();
  // If this is lost, the server erases the unbound file by itself.
  openAccount().api.deleteAttachment(fileId).catch(ignoreFailure);
}

export async function removeFile(key: string, fileId: string): Promise<void> {
  const draft = draftAt(key);
  if (!draft || isFrozen(draft)) return;
  const storage = openAccount().drafts;
  withdraw(fileId);
  await changeFiles(key, (files) => files.filter((file) => file.id !== fileId));
  await storage.deleteFile(fileId);
}

export async function discardDraft(key: string): Promise<void> {
  draftAt(key)?.files.forEach((file) => withdraw(file.id));
  await dropDraft(key);
}
