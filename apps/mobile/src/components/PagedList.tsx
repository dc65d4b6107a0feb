import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';

const SCREENFUL = 10;
const DRAWN_AHEAD = 250;
const SETTLING_MS = 300;

const inOneBatch = { initialDrawBatchSize: SCREENFUL };

const idOf = (item: { id: string }) => item.id;

// Position keeping would hide a new first row.
const noPositionKeeping = { disabled: true };

function Gap() {
  return <View style={styles.gap} />;
}

/** A list first draws only the rows on screen, and takes in the rest a moment later. */
function useSettled(hasRows: boolean): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const settling = hasRows ? setTimeout(() => setSettled(true), SETTLING_MS) : undefined;
    return () => clearTimeout(settling);
  }, [hasRows]);
  return settled;
}

type Props<Item> = FlashListProps<Item> & Readonly<{ ref?: Ref<FlashListRef<Item>> }>;

export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { data, onEndReached, maintainVisibleContentPosition: keeping } = props;
  const settled = useSettled(!!data?.length);
  const whole = settled || keeping?.startRenderingFromBottom;
  return (
    <FlashList
      keyExtractor={idOf}
      tabIndex={0}
      drawDistance={settled ? DRAWN_AHEAD : 0}
      overrideProps={inOneBatch}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={noPositionKeeping}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...props}
      data={whole ? data : data?.slice(0, SCREENFUL)}
      onEndReached={whole ? onEndReached : undefined}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
