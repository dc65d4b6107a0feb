import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { refresh, useSyncState } from '../../application/tracking/pull';
import { GAP, GUTTER } from '../../theme/metrics';
import { OnceSynced, SyncBar } from './SyncBar';

const SCREENFUL = 8;
const SETTLING_MS = 300;

/** A list's props for a quick start: the first screenful in one pass, and only later any more. */
export const quickStart = (settled: boolean) => ({
  overrideProps: { initialDrawBatchSize: SCREENFUL },
  drawDistance: settled ? 250 : 0,
});

// Position keeping would hide a new first row, and follow a row that moves to the top.
const noPositionKeeping = { disabled: true };

const Gap = () => <View style={styles.gap} />;

function useSettled(hasRows: boolean): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const settling = hasRows ? setTimeout(() => setSettled(true), SETTLING_MS) : undefined;
    return () => clearTimeout(settling);
  }, [hasRows]);
  return settled;
}

type Props<Item> = Pick<FlashListProps<Item>, 'renderItem' | 'ListHeaderComponent'> &
  Readonly<{ items: readonly Item[]; empty: ReactNode }>;

/** While it is scrolled down, rows keep their places, and new ones wait for the way back up. */
export function NewestFirstList<Item extends { id: string }>({
  items,
  empty,
  ...rest
}: Props<Item>) {
  const settled = useSettled(items.length > 0);
  const [held, setHeld] = useState<readonly Item[] | null>(null);
  const rows = useMemo(() => {
    if (!held) return settled ? items : items.slice(0, SCREENFUL);
    const byId = new Map(items.map((item) => [item.id, item]));
    const kept = held.flatMap(({ id }) => byId.get(id) ?? []);
    // A first pull goes on adding older rows, which move nothing.
    return [...new Set([...kept, ...items.slice(items.indexOf(kept.at(-1)!))])];
  }, [held, items, settled]);

  const { state, failure } = useSyncState();
  const [pulled, setPulled] = useState(false);
  if (pulled && (failure || state === 'current')) setPulled(false);

  return (
    <>
      <FlashList
        {...rest}
        data={rows}
        keyExtractor={({ id }) => id}
        tabIndex={0}
        {...quickStart(settled)}
        maintainVisibleContentPosition={noPositionKeeping}
        onScroll={({ nativeEvent }) =>
          setHeld(nativeEvent.contentOffset.y > GUTTER ? (held ?? items) : null)
        }
        refreshing={pulled}
        onRefresh={() => {
          refresh();
          setPulled(true);
        }}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={<OnceSynced>{empty}</OnceSynced>}
        contentContainerStyle={styles.content}
      />
      <SyncBar />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: GAP },
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
