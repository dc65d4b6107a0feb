import type { RequestDetail } from '@complaints/contracts';

import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Panel, Row } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { leadingEvent } from '../../domain/timeline';
import { useWords } from '../../i18n/words';
import { usePalette } from '../../theme/palette';

export function WhatMattersNow({
  request,
  onReply,
}: Readonly<{ request: RequestDetail; onReply(): void }>) {
  const { t } = useWords();
  const { actionTint } = usePalette();
  const leading = leadingEvent(request);
  const asking = request.status === 'needsInfo';
  return (
    <Panel style={leading?.toStatus === 'resolved' && { backgroundColor: actionTint }}>
      <Row>
        <StatusChip status={request.status} />
      </Row>
      {leading?.note ? (
        <>
          <Copy role="heading" size="header">
            {t(asking ? 'tracking.question' : 'tracking.answer')}
          </Copy>
          <Copy typed selectable>
            {leading.note}
          </Copy>
        </>
      ) : (
        <Copy>{t(`meaning.${request.status}`)}</Copy>
      )}
      {asking && <ActionButton label={t('tracking.reply')} onPress={onReply} />}
    </Panel>
  );
}
