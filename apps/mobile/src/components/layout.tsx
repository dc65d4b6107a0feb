import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { GAP, GUTTER, PRESSED, radii, TOUCH } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';

export function Panel({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.panel, usePaletteStyles().fill.panel, style]} />;
}

export function Row({ wrap, style, ...rest }: ViewProps & Readonly<{ wrap?: boolean }>) {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Takes the rest of a row. */
export function Grow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.grow, style]} />;
}

type TouchableProps = Omit<PressableProps, 'style'> &
  Readonly<{ ref?: Ref<View>; style?: StyleProp<ViewStyle> }>;

/** Anything pressable: large enough for a thumb, and it shows the press. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.tap, style, (pressed || rest.disabled) && PRESSED]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.panel, padding: GUTTER, gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP, rowGap: 8 },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  tap: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
});
