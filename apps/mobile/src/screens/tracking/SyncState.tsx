import { useConnection } from '../../application/connection';
import { useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { FailureNotice } from '../../components/Notice';
import { useWords } from '../../i18n/words';
import type { useAction } from '../shared/useAction';

/** Says when what is shown may be out of date. */
export function SyncState({ failure, retry }: ReturnType<typeof useAction>) {
  const { t, moment } = useWords();
  const online = useConnection((connection) => connection.online);
  const syncedAt = useRequests((requests) => requests.syncedAt);
  if (online)
    return failure?.code === 'offline' ? null : <FailureNotice failure={failure} retry={retry} />;
  return (
    syncedAt && (
      <Copy size="tag" tone="attention">
        {t('app.lastSynced', { time: moment(syncedAt) })}
      </Copy>
    )
  );
}
