import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { AppText } from './AppText';

/** Its parent's label speaks the count. */
export function UnreadBadge({ count }: Readonly<{ count: number }>) {
  const backgroundColor = usePalette().action;
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText size="tag" tone="onAction" typed centred>
        {count > 99 ? '99+' : String(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 21, paddingHorizontal: 6, borderRadius: radii.full },
});
