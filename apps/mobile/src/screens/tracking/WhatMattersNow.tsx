import type { Status, StatusEvent } from '@complaints/contracts';

import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Panel, Row } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { useWords } from '../../i18n/words';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ status: Status; leading?: StatusEvent; onReply(): void }>;

export function WhatMattersNow({ status, leading, onReply }: Props) {
  const { t } = useWords();
  const { actionTint } = usePalette();
  const asking = status === 'needsInfo';
  return (
    <Panel style={leading?.toStatus === 'resolved' && { backgroundColor: actionTint }}>
      <Row wrap>
        {status === 'closed' && leading && <StatusChip status={leading.toStatus} />}
        <StatusChip status={status} />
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
        <Copy>{t(`meaning.${status}`)}</Copy>
      )}
      {asking && <ActionButton label={t('tracking.reply')} onPress={onReply} />}
    </Panel>
  );
}
