import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAction } from './useAction';

/** An action that belongs to its screen: leaving the screen aborts its signal. */
export function useScreenAction(action: (signal: AbortSignal) => Promise<unknown>) {
  const running = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => running.current?.abort(), []));
  return useAction(() => {
    running.current = new AbortController();
    return action(running.current.signal);
  });
}
