import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useConnection } from '../../application/session/connection';
import { useRequests } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { FailureNotice, type FailureProps } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';

// A covered screen stays mounted, and would speak its failure over the one in front.
function FailureInFront(props: FailureProps) {
  const { t } = useTranslation();
  return (
    useIsFocused() && (
      <View style={styles.failure}>
        <FailureNotice {...props} />
        <AppText size="tag" tone="attention">
          {t('app.outOfDate')}
        </AppText>
      </View>
    )
  );
}

/** Says when what is shown may be out of date. */
export function SyncState({ failure, retry }: FailureProps) {
  const { t, moment } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const syncedAt = useRequests((requests) => requests.syncedAt);
  if (online && failure?.code !== 'offline') {
    return failure && <FailureInFront failure={failure} retry={retry} />;
  }
  return (
    syncedAt && (
      <AppText size="tag" tone="attention">
        {t('app.lastSynced', { time: moment(syncedAt) })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({ failure: { gap: 8, marginBottom: 4 } });
