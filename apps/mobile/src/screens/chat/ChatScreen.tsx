import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  loadOlderMessages,
  openThread,
  useMessageDrafts,
  useThreads,
} from '../../application/tracking/chat';
import { useConnection } from '../../application/session/connection';
import { useUnreadMessageCount } from '../../application/tracking/notifications';
import { openRequest, useRequests } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { conversationOf, isMine, type Said } from '../../domain/conversation';
import type { MessageDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useAction } from '../shared/useAction';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { QuestionBubble, SentBubble, UnsentBubble } from './Bubble';
import { ChatPrompt } from './ChatPrompt';
import { Composer } from './Composer';
import { useFollowedEnd } from './useFollowedEnd';
import { useSeenUpTo } from './useSeenUpTo';
import { useSpokenArrivals } from './useSpokenArrivals';

const keepAtBottom = { startRenderingFromBottom: true };

type Entry = Said | MessageDraft;

function renderEntry({ item }: { item: Entry }) {
  if ('kind' in item) return <UnsentBubble draft={item} />;
  return 'sentAt' in item ? <SentBubble message={item} /> : <QuestionBubble question={item} />;
}

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const department = useDepartmentName();
  const request = useRequests(({ items }) => items.find(({ id }) => id === requestId));
  const events = useRequests(({ details }) => details[requestId]?.events);
  const thread = useThreads((threads) => threads[requestId]);
  const unread = useUnreadMessageCount(requestId);
  const online = useConnection((connection) => connection.online);
  const queued = useMessageDrafts(requestId, 'queued');
  const loading = useLoading(() => Promise.all([openThread(requestId), openRequest(requestId)]));
  const older = useAction(() => loadOlderMessages(requestId));
  const { seenUpTo, noteSeen, viewabilityConfigCallbackPairs } = useSeenUpTo();
  useMarkRead(requestId, 'message', thread?.items.find(({ sentAt }) => sentAt <= seenUpTo)?.sentAt);

  // Questions wait for the messages, so that the list starts at its true end.
  const ready = !!(thread || loading.failure);
  const said = useMemo(
    () => (ready ? conversationOf(thread, events ?? []) : []),
    [ready, thread, events]
  );
  useSpokenArrivals(thread && events && said);
  const unsent = queued.filter((draft) => !said.some(({ id }) => id === draft.id));
  const entries = [...said, ...unsent];
  const { goTo, ...followingEnd } = useFollowedEnd<Entry>({
    final: entries.at(-1),
    ownId: unsent.at(-1)?.id,
    onFollowed: noteSeen,
  });

  const behind = online && loading.failure && (thread || entries.length > 0);
  const theirLatest = thread?.items.find((message) => !isMine(message));
  const unseen = unread > 0 && theirLatest && theirLatest.sentAt > seenUpTo;
  async function show(item: Said) {
    await goTo(item);
    // The list reports by position, so it misses an entry that took the place of one in view.
    noteSeen(item);
  }
  return (
    <Page title={`${t('chat.title')} ${request?.refNo ?? ''}`} onBack={navigation.goBack} fixed>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.chat}>
        <PagedList
          {...followingEnd}
          viewabilityConfigCallbackPairs={viewabilityConfigCallbackPairs}
          data={entries}
          renderItem={renderEntry}
          maintainVisibleContentPosition={keepAtBottom}
          onStartReached={older.run}
          ListHeaderComponent={
            <>
              {request?.departmentId && (
                <AppText size="detail" tone="mutedInk" centred>
                  {t('chat.writingTo', { department: department(request.departmentId) })}
                </AppText>
              )}
              <FailureNotice {...older} />
            </>
          }
          ListEmptyComponent={
            thread ? (
              <AppText tone="mutedInk" centred>
                {t('chat.empty')}
              </AppText>
            ) : (
              <LoadState {...loading} />
            )
          }
        />
        {behind && <ChatPrompt label={t('chat.behind')} onPress={loading.retry} />}
        {unseen && (
          <ChatPrompt label={t('notifications.message')} onPress={() => show(theirLatest)} />
        )}
        {request && <Composer request={request} />}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
