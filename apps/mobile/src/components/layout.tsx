import { useId, useRef, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { isSecondTap, timeOf } from '../device/ui/doubleTap';
import { GAP, GUTTER, PRESSED, radii, TOUCH } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';

export function Panel({ style, ...rest }: ViewProps & Readonly<{ ref?: Ref<View> }>) {
  return <View {...rest} style={[styles.panel, usePaletteStyles().fill.panel, style]} />;
}

export function Row({ wrap, style, ...rest }: ViewProps & Readonly<{ wrap?: boolean }>) {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Takes the rest of a row. */
export function Grow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.grow, style]} />;
}

export function Divider() {
  return <View style={[styles.divider, usePaletteStyles().fill.divider]} />;
}

type TouchableProps = Omit<PressableProps, 'style'> &
  Readonly<{
    ref?: Ref<View>;
    style?: StyleProp<ViewStyle>;
    /** Each of several quick taps counts, as on Next or Zoom in. */
    repeatable?: boolean;
  }>;

/** Anything pressable: it is large enough for a thumb, shows the press, and takes a double tap as one. */
export function Touchable({ style, onPress, repeatable, ...rest }: TouchableProps) {
  const id = useId();
  const repeats = repeatable ? id : undefined;
  const downAt = useRef<number>(undefined);

  function press(event: GestureResponderEvent) {
    const second = isSecondTap(event, { downAt: downAt.current, repeats });
    downAt.current = undefined;
    if (!second) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPressIn={(event) => (downAt.current = timeOf(event))}
      onPress={press}
      style={({ pressed }) => [styles.tap, style, (pressed || rest.disabled) && PRESSED]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.panel, padding: GUTTER, gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: GAP, rowGap: 8 },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1 },
  tap: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
});
