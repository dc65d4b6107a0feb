import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_THE_END = 40;

/** A list's props, which show each new last entry and keep it in view as sizes change. */
export function useFollowedEnd<Item>(lastId: string | undefined) {
  const ref = useRef<FlashListRef<Item>>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);

  function follow() {
    if (following.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    following.current = true;
    follow();
  }, [lastId]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (below < NEAR_THE_END) following.current = true;
    else if (contentOffset.y < lastOffset.current) following.current = false;
    lastOffset.current = contentOffset.y;
  }

  return { ref, onScroll, onLayout: follow, onContentSizeChange: follow };
}
