import type { Status } from '@complaints/contracts';
import { StyleSheet } from 'react-native';

import { useWords } from '../i18n/words';
import { radii } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import type { Tone } from '../theme/palette';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './layout';

export const statusLooks: Record<Status, { name: GlyphName; tone: Tone }> = {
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
    <Row style={[styles.chip, usePaint().edge[look.tone]]}>
      <Glyph {...look} size="small" />
      <Copy size="tag" tone={look.tone}>
        {useWords().t(`status.${status}`)}
      </Copy>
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
