import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  loadOlderMessages,
  openThread,
  useMessageDrafts,
  useThreads,
} from '../../application/chat';
import { useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useAction } from '../shared/useAction';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { SentBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';

const keepAtBottom = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { t } = useWords();
  const { requestId } = route.params;
  const request = useRequests(({ items }) => items.find(({ id }) => id === requestId));
  const thread = useThreads((threads) => threads[requestId]);
  const queued = useMessageDrafts(requestId, 'queued');
  const loading = useLoading(() => openThread(requestId));
  const older = useAction(() => loadOlderMessages(requestId));
  useMarkRead(requestId, 'message', thread?.items[0]?.sentAt);

  const sent = [...(thread?.items ?? [])].reverse();
  const unsent = queued.filter((draft) => !sent.some(({ id }) => id === draft.id));
  return (
    <Page title={`${t('chat.title')} ${request?.refNo ?? ''}`} onBack={navigation.goBack} fixed>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.chat}>
        <PagedList
          data={[...sent, ...unsent]}
          renderItem={({ item }) =>
            'kind' in item ? <UnsentBubble draft={item} /> : <SentBubble message={item} />
          }
          maintainVisibleContentPosition={keepAtBottom}
          onStartReached={older.run}
          ListHeaderComponent={<FailureNotice {...older} />}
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
