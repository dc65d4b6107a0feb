import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';

const ROWS_A_STEP = 12;

const idOf = (item: { id: string }) => item.id;

function Gap() {
  return <View style={styles.gap} />;
}

/** Position keeping is off by default: it would hide a new first row. */
export function PagedList<Item extends { id: string }>(props: FlashListProps<Item>) {
  const { data, onEndReached, onStartReached } = props;
  // On a covered screen rows measure zero, so the list would draw them all and fetch every page.
  const { isFocused } = useNavigation();
  const [rows, setRows] = useState(onStartReached ? Infinity : ROWS_A_STEP);
  const shown = useMemo(() => data?.slice(0, rows), [data, rows]);

  function showMore() {
    if (!isFocused()) return;
    if (rows < (data?.length ?? 0)) setRows(rows + ROWS_A_STEP);
    else onEndReached?.();
  }

  return (
    <FlashList
      keyExtractor={idOf}
      tabIndex={0}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
      data={shown}
      onEndReached={showMore}
      onStartReached={() => isFocused() && onStartReached?.()}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
