import { useHasUnsentMessage } from '../../application/chat';
import { useUnreadMessageCount } from '../../application/notifications';
import { openRequest, useRequests } from '../../application/requests';
import { ActionButton } from '../../components/ActionButton';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { leadingEvent } from '../../domain/timeline';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { RequestRecord } from './RequestRecord';
import { SyncState } from './SyncState';
import { WhatMattersNow } from './WhatMattersNow';

function ChatButton({ requestId, onPress }: Readonly<{ requestId: string; onPress(): void }>) {
  const { t } = useWords();
  const unread = useUnreadMessageCount(requestId);
  return (
    <ActionButton
      look="outlined"
      glyph="message-text-outline"
      label={t('tracking.openChat') + (unread ? ` (${unread})` : '')}
      onPress={onPress}
    />
  );
}

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const { t } = useWords();
  const { requestId } = route.params;
  const departmentName = useDepartmentName();
  const detail = useRequests(({ details }) => details[requestId]);
  const listed = useRequests(({ items }) => items.find(({ id }) => id === requestId));
  const loading = useLoading(() => openRequest(requestId));
  const unsent = useHasUnsentMessage(requestId);
  useMarkRead(requestId, 'status', detail?.updatedAt);

  // The list's row is at hand before the detail, and may know of a later status.
  const latest = detail && detail.updatedAt >= (listed?.updatedAt ?? '') ? detail : listed;
  const current = detail?.status === latest?.status ? detail : undefined;
  const openChat = () => navigation.navigate('Chat', { requestId });
  return (
    <Page
      title={t(latest ? `service.${latest.type}.name` : 'tabs.Requests')}
      onBack={navigation.goBack}
      readOnly
    >
      {current && <SyncState {...loading} />}
      {detail && detail !== latest && loading.failure && (
        <Notice tone="attention" text={t('tracking.newerUpdate')} />
      )}
      {unsent && (
        <Notice tone="attention" text={t('tracking.unsent')}>
          <ActionButton
            look="outlined"
            label={t('files.open')}
            about={t('chat.title')}
            onPress={openChat}
          />
        </Notice>
      )}
      {latest && (
        <>
          <WhatMattersNow
            status={latest.status}
            leading={current && leadingEvent(current)}
            onReply={openChat}
          />
          <Fact label={t('tracking.reference')} value={latest.refNo} />
          <Fact label={t('tracking.department')} value={departmentName(latest.departmentId)} />
          <ChatButton requestId={requestId} onPress={openChat} />
        </>
      )}
      {!current && <LoadState {...loading} />}
      {detail && <RequestRecord request={detail} />}
    </Page>
  );
}
