import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { announce } from '../../device/ui/screenReader';

/** Speaks each new text, unless its screen is covered: it stays mounted, and would talk over the one in front. */
export function useSpoken(text: string | null): void {
  const spoken = useIsFocused() && text;
  useEffect(() => void (spoken && announce(spoken)), [spoken]);
}
