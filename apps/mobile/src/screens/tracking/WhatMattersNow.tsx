import type { Status, StatusEvent } from '@complaints/contracts';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { StatusChip } from '../../components/StatusChip';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ status: Status; leading?: StatusEvent; onReply(): void }>;

export function WhatMattersNow({ status, leading, onReply }: Props) {
  const { t } = useTranslation();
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
          <AppText role="heading" size="header">
            {t(asking ? 'tracking.question' : 'tracking.answer')}
          </AppText>
          <AppText typed selectable>
            {leading.note}
          </AppText>
        </>
      ) : (
        <AppText>{t(`meaning.${status}`)}</AppText>
      )}
      {asking && <ActionButton label={t('tracking.reply')} onPress={onReply} />}
    </Panel>
  );
}
