import { ignoreFailure } from '../domain/failure';
import { spacedOut } from '../domain/spacedOut';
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

function catchUpIfSignedIn(): void {
  if (useLiveLink.getState().link) catchUp();
}

// One failed call and another's reply look like a return, which would start the same calls again.
const catchUpUnhurried = spacedOut(catchUpIfSignedIn);

export function wakeOnForeground(): void {
  useLiveLink.getState().link?.hurry();
  catchUpIfSignedIn();
}

export function wakeOnReconnect(): void {
  useLiveLink.getState().link?.hurry();
  catchUpUnhurried();
}
