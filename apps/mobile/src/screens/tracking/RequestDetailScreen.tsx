import { useHasUnsentMessage } from '../../application/tracking/chat';
import { useUnreadMessageCount } from '../../application/tracking/notifications';
import { openRequest, useRequests } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { LabelledValue } from '../../components/LabelledValue';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { leadingEvent } from '../../domain/timeline';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { RequestRecord } from './RequestRecord';
import { SyncState } from './SyncState';
import { WhatMattersNow } from './WhatMattersNow';

function ChatButton({ requestId, onPress }: Readonly<{ requestId: string; onPress(): void }>) {
  const { t } = useTranslation();
  const unread = useUnreadMessageCount(requestId);
  return (
    <ActionButton
      look="outlined"
      icon="message-text-outline"
      label={t('tracking.openChat') + (unread ? ` (${unread})` : '')}
      onPress={onPress}
    />
  );
}

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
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
          <LabelledValue label={t('tracking.reference')} value={latest.refNo} />
          <LabelledValue
            label={t('tracking.department')}
            value={departmentName(latest.departmentId)}
          />
          <ChatButton requestId={requestId} onPress={openChat} />
        </>
      )}
      {!current && <LoadState {...loading} />}
      {detail && <RequestRecord request={detail} />}
    </Page>
  );
}
