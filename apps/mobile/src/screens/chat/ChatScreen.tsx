import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useUnsentMessages } from '../../application/outbox/messages';
import { followRequest, useRequest } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { conversationOf, isMine, type Said } from '../../domain/conversation';
import type { MessageDraft } from '../../domain/drafts';
import { unreadOf } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useMarkRead } from '../shared/useMarkRead';
import { SyncState } from '../tracking/SyncState';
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
  const request = useRequest(requestId);
  const unread = unreadOf(request, 'message').length;
  const queued = useUnsentMessages(requestId);
  const { seenUpTo, noteSeen, viewabilityConfigCallbackPairs } = useSeenUpTo();
  useMarkRead(requestId, 'message', seenUpTo);
  useEffect(() => followRequest(requestId), [requestId]);

  const said = useMemo(() => (request ? conversationOf(request) : []), [request]);
  useSpokenArrivals(said);
  const unsent = queued.filter((draft) => !said.some(({ id }) => id === draft.id));
  const entries = [...said, ...unsent];
  const { goTo, ...followingEnd } = useFollowedEnd<Entry>({
    final: entries.at(-1),
    ownId: unsent.at(-1)?.id,
    onFollowed: noteSeen,
  });

  const theirLatest = request?.messages.filter((message) => !isMine(message)).at(-1);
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
          ListHeaderComponent={
            <>
              {request?.departmentId && (
                <AppText size="detail" tone="mutedInk" centred>
                  {t('chat.writingTo', { department: department(request.departmentId) })}
                </AppText>
              )}
            </>
          }
          ListEmptyComponent={
            <AppText tone="mutedInk" centred>
              {t('chat.empty')}
            </AppText>
          }
        />
        <SyncState />
        {unseen && (
          <ChatPrompt label={t('notifications.message')} onPress={() => show(theirLatest)} />
        )}
        {request && <Composer request={request} />}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
