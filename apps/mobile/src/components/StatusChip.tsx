import { hasNeutralAnswer, statusName, type RequestDetail } from '@complaints/contracts';
import { StyleSheet } from 'react-native';

import { knownStatus, shownStatuses } from '../domain/timeline';
import { useTranslation } from '../i18n/translation';
import { radii } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';
import { AppText } from './AppText';
import { AppIcon } from './AppIcon';
import { Row } from './layout';

const icons = {
  submitted: { name: 'tray-arrow-up', tone: 'mutedInk' },
  underReview: { name: 'progress-clock', tone: 'progress' },
  needsInfo: { name: 'help-circle-outline', tone: 'attention' },
  resolved: { name: 'check-circle-outline', tone: 'action' },
  answered: { name: 'email-outline', tone: 'ink' },
  rejected: { name: 'close-circle-outline', tone: 'alarm' },
  closed: { name: 'archive-outline', tone: 'mutedInk' },
  unknown: { name: 'information-outline', tone: 'mutedInk' },
} as const;

type Props = Readonly<Pick<RequestDetail, 'type' | 'status'>>;

export const statusIcon = ({ type, status }: Props) =>
  icons[status === 'resolved' && hasNeutralAnswer(type) ? 'answered' : knownStatus(status)];

function StatusChip(request: Props) {
  const icon = statusIcon(request);
  return (
    <Row style={[styles.chip, usePaletteStyles().edge[icon.tone]]}>
      <AppIcon {...icon} size="small" />
      <AppText size="tag" tone={icon.tone}>
        {statusName(request, useTranslation().language)}
      </AppText>
    </Row>
  );
}

type ChipsProps = Readonly<{ request: Props & Pick<RequestDetail, 'events'> }>;

export const StatusChips = ({ request }: ChipsProps) => (
  <Row wrap style={styles.chips}>
    {shownStatuses(request).map((status) => (
      <StatusChip key={status} type={request.type} status={status} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  chips: { columnGap: 6, rowGap: 4, maxWidth: '100%' },
  chip: {
    columnGap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.panel,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
});
