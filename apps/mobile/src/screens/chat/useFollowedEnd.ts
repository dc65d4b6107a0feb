import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_THE_END = 40;

type Setup<Item> = Readonly<{
  final: Item | undefined;
  /** The entry that the reader wrote last. Each new one returns to the end. */
  ownId: string | undefined;
  onFollowed(final: Item): void;
}>;

/** A list's props, which keep its end in view as it grows, unless the reader has scrolled back. */
export function useFollowedEnd<Item extends { id: string }>({
  final,
  ownId,
  onFollowed,
}: Setup<Item>) {
  const ref = useRef<FlashListRef<Item>>(null);
  const following = useRef(true);
  const last = useRef({ offset: 0, room: 0 });

  function follow() {
    if (following.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function goToEnd() {
    following.current = true;
    follow();
  }

  async function goTo(item: Item) {
    const data = ref.current?.props.data ?? [];
    if (item === data.at(-1)) return goToEnd();
    following.current = false;
    await ref.current?.scrollToIndex({ index: data.indexOf(item) });
  }

  const onWritten = useEffectEvent(goToEnd);
  useEffect(() => {
    if (ownId) onWritten();
  }, [ownId]);

  // A fresh page that replaces the stored one changes the end, but maybe not the size.
  const onNewEnd = useEffectEvent(() => {
    follow();
    if (final && following.current) onFollowed(final);
  });
  useEffect(() => onNewEnd(), [final?.id]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const [offset, room] = [contentOffset.y, layoutMeasurement.height];
    // The list also slips back by itself when a banner or the keyboard leaves it more room.
    const scrolledBack = last.current.offset - offset > Math.max(0, room - last.current.room);
    if (contentSize.height - room - offset < NEAR_THE_END) following.current = true;
    else if (scrolledBack) following.current = false;
    last.current = { offset, room };
  }

  return { goTo, ref, onScroll, onLayout: follow, onContentSizeChange: follow };
}
