import { hasNeutralAnswer, statusName, type RequestSummary } from '@complaints/contracts';
import { StyleSheet } from 'react-native';

import { knownStatus } from '../domain/timeline';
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

type Props = Readonly<Pick<RequestSummary, 'type' | 'status'>>;

export const statusIcon = ({ type, status }: Props) =>
  icons[status === 'resolved' && hasNeutralAnswer(type) ? 'answered' : knownStatus(status)];

export function StatusChip(request: Props) {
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

const styles = StyleSheet.create({
  chip: {
    columnGap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.panel,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
});
