import { useRoute } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useReducer,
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
  // On its way to an entry, the list reports positions that it never shows.
  const jumping = useRef(false);
  const [, lookAgain] = useReducer((looks: number) => looks + 1, 0);
  function noteSeen() {
    if (!loaded || !onScreen || jumping.current || !list.current) return;
    const shown = timesInView(list.current).filter(isNew);
    if (shown.length > 0) setSeen((before) => new Set([...before, ...shown]));
  }
  useEffect(noteSeen);
  // A question or an answer covers the steps that led to it, which have no bubble.
  const lastStepSeen = events.findLast(({ at }) => seen.has(at))?.at ?? '';
  useMarkRead(request, ({ kind, at }) => (kind === 'message' ? seen.has(at) : at <= lastStepSeen));

  const [firstUnread] = useState(unseen[0]);
  const [opensAt] = useState(firstUnread ? entries.indexOf(firstUnread) : entries.length - 1);
  const end = useFollowedEnd(list, entries, !firstUnread);
  async function goToUnseen() {
    if (!unseen[0]) return;
    end.letGo();
    jumping.current = true;
    await list.current?.scrollToIndex({ index: entries.indexOf(unseen[0]), animated: false });
    jumping.current = false;
    lookAgain();
  }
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
            departmentId ? <Caption text={`${t('tracking.department')}: ${department}`} /> : null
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
