import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { GUTTER, TOUCH } from '../theme/metrics';

type Props = Readonly<{
  followsKeyboard: boolean;
  /** The footer rises with the keyboard, so the caret must stay clear of both. */
  footerHeight: number;
  bottomInset: number;
  children: ReactNode;
}>;

const ScrollIntoView = createContext((_view: HostInstance | null) => {});

/** For a part inside a page. On a phone, giving a view the focus does not scroll to it. */
export const useScrollIntoView = () => use(ScrollIntoView);

export function PageScroller({ followsKeyboard, footerHeight, bottomInset, children }: Props) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const inside = useRef<View>(null);
  const scrollIntoView = useCallback((view: HostInstance | null) => {
    // A page that has just opened cannot scroll until its first frame is drawn.
    requestAnimationFrame(() => {
      if (!inside.current) return;
      view?.measureLayout(inside.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - GUTTER), animated: false })
      );
    });
  }, []);

  const content = (
    <View ref={inside} style={[styles.content, { marginBottom: bottomInset }]}>
      <ScrollIntoView value={scrollIntoView}>{children}</ScrollIntoView>
    </View>
  );
  return followsKeyboard ? (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={footerHeight + TOUCH}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.filling}
    >
      {content}
    </KeyboardAwareScrollView>
  ) : (
    // A page with no control must still be within the keyboard's reach.
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.filling}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 8, gap: GUTTER },
});
