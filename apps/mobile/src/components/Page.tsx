import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type Text } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveFocusTo } from '../device/ui/screenReader';
import { useTranslation } from '../i18n/translation';
import { FIXED_TEXT_SCALE, GUTTER } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';
import { IconButton } from './ActionButton';
import { AppText } from './AppText';
import { Row } from './layout';
import { PageScroller } from './PageScroller';

type Props = Readonly<{
  title: string;
  /** Without it the page is a tab or a starting point, and has a large title. */
  onBack?(): void;
  /** Small buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action, which stays in view while the page scrolls and above the keyboard. */
  footer?: ReactNode;
  /** For a page that holds its own list. */
  fixed?: boolean;
  /** For a page with nothing to type, which opens faster by not following the keyboard. */
  readOnly?: boolean;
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

export function Page({ title, onBack, actions, footer, fixed, readOnly, children }: Props) {
  const { t } = useTranslation();
  const { fill, edge } = usePaletteStyles();
  const heading = useFocusedTitle();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const endsAboveHomeBar = !!footer || (!!onBack && fixed);
  return (
    <View style={[styles.page, fill.ground, endsAboveHomeBar && { paddingBottom: bottom }]}>
      <Row wrap={!!actions} style={onBack ? styles.slim : styles.large}>
        <Row style={styles.title}>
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
        {actions && <Row style={styles.actions}>{actions}</Row>}
      </Row>
      {fixed ? (
        children
      ) : (
        <PageScroller
          followsKeyboard={!readOnly}
          footerHeight={footer ? footerHeight : 0}
          bottomInset={footer ? 0 : bottom}
        >
          {children}
        </PageScroller>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, fill.ground, edge.divider]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  slim: { padding: 4, columnGap: 4, rowGap: 0 },
  large: { padding: 4, paddingStart: GUTTER, paddingTop: GUTTER, rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, columnGap: 4 },
  actions: { columnGap: 0 },
  footer: { maxHeight: '50%', borderTopWidth: 1 },
  footerContent: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});
