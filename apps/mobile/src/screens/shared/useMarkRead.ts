import type { NotificationKind } from '@complaints/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCatchUps } from '../../application/tracking/catchUp';
import { markRead, useRequests } from '../../application/tracking/requests';
import { ignoreFailure } from '../../domain/failure';

/** Marks as read what this screen shows, but only while someone can see it. */
export function useMarkRead(requestId: string, kind: NotificationKind, shownUpTo?: string) {
  const focused = useIsFocused();
  const catchUps = useCatchUps(({ count }) => count);
  const unread = useRequests(
    ({ items }) => !!items.find(({ id }) => id === requestId)?.unreadCount
  );
  useEffect(() => {
    if (focused && unread && shownUpTo && AppState.currentState !== 'background') {
      markRead(requestId, kind, shownUpTo).catch(ignoreFailure);
    }
  }, [focused, unread, shownUpTo, requestId, kind, catchUps]);
}
