import { limits } from '@complaints/contracts';

import { newId, sha256Hex } from '../../device/storage/cipher';
import {
  queuedFirst,
  withFileRefused,
  type Draft,
  type DraftFile,
  type PendingFile,
} from '../../domain/drafts';
import { ignoreFailure } from '../../domain/failure';
import { saveDraftChange, draftsOf, findDraft } from '../filing/drafts';
import { prepareFile } from '../filing/prepareFile';
import type { Account } from '../session/openAccount';
import type { Job } from '../worker';

/** What a picked file adds to its draft, which is nothing if it is there already, or its refusal. */
async function filesFrom({ storage }: Account, draft: Draft, { id, name, source }: PendingFile) {
  const picked = await storage.drafts.readFile(id).catch(() => null);
  if (!picked) return 'lost';
  const [pickedHash, prepared] = await Promise.all([
    sha256Hex(picked),
    prepareFile({ name, bytes: picked, source }),
  ]);
  if (draft.files.some((file) => file.pickedHash === pickedHash)) return [];
  const limit = draft.kind === 'filing' ? limits.filesPerSubmission : limits.filesPerMessage;
  if (draft.files.length >= limit) return 'tooMany';
  if (typeof prepared === 'string') return prepared;
  const { bytes, ...described } = prepared;
  const file: DraftFile = {
    ...described,
    id: newId(),
    sizeBytes: bytes.length,
    pickedHash,
    uploadState: 'pending',
  };
  await storage.drafts.writeFile(file.id, bytes);
  return [file];
}

async function prepare(account: Account, pending: PendingFile): Promise<void> {
  const outcome = await filesFrom(account, findDraft(account, pending.id)!, pending).catch(
    () => 'notSaved' as const
  );
  // Logout sweeps the plain copy that was being worked on, which is no fault of the file's.
  if (account.signal.aborted) return;
  await saveDraftChange(account, pending.id, (draft) =>
    typeof outcome === 'string'
      ? withFileRefused(draft, pending.id, outcome)
      : {
          ...draft,
          files: [...draft.files, ...outcome],
          pendingFiles: draft.pendingFiles.filter(({ id }) => id !== pending.id),
        }
  )
    .then(() => account.storage.drafts.deleteFile(pending.id))
    .catch(ignoreFailure);
}

export function preparingJobs(account: Account): Job[] {
  return queuedFirst(draftsOf(account))
    .flatMap(({ pendingFiles }) => pendingFiles)
    .filter(({ copying, refusal }) => !copying && !refusal)
    .map((file) => ({
      id: file.id,
      lane: 'prepare',
      worksOffline: true,
      run: () => prepare(account, file),
    }));
}
