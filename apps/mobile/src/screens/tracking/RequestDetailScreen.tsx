import { useUnsentMessages } from '../../application/outbox/messages';
import { useRequest } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { LabelledValue } from '../../components/LabelledValue';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { leadingEvent } from '../../domain/timeline';
import { unreadOf } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useMarkRead } from '../shared/useMarkRead';
import { RequestRecord } from './RequestRecord';
import { SyncState } from './SyncState';
import { WhatMattersNow } from './WhatMattersNow';

function ChatButton({ requestId, onPress }: Readonly<{ requestId: string; onPress(): void }>) {
  const { t } = useTranslation();
  const unread = unreadOf(useRequest(requestId), 'message').length;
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
  const latest = useRequest(requestId);
  const unsent = useUnsentMessages(requestId).some(({ refusal }) => refusal);
  useMarkRead(requestId, 'status', latest?.events.at(-1)?.at);
  const openChat = () => navigation.navigate('Chat', { requestId });
  return (
    <Page
      title={t(latest ? `service.${latest.type}.name` : 'tabs.Requests')}
      onBack={navigation.goBack}
      readOnly
    >
      <SyncState />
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
            leading={leadingEvent(latest)}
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
      {latest && latest.events.length > 0 && <RequestRecord request={latest} />}
    </Page>
  );
}
