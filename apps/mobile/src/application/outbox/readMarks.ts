import type { NotificationKind } from '@complaints/contracts';

import type { ReadMark } from '../../domain/drafts';
import { asFailure, ignoreFailure } from '../../domain/failure';
import { sleep } from '../../domain/timing';
import { unreadOf } from '../../domain/trackedRequests';
import { openAccount, type Account } from '../session/openAccount';
import { findRequest, saveRows } from '../tracking/requests';
import type { Job } from '../worker';

const GAP_MS = 500;

const nameOf = ({ requestId, kind }: ReadMark) => `read ${requestId} ${kind}`;

const marksOf = ({ stores }: Account) => stores.outbox.getState().readMarks;

function store({ stores, storage }: Account, readMarks: readonly ReadMark[]) {
  const saving = storage.drafts.saveReadMarks(readMarks);
  stores.outbox.setState({ readMarks });
  return saving;
}

/** Marks one kind of a request's updates as read, up to the time of the latest that was seen. */
export function markRead(requestId: string, kind: NotificationKind, upTo: string): void {
  const account = openAccount();
  const seen = unreadOf(findRequest(account, requestId), kind).filter(({ at }) => at <= upTo);
  const mark = { requestId, kind, upTo };
  const earlier = marksOf(account).find((each) => nameOf(each) === nameOf(mark));
  if (seen.length === 0 || (earlier && earlier.upTo >= upTo)) return;
  // The copy follows the stored mark, so that it never shows as read what the server will not hear of.
  store(account, [...marksOf(account).filter((each) => each !== earlier), mark])
    .then(() => saveRows(account, { notifications: seen.map((each) => ({ ...each, read: true })) }))
    .catch(ignoreFailure);
}

async function send(account: Account, mark: ReadMark): Promise<void> {
  const { requestId, ...body } = mark;
  await account.api
    .markRead(requestId, body)
    .catch((error) => asFailure(error).retryable && Promise.reject(error));
  store(
    account,
    marksOf(account).filter((each) => each !== mark)
  ).catch(ignoreFailure);
  // Scrolling through a long chat makes many marks, of which the latest is enough.
  await sleep(GAP_MS);
}

export const readMarkJobs = (account: Account): Job[] =>
  marksOf(account).map((mark) => ({
    id: nameOf(mark),
    lane: 'read',
    run: () => send(account, mark),
  }));
