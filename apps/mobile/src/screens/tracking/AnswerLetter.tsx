import type { StatusEvent } from '@complaints/contracts';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LabelledValue } from '../../components/LabelledValue';
import { Divider, Panel, Row } from '../../components/layout';
import { autoCloseTime } from '../../domain/timeline';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { SentFile } from '../files/SentFile';
import { useRequestTitle } from '../services/useRequestTitle';
import { useDepartmentName } from '../shared/useDepartmentName';
import { useAuthority } from '../shared/useFreshContent';

type Props = Readonly<{ request: TrackedRequest; answer: StatusEvent }>;

export function AnswerLetter({ request, answer }: Props) {
  const { t, day } = useTranslation();
  const { fill, edge } = usePaletteStyles();
  const { subject } = useRequestTitle(request);
  const closedAt = request.events.find(({ toStatus }) => toStatus === 'closed')?.at;
  return (
    <Panel style={[styles.paper, fill.field, edge.divider]}>
      <View>
        <AppText size="strong" typed centred>
          {useAuthority().name}
        </AppText>
        <AppText size="detail" tone="mutedInk" centred>
          {useDepartmentName()(answer.departmentId)}
        </AppText>
      </View>
      <Divider />
      <AppText role="heading" size="header">
        {t('tracking.answer')}
      </AppText>
      <Row wrap style={styles.heading}>
        {subject && <LabelledValue label={t('tracking.about')} value={subject} />}
        <LabelledValue label={t('letter.date')} value={day(answer.at)} />
      </Row>
      <AppText typed selectable>
        {answer.note ?? ''}
      </AppText>
      {answer.attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
      <Divider />
      <View>
        <AppText role="heading" size="tag">
          {t('letter.next')}
        </AppText>
        <AppText size="compact" tone="mutedInk">
          {t(closedAt ? 'letter.closed' : 'letter.open', {
            date: day(closedAt ?? autoCloseTime(answer)),
          })}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  paper: { borderWidth: 1 },
  heading: { alignItems: 'flex-start', columnGap: 32 },
});
