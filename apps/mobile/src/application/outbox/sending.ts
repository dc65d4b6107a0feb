import { tidyText } from '@complaints/contracts';

import {
  isPreparing,
  queued,
  refused,
  unsentFiles,
  withUploadState,
  type Draft,
} from '../../domain/drafts';
import { asFailure, Failure } from '../../domain/failure';
import type { Rows } from '../../domain/trackedRequests';
import { uploadProgress } from '../../sync/upload';
import { saveDraftChange, draftsOf, dropDraft, editDraft, hideDraft } from '../filing/drafts';
import type { Account } from '../session/openAccount';
import { askForPull } from '../tracking/pull';
import { findRequest, saveRows } from '../tracking/requests';
import type { Attempt, Job } from '../worker';

async function dispatch({ api, socket }: Account, draft: Draft): Promise<Rows> {
  const { id, requestId } = draft;
  const attachmentIds = draft.files.map((file) => file.id);
  if (draft.kind === 'filing') {
    const { service: type, fields } = draft;
    return { requests: [await api.submit({ id, type, fields, attachmentIds })] };
  }
  const body = tidyText(draft.text);
  return { messages: [(await socket.send({ id, requestId, body, attachmentIds })).message] };
}

/** The server erases a file that has waited a week to be sent. */
async function droppedFileIds({ caller }: Account, { files }: Draft): Promise<string[]> {
  const held = await Promise.all(files.map(({ id }) => uploadProgress(caller, id)));
  return files.filter((_, index) => !held[index]?.attachment).map(({ id }) => id);
}

async function send(account: Account, draft: Draft, { signal }: Attempt): Promise<void> {
  const edit = (change: (latest: Draft) => Draft) => editDraft(account, draft.id, change);
  if (draft.kind === 'message') await account.socket.whenConnected();
  if (signal.aborted) return;
  if (!draft.dispatched) {
    await saveDraftChange(account, draft.id, (latest) => ({ ...latest, dispatched: true })).catch(
      (error) => {
        void edit((latest) => refused(latest, { code: 'phoneStorage' }));
        throw error;
      }
    );
  }

  try {
    await saveRows(account, await dispatch(account, draft));
    if (!hasArrived(account, draft)) throw new Failure('unexpected');
  } catch (error) {
    const { code, status, details } = asFailure(error);
    // Only these prove that the server does not hold it.
    if (status !== 409 && status !== 422) throw error;
    // A refusal often means that the copy is behind: the chat has closed, or the limit is reached.
    askForPull(account);
    const { fields } = details;
    const dropped = fields?.attachmentIds ? await droppedFileIds(account, draft) : [];
    await edit((latest) =>
      dropped.length > 0
        ? withUploadState(latest, dropped, 'pending')
        : refused(latest, { code, fields })
    );
  }
}

function isReady(account: Account, draft: Draft): boolean {
  const { picker } = account.stores.outbox.getState();
  // A picker can take a while to hand over what was chosen before the tap.
  if (picker?.draftId === draft.id && picker.state === 'open') return false;
  if (draft.kind === 'message' && !findRequest(account, draft.requestId)) return false;
  return !isPreparing(draft) && unsentFiles(draft).length === 0;
}

/** Whether by its own answer or by the feed, so a lost acknowledgement does not matter. */
function hasArrived(account: Account, draft: Draft): boolean {
  const request = findRequest(account, draft.requestId);
  return draft.kind === 'filing'
    ? !!request
    : !!request?.messages.some(({ id }) => id === draft.id);
}

async function finish(account: Account, draft: Draft): Promise<void> {
  const keeping = Promise.allSettled(draft.files.map(account.storage.files.takeFromDraft));
  if (draft.kind === 'filing') {
    account.stores.outbox.setState(({ justFiled }) => ({ justFiled: [...justFiled, draft.id] }));
  }
  hideDraft(account, draft);
  await keeping;
  // Until the copy has it on disk, the record is all that a restart would show of it.
  if (await account.storage.changes.isSaved()) await dropDraft(account, draft);
}

/** Each request has a lane of its own, in which its messages go in order. */
export function sendingJobs(account: Account): Job[] {
  const jobs: Job[] = [];
  const heldUp = new Set<string>();
  for (const draft of queued(draftsOf(account))) {
    const { id, requestId } = draft;
    if (hasArrived(account, draft)) {
      const name = `finish ${id}`;
      jobs.push({ id: name, lane: name, worksOffline: true, run: () => finish(account, draft) });
    } else if (!draft.refusal) {
      if (!heldUp.has(requestId) && isReady(account, draft))
        jobs.push({ id, lane: requestId, run: (attempt) => send(account, draft, attempt) });
      heldUp.add(requestId);
    }
  }
  return jobs;
}
