import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useConnection } from '../../application/connection';
import { useRequests } from '../../application/requests';
import { Copy } from '../../components/Copy';
import { FailureNotice, type FailureProps } from '../../components/Notice';
import { useWords } from '../../i18n/words';

// A covered screen stays mounted, and would speak its failure over the one in front.
function FailureInFront(props: FailureProps) {
  const { t } = useWords();
  return (
    useIsFocused() && (
      <View style={styles.failure}>
        <FailureNotice {...props} />
        <Copy size="tag" tone="attention">
          {t('app.outOfDate')}
        </Copy>
      </View>
    )
  );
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

const styles = StyleSheet.create({ failure: { gap: 8, marginBottom: 4 } });
