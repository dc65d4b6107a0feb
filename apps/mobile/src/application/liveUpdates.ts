import { ignoreFailure } from '../domain/failure';
import { connectLive } from '../sync/socket';
import { catchUp } from './catchUp';
import { noteMessage, refreshThread, useLiveLink } from './chat';
import { noteReach, probe } from './connection';
import { noteNotification } from './notifications';
import { openAccount } from './openAccount';
import { noteStatusChange, refreshRequest } from './requests';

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
      // Also stores the answer or message, to be read offline.
      refreshRequest(requestId).catch(ignoreFailure);
      if (kind === 'message') refreshThread(requestId).catch(ignoreFailure);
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
