import { services, type RequestSummary } from '@complaints/contracts';

import { ignoreFailure } from '../domain/failure';
import { refreshThread } from './chat';
import { refreshContent } from './content';
import { filingDraft, submitFiling } from './filing';
import { refreshNotifications } from './notifications';
import { accountStore } from './openAccount';
import { refreshProfile } from './profile';
import { hasLatestDetail, refreshRequest, refreshRequests, useRequests } from './requests';
import { resumeUploads } from './uploads';

// Few enough not to hold up a slow link.
const NEWS_FETCHED_AHEAD = 5;

/** Counts the moments at which events may have been missed, so that open screens refetch. */
export const useCatchUps = accountStore({ count: 0 });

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
  await fetchNews(items);
}

export function catchUp(): void {
  useCatchUps.setState(({ count }) => ({ count: count + 1 }));
  void resumeUploads();
  void Promise.allSettled([
    catchUpOnRequests(),
    refreshNotifications(),
    refreshProfile(),
    refreshContent('departments'),
  ]);
}
