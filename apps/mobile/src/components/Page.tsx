import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type Text } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveFocusTo } from '../device/ui/screenReader';
import { useTranslation } from '../i18n/translation';
import { FIXED_TEXT_SCALE, GUTTER } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { IconButton } from './ActionButton';
import { AppText } from './AppText';
import { Row } from './layout';

type Props = Readonly<{
  title: string;
  /** Without it the page is a tab or a starting point, and has a large title. */
  onBack?(): void;
  /** For a page that holds its own list. */
  fixed?: boolean;
  /** For a page with nothing to type, which opens faster by not following the keyboard. */
  readOnly?: boolean;
  scroller?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}>;

/** A screen reader starts at the title of a page that opens, or that the user comes back to. */
function useFocusedTitle() {
  const navigation = use(NavigationContext);
  const title = useRef<Text>(null);
  // Before the fields' own effects, so that one of them can take the focus instead.
  useLayoutEffect(() => {
    moveFocusTo(title.current);
    return navigation?.addListener('focus', () => moveFocusTo(title.current));
  }, [navigation]);
  return title;
}

export function Page({ title, onBack, fixed, readOnly, scroller, children }: Props) {
  const { t } = useTranslation();
  const heading = useFocusedTitle();
  const { bottom } = useSafeAreaInsets();
  const content = [styles.content, { paddingBottom: 2 * GUTTER + bottom }];
  return (
    <View
      style={[
        styles.page,
        { backgroundColor: usePalette().ground, paddingBottom: onBack && fixed ? bottom : 0 },
      ]}
    >
      <Row style={onBack ? styles.slim : styles.large}>
        {onBack && <IconButton icon="arrow-left" label={t('app.back')} onPress={onBack} />}
        <AppText
          ref={heading}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          size={onBack ? 'header' : 'title'}
        >
          {title}
        </AppText>
      </Row>
      {fixed ? (
        children
      ) : readOnly ? (
        <ScrollView contentContainerStyle={content}>{children}</ScrollView>
      ) : (
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={64}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={content}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  slim: { padding: 4, columnGap: 4 },
  large: { paddingStart: GUTTER, paddingTop: GUTTER, paddingBottom: 4 },
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 8, gap: GUTTER },
});
