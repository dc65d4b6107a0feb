import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';

function Gap() {
  return <View style={styles.gap} />;
}

/** Position keeping is off by default: it would hide a new first row. */
export function PagedList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
