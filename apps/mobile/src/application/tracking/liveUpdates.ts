import { ignoreFailure } from '../../domain/failure';
import { connectLive } from '../../sync/socket';
import { catchUp, catchUpUnhurried } from './catchUp';
import { noteMessage, refreshThread, useLiveLink } from './chat';
import { noteReach, probe } from '../session/connection';
import { noteNotification } from './notifications';
import { openAccount } from '../session/openAccount';
import { noteStatusChange, refreshRequest } from './requests';

export function startLiveUpdates(): void {
  const link = connectLive(openAccount().caller, {
    onConnect() {
      noteReach(true);
      void catchUp();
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

export function wakeOnForeground(): void {
  useLiveLink.getState().link?.hurry();
  void catchUp();
}

export function wakeOnReconnect(): void {
  useLiveLink.getState().link?.hurry();
  catchUpUnhurried();
}
