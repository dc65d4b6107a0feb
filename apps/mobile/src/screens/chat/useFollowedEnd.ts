import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';

import type { ChatEntry } from '../../domain/conversation';

const NEAR_THE_END = 40;

/**
 * Keeps the end of the chat in view for a reader who is there, or has just written. It lets go
 * when they scroll back, or when so much arrives that following would take away what they read.
 */
export function useFollowedEnd(
  list: RefObject<FlashListRef<ChatEntry> | null>,
  entries: readonly ChatEntry[],
  opensAtEnd: boolean
) {
  const last = entries.at(-1);
  const written = last?.unsent?.id;
  const following = useRef(opensAtEnd);
  const [openedAt] = useState(opensAtEnd ? last?.id : undefined);
  const endsInArrival = last?.from !== 'citizen' && last?.id !== openedAt;
  const size = useRef({ offset: 0, room: 0, content: 0 });

  function follow() {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const onWritten = useEffectEvent(() => {
    following.current = true;
    follow();
  });
  useLayoutEffect(() => void (written && onWritten()), [written]);

  return {
    letGo: () => void (following.current = false),
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      size.current.room = nativeEvent.layout.height;
      follow();
    },
    onContentSizeChange(_width: number, height: number) {
      const { room, content } = size.current;
      if (height <= room) following.current = true;
      else if (endsInArrival && height - content > room / 2) following.current = false;
      size.current.content = height;
      follow();
    },
    onScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) {
      if (contentSize.height - layoutMeasurement.height - y < NEAR_THE_END)
        following.current = true;
      else if (y < size.current.offset) following.current = false;
      size.current.offset = y;
    },
  };
}
