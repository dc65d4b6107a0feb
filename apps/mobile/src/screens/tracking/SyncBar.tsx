import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { refresh, useSyncState } from '../../application/tracking/pull';
import { useTracking } from '../../application/tracking/requests';
import { useIsOpen } from '../../application/session/session';
import { IconButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Delayed } from '../../components/Delayed';
import { Grow, Row } from '../../components/layout';
import { Spinner } from '../../components/Spinner';
import { useTranslation } from '../../i18n/translation';
import { FIXED_TEXT_SCALE, GUTTER } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { useOwnOfflineNotice } from '../shared/AppBanners';
import { useSpoken } from '../shared/useSpoken';

const SLOW_SYNC_MS = 2500;
const fixedScale = { maxFontSizeMultiplier: FIXED_TEXT_SCALE };

/** Says when the copy may be behind. It sits under the content, which so stays where it is. */
export function SyncBar() {
  const { t, moment } = useTranslation();
  const { fill, edge } = usePaletteStyles();
  const { state, syncedAt, failure } = useSyncState();
  const title = t(
    failure ? (failure.code === 'offline' ? 'app.offline' : 'sync.failed') : 'sync.updating'
  );
  useOwnOfflineNotice();
  useSpoken(failure && title);
  if (!useIsOpen() || state === 'current') return null;

  const bar = (
    <Row style={[styles.bar, fill.panel, edge.divider]}>
      <Grow>
        <AppText size="tag" tone={failure ? 'attention' : 'ink'} {...fixedScale}>
          {title}
        </AppText>
        <AppText size="detail" tone="mutedInk" {...fixedScale}>
          {syncedAt ? t('sync.lastUpdated', { time: moment(syncedAt) }) : t('sync.never')}
        </AppText>
      </Grow>
      {failure && <IconButton icon="refresh" label={t('app.retry')} onPress={refresh} />}
    </Row>
  );
  return failure ? bar : <Delayed ms={SLOW_SYNC_MS}>{bar}</Delayed>;
}

/** A copy from before the change feed has a time but no cursor, and may lack anything. */
export const useIsCopyWhole = () => useTracking(({ cursor, syncedAt }) => !!cursor && !!syncedAt);

/** For words that say there is nothing, which only a whole copy can know. */
export function OnceSynced({ children }: Readonly<{ children: ReactNode }>) {
  const { failure } = useSyncState();
  if (useIsCopyWhole()) return children;
  return (
    !failure && (
      <Delayed>
        <Spinner />
      </Delayed>
    )
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: GUTTER, paddingEnd: 8, paddingVertical: 4, borderTopWidth: 1 },
});
