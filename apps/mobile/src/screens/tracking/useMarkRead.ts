import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { markRead } from '../../application/outbox/readMarks';
import { unreadOf, type TrackedRequest, type Update } from '../../domain/trackedRequests';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsOnScreen(): boolean {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}

/** Marks as read what was shown. A mark covers all before it, so it stops at the first that was not. */
export function useMarkRead(request: TrackedRequest, wasShown: (update: Update) => boolean) {
  const onScreen = useIsOnScreen();
  const unread = unreadOf(request);
  useEffect(() => {
    for (const kind of new Set(onScreen ? unread.map((update) => update.kind) : [])) {
      const ofKind = unreadOf(request, kind);
      const missed = ofKind.findIndex((update) => !wasShown(update));
      const last = missed < 0 ? ofKind.at(-1) : ofKind[missed - 1];
      if (last) markRead(request.id, kind, last.at);
    }
  });
}
