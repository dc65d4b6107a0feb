import type { Status } from '@complaints/contracts';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../i18n/translation';
import { radii } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import { AppIcon, type IconName } from './AppIcon';
import { Row } from './layout';

export const statusLooks: Record<Status, { name: IconName; tone: Tone }> = {
  submitted: { name: 'tray-arrow-up', tone: 'ink' },
  underReview: { name: 'progress-clock', tone: 'ink' },
  needsInfo: { name: 'help-circle-outline', tone: 'attention' },
  resolved: { name: 'check-circle-outline', tone: 'action' },
  rejected: { name: 'close-circle-outline', tone: 'alarm' },
  closed: { name: 'archive-outline', tone: 'mutedInk' },
};

export function StatusChip({ status }: Readonly<{ status: Status }>) {
  const look = statusLooks[status];
  return (
    <Row style={[styles.chip, usePaletteStyles().edge[look.tone]]}>
      <AppIcon {...look} size="small" />
      <AppText size="tag" tone={look.tone}>
        {useTranslation().t(`status.${status}`)}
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
