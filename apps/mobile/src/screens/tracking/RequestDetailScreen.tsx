import type { RequestDetail } from '@complaints/contracts';

import { useNotifications } from '../../application/notifications';
import { openRequest, useRequests } from '../../application/requests';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/layout';
import { Page } from '../../components/Page';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { SentFile } from '../files/SentFile';
import { LoadState } from '../shared/LoadState';
import { useAnswers } from '../shared/useAnswers';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useLoading } from '../shared/useLoading';
import { useMarkRead } from '../shared/useMarkRead';
import { SyncState } from './SyncState';
import { Timeline } from './Timeline';
import { WhatMattersNow } from './WhatMattersNow';

function RequestBody({ request, onChat }: Readonly<{ request: RequestDetail; onChat(): void }>) {
  const { t } = useWords();
  const answers = useAnswers(request.type, request.fields);
  const unread = useNotifications(
    ({ items }) =>
      items.filter((item) => item.requestId === request.id && item.kind === 'message' && !item.read)
        .length
  );
  return (
    <>
      <WhatMattersNow request={request} onReply={onChat} />
      <Fact label={t('tracking.reference')} value={request.refNo} />
      <Fact label={t('tracking.department')} value={useDepartmentName()(request.departmentId)} />
      <ActionButton
        look="outlined"
        glyph="message-text-outline"
        label={t('tracking.openChat') + (unread ? ` (${unread})` : '')}
        onPress={onChat}
      />
      <Copy role="heading" size="header">
        {t('tracking.timeline')}
      </Copy>
      <Timeline request={request} />
      <Copy role="heading" size="header">
        {t('tracking.submitted')}
      </Copy>
      <Panel>
        {answers.map(({ name, ...answer }) => (
          <Fact key={name} {...answer} />
        ))}
      </Panel>
      {request.attachments.length > 0 && (
        <Copy role="heading" size="header">
          {t('filing.attachments')}
        </Copy>
      )}
      {request.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
    </>
  );
}

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const { t } = useWords();
  const { requestId } = route.params;
  const request = useRequests(({ details }) => details[requestId]);
  const service = useRequests(({ items }) => items.find(({ id }) => id === requestId)?.type);
  const loading = useLoading(() => openRequest(requestId));
  useMarkRead(requestId, 'status', request?.updatedAt);
  return (
    <Page
      title={t(service ? `service.${service}.name` : 'tabs.Requests')}
      onBack={navigation.goBack}
    >
      {request ? <SyncState {...loading} /> : <LoadState {...loading} />}
      {request && (
        <RequestBody request={request} onChat={() => navigation.navigate('Chat', { requestId })} />
      )}
    </Page>
  );
}
