import type { Message } from '@complaints/contracts';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  loadOlderMessages,
  openThread,
  useMessageDrafts,
  useThreads,
} from '../../application/chat';
import { openRequest, useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { conversationOf, type Question } from '../../domain/conversation';
import type { MessageDraft } from '../../domain/drafts';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useAction } from '../shared/useAction';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { QuestionBubble, SentBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';
import { useFollowedEnd } from './useFollowedEnd';
import { useSpokenMessages } from './useSpokenMessages';

const keepAtBottom = { startRenderingFromBottom: true };

type Entry = Message | Question | MessageDraft;

function renderEntry({ item }: { item: Entry }) {
  if ('kind' in item) return <UnsentBubble draft={item} />;
  return 'sentAt' in item ? <SentBubble message={item} /> : <QuestionBubble question={item} />;
}

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useWords();
  const { requestId } = route.params;
  const department = useDepartmentName();
  const request = useRequests(({ items }) => items.find(({ id }) => id === requestId));
  const events = useRequests(({ details }) => details[requestId]?.events);
  const thread = useThreads((threads) => threads[requestId]);
  const queued = useMessageDrafts(requestId, 'queued');
  const loading = useLoading(() => Promise.all([openThread(requestId), openRequest(requestId)]));
  const older = useAction(() => loadOlderMessages(requestId));
  useMarkRead(requestId, 'message', thread?.items[0]?.sentAt);
  useSpokenMessages(thread?.items);

  // Questions wait for the messages, so that the list starts at its true end.
  const said = thread || loading.failure ? conversationOf(thread, events ?? []) : [];
  const unsent = queued.filter((draft) => !said.some(({ id }) => id === draft.id));
  const entries = [...said, ...unsent];
  const followingEnd = useFollowedEnd<Entry>(entries.at(-1)?.id);
  return (
    <Page title={`${t('chat.title')} ${request?.refNo ?? ''}`} onBack={navigation.goBack} fixed>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.chat}>
        <PagedList
          {...followingEnd}
          data={entries}
          renderItem={renderEntry}
          maintainVisibleContentPosition={keepAtBottom}
          onStartReached={older.run}
          ListHeaderComponent={
            <>
              {request?.departmentId && (
                <Copy size="detail" tone="mutedInk" centred>
                  {t('chat.writingTo', { department: department(request.departmentId) })}
                </Copy>
              )}
              <FailureNotice {...older} />
            </>
          }
          ListEmptyComponent={
            thread ? (
              <Copy tone="mutedInk" centred>
                {t('chat.empty')}
              </Copy>
            ) : (
              <LoadState {...loading} />
            )
          }
        />
        {request && <Composer request={request} />}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({ chat: { flex: 1 } });
