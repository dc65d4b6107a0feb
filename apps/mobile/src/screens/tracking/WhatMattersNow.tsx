import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LabelledValue } from '../../components/LabelledValue';
import { Panel } from '../../components/layout';
import { knownStatus, leadingEvent } from '../../domain/timeline';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { SentFile } from '../files/SentFile';
import { useDepartmentName } from '../shared/useDepartmentName';
import { AnswerLetter } from './AnswerLetter';

type Props = Readonly<{ request: TrackedRequest; onReply(): void }>;

/** The answer, or the department's question, or what the status means. */
export function WhatMattersNow({ request, onReply }: Props) {
  const { t } = useTranslation();
  const { edge } = usePaletteStyles();
  const department = useDepartmentName()(request.departmentId);
  const leading = leadingEvent(request);
  const asking = request.status === 'needsInfo';
  if (leading && !asking) return <AnswerLetter request={request} answer={leading} />;
  return (
    <Panel style={asking && [styles.asking, edge.attention]}>
      {leading && (
        <AppText role="heading" size="header">
          {t('tracking.question')}
        </AppText>
      )}
      <AppText typed selectable>
        {leading?.note ?? t(`meaning.${knownStatus(request.status)}`)}
      </AppText>
      {leading?.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
      <LabelledValue label={t('tracking.department')} value={department} />
      {asking && <ActionButton label={t('tracking.reply')} onPress={onReply} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ asking: { borderWidth: 2 } });
