import type { NotificationKind } from '@complaints/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { markRead } from '../../application/outbox/readMarks';
import { useRequest } from '../../application/tracking/requests';
import { unreadOf } from '../../domain/trackedRequests';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks as read what this screen shows, but only while someone can see it. */
export function useMarkRead(requestId: string, kind: NotificationKind, shownUpTo?: string) {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const visible = useIsFocused() && inFront;
  const unread = unreadOf(useRequest(requestId), kind).length;
  useEffect(() => {
    if (visible && unread > 0 && shownUpTo) markRead(requestId, kind, shownUpTo);
  }, [visible, unread, shownUpTo, requestId, kind]);
}
