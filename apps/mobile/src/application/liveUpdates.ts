import { ignoreFailure } from '../domain/failure';
import { connectLive } from '../sync/socket';
import { noteMessage, refreshThread, useLiveLink, useThreads } from './chat';
import { noteReach, probe } from './connection';
import { refreshContent } from './content';
import { noteNotification, refreshNotifications } from './notifications';
import { accountStore, openAccount } from './openAccount';
import { refreshProfile } from './profile';
import { noteStatusChange, refreshRequest, refreshRequests } from './requests';
import { resumeUploads } from './uploads';

/** Counts the moments at which events may have been missed, so that open screens refetch. */
export const useCatchUps = accountStore({ count: 0 });

export function catchUp(): void {
  useCatchUps.setState(({ count }) => ({ count: count + 1 }));
  void resumeUploads();
  void Promise.allSettled([
    refreshRequests(),
    refreshNotifications(),
    refreshProfile(),
    refreshContent('departments'),
  ]);
}

export function startLiveUpdates(): void {
  const link = connectLive(openAccount().caller, {
    onConnect() {
      noteReach(true);
      catchUp();
    },
    onDrop: () => void probe(),
    'message:new': noteMessage,
    'status:changed': noteStatusChange,
    'notification:new': (notification) => {
      const { requestId, kind } = notification;
      noteNotification(notification);
      // Also stores the answer, to be read offline.
      refreshRequest(requestId).catch(ignoreFailure);
      if (kind === 'message' && useThreads.getState()[requestId]) {
        refreshThread(requestId).catch(ignoreFailure);
      }
    },
  });
  useLiveLink.setState({ link });
}

/** For a return to the foreground or to the network. */
export function wakeLiveUpdates(): void {
  const { link } = useLiveLink.getState();
  if (!link) return;
  link.hurry();
  catchUp();
}
