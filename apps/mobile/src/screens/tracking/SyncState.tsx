import { refresh, useSyncState } from '../../application/tracking/pull';
import { AppText } from '../../components/AppText';
import { FailureNotice } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';
import { LoadState } from '../shared/LoadState';

/** Says when what is shown may be out of date. */
export function SyncState() {
  const { t, moment } = useTranslation();
  const { syncedAt, failure } = useSyncState();
  if (!syncedAt) return <LoadState failure={failure} retry={refresh} />;
  if (failure?.code !== 'offline') return <FailureNotice failure={failure} retry={refresh} />;
  return (
    <AppText size="tag" tone="attention">
      {t('app.lastSynced', { time: moment(syncedAt) })}
    </AppText>
  );
}
