import { services, type RequestSummary } from '@complaints/contracts';

import { asFailure, ignoreFailure, type Failure } from '../../domain/failure';
import { overlappingTries } from '../../domain/overlappingTries';
import { spacedOut } from '../../domain/spacedOut';
import { refreshThread } from './chat';
import { refreshContent } from '../content';
import { filingDraft, submitFiling } from '../filing/filing';
import { refreshNotifications } from './notifications';
import { accountIfOpen, accountStore } from '../session/openAccount';
import { refreshProfile } from '../session/profile';
import { hasLatestDetail, refreshRequest, refreshRequests, useRequests } from './requests';
import { resumeUploads } from '../outbox/uploads';

// Few enough not to hold up a slow link.
const NEWS_FETCHED_AHEAD = 5;

export const useCatchUps = accountStore({
  /** The moments at which events may have been missed, so that open screens refetch. */
  count: 0,
  /** Why the lists may be out of date. It stands until a catch-up works. */
  failure: null as Failure | null,
});

// One failed call and another's reply look like a return, which would start the same calls again.
export const catchUpUnhurried = spacedOut(() => void catchUp());

/** A lost link needs no retry, since its return starts a catch-up. */
export function catchUpAfter(failure: Failure): void {
  if (failure.retryable && !['offline', 'cancelled'].includes(failure.code)) catchUpUnhurried();
}

const track = overlappingTries((failure) => {
  useCatchUps.setState({ failure });
  if (failure) catchUpAfter(failure);
});

/** A listed request has arrived, so sending its body again only fetches the lost reply. */
function settleUnconfirmed(listed: readonly RequestSummary[]): void {
  for (const service of services) {
    const sentId = filingDraft(service)?.frozenBody?.id;
    if (listed.some(({ id }) => id === sentId)) submitFiling(service).catch(ignoreFailure);
  }
}

/** Stores unread answers and messages while there is a link, to be read without one. */
async function fetchNews(listed: readonly RequestSummary[]): Promise<void> {
  const unread = listed.filter(({ unreadCount }) => unreadCount > 0);
  for (const request of unread.slice(0, NEWS_FETCHED_AHEAD)) {
    if (await hasLatestDetail(request)) continue;
    // The detail goes last, since having it marks the work as done.
    await refreshThread(request.id);
    await refreshRequest(request.id);
  }
}

async function catchUpOnRequests(): Promise<void> {
  await refreshRequests();
  const { items } = useRequests.getState();
  settleUnconfirmed(items);
  fetchNews(items).catch((error) => catchUpAfter(asFailure(error)));
}

export async function catchUp(): Promise<void> {
  if (!accountIfOpen()) return;
  useCatchUps.setState(({ count }) => ({ count: count + 1 }));
  void resumeUploads();
  const lists = Promise.all([catchUpOnRequests(), refreshNotifications()]);
  void Promise.allSettled([refreshProfile(), refreshContent('departments')]);
  await track(lists);
}

/** The user's own Retry, which takes the last failure off the screen. */
export function retryCatchUp(): Promise<void> {
  useCatchUps.setState({ failure: null });
  return catchUp();
}
