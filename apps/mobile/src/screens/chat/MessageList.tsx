import { useRoute } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { useUnsentMessages } from '../../application/outbox/messages';
import { AppText } from '../../components/AppText';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Grow } from '../../components/layout';
import { conversationOf, type ChatEntry } from '../../domain/conversation';
import { unreadOf, type TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { GUTTER } from '../../theme/metrics';
import { useDepartmentName } from '../shared/useDepartmentName';
import { quickStart } from '../tracking/NewestFirstList';
import { OnceSynced, SyncBar } from '../tracking/SyncBar';
import { UnreadPrompt } from '../tracking/UnreadPrompt';
import { useIsOnScreen, useMarkRead } from '../tracking/useMarkRead';
import { Bubble } from './Bubble';
import { useFollowedEnd } from './useFollowedEnd';
import { useSpokenArrivals } from './useSpokenArrivals';

const Caption = ({ text }: Readonly<{ text: string }>) => (
  <AppText size="tag" tone="mutedInk" centred style={styles.caption}>
    {text}
  </AppText>
);

/** The list's own viewability goes by position, and misses an entry that takes another's place. */
function timesInView(list: FlashListRef<ChatEntry>): string[] {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const last = list.getLayout(endIndex);
  if (!last) return [];
  const room = list.getWindowSize().height;
  const bottom = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + room;
  const lastShows = bottom - last.y > Math.min(last.height, room) / 2;
  return list.props.data!.slice(startIndex, endIndex + Number(lastShows)).map(({ at }) => at);
}

export function MessageList({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t } = useTranslation();
  const { messages, events, departmentId } = request;
  const department = useDepartmentName()(departmentId);
  const queued = useUnsentMessages(request.id);
  const entries = useMemo(
    () => conversationOf({ messages, events }, queued),
    [messages, events, queued]
  );
  const list = useRef<FlashListRef<ChatEntry>>(null);
  const onScreen = useIsOnScreen();
  useSpokenArrivals(entries, onScreen);

  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());
  const unread = new Set(unreadOf(request).map(({ at }) => at));
  const isNew = (at: string) => unread.has(at) && !seen.has(at);
  const unseen = entries.filter(({ at }) => isNew(at));
  const [loaded, setLoaded] = useState(false);
  function noteSeen() {
    const shown = loaded && onScreen && list.current ? timesInView(list.current).filter(isNew) : [];
    if (shown.length > 0) setSeen((before) => new Set([...before, ...shown]));
  }
  useEffect(noteSeen);
  useMarkRead(request, ({ at }) => seen.has(at));

  const [firstUnread] = useState(unseen[0]);
  const [opensAt] = useState(firstUnread ? entries.indexOf(firstUnread) : entries.length - 1);
  const end = useFollowedEnd(list, entries, !firstUnread);
  const goToUnseen = () => unseen[0] && list.current?.scrollToItem({ item: unseen[0] });
  // A tapped push gives new params to a chat that is already open.
  const { params } = useRoute();
  const onTapped = useEffectEvent(() => void (loaded && goToUnseen()));
  useEffect(() => onTapped(), [params]);

  const renderEntry = useCallback(
    ({ item }: { item: ChatEntry }) => (
      <>
        {item.id === firstUnread?.id && <Caption text={t('chat.firstUnread')} />}
        <Bubble entry={item} />
      </>
    ),
    [firstUnread, t]
  );

  return (
    <Grow onLayout={end.onLayout}>
      <Grow>
        <FlashList
          ref={list}
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={renderEntry}
          initialScrollIndex={opensAt > 0 ? opensAt : undefined}
          {...quickStart(loaded)}
          onLoad={() => startTransition(() => setLoaded(true))}
          onCommitLayoutEffect={noteSeen}
          onContentSizeChange={end.onContentSizeChange}
          onScroll={({ nativeEvent }) => {
            end.onScroll(nativeEvent);
            noteSeen();
          }}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            departmentId ? <Caption text={t('chat.writingTo', { department })} /> : null
          }
          ListEmptyComponent={
            <OnceSynced>
              <IllustratedMessage picture="noMessages" body={t('chat.empty')} />
            </OnceSynced>
          }
        />
        {unseen[0] && (
          <UnreadPrompt label={t('chat.unread', { count: unseen.length })} onPress={goToUnseen} />
        )}
      </Grow>
      <SyncBar />
    </Grow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  caption: { paddingVertical: 8 },
});
