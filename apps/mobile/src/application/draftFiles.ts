import { limits } from '@complaints/contracts';

import { pickFiles, type PickedFile, type PickSource } from '../device/pickers';
import { isFrozen, keyOf } from '../domain/drafts';
import { ignoreFailure } from '../domain/failure';
import type { FileRefusal } from '../domain/fileKinds';
import { allDrafts, changeFiles, draftAt, dropDraft, saveDraft } from './drafts';
import { accountIfOpen, accountStore, openAccount, type OpenAccount } from './openAccount';
import { prepareFile } from './prepareFile';
import { runUploads, useUploads } from './uploads';

export { openSystemSettings, type PickSource } from '../device/pickers';

export type PickReport = {
  denied: boolean;
  refused: { fileName: string; refusal: FileRefusal }[];
};

/** How many picked files each draft is still preparing. */
export const usePreparing = accountStore<Record<string, number | undefined>>({});

// One photo at a time, for the memory of a cheap phone.
let preparing: Promise<unknown> = Promise.resolve();

export const filesPrepared = () => preparing;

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
  void runUploads();
  return null;
}

async function attachAll(account: OpenAccount, key: string, files: PickedFile[]) {
  const count = (change: number) =>
    usePreparing.setState((counts) => ({ [key]: Math.max(0, (counts[key] ?? 0) + change) }));
  const refused: PickReport['refused'] = [];
  count(files.length);
  for (const picked of files) {
    preparing = preparing.then(async () => {
      const refusal = await attach(account, key, picked).catch(() => 'notSaved' as const);
      if (refusal) refused.push({ fileName: picked.name, refusal });
      count(-1);
      await Promise.resolve().then(picked.discard).catch(ignoreFailure);
    });
  }
  await preparing;
  return refused;
}

async function setAwaitsCamera(key: string, awaitsCamera: boolean): Promise<void> {
  const draft = draftAt(key);
  if (draft) await saveDraft({ ...draft, awaitsCamera }).catch(ignoreFailure);
}

export async function addFiles(key: string, source: PickSource): Promise<PickReport> {
  const account = openAccount();
  if (source === 'camera') await setAwaitsCamera(key, true);
  const result = await pickFiles(source);
  if (source === 'camera') await setAwaitsCamera(key, false);
  const refused = result.outcome === 'picked' ? await attachAll(account, key, result.files) : [];
  return { denied: result.outcome === 'denied', refused };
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
