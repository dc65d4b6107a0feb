import { useIsFocused } from '@react-navigation/native';

import { useConnection } from '../../application/connection';
import { useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { FailureNotice, type FailureProps } from '../../components/Notice';
import { useWords } from '../../i18n/words';

// A covered screen stays mounted, and would speak its failure over the one in front.
function FailureInFront(props: FailureProps) {
  return useIsFocused() && <FailureNotice {...props} />;
}

/** Says when what is shown may be out of date. */
export function SyncState({ failure, retry }: FailureProps) {
  const { t, moment } = useWords();
  const online = useConnection((connection) => connection.online);
  const syncedAt = useRequests((requests) => requests.syncedAt);
  if (online && failure?.code !== 'offline') {
    return failure && <FailureInFront failure={failure} retry={retry} />;
  }
  return (
    syncedAt && (
      <Copy size="tag" tone="attention">
        {t('app.lastSynced', { time: moment(syncedAt) })}
      </Copy>
    )
  );
}
