import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';

const idOf = (item: { id: string }) => item.id;

// Position keeping would hide a new first row.
const noPositionKeeping = { disabled: true };

function Gap() {
  return <View style={styles.gap} />;
}

export function PagedList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={idOf}
      tabIndex={0}
      drawDistance={250}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={noPositionKeeping}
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
