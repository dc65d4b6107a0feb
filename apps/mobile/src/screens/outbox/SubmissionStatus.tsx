import type { Service } from '@complaints/contracts';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { cancelFiling, useFilingDraft } from '../../application/filing/filing';
import { useSyncState } from '../../application/tracking/pull';
import { useOpenLimitReached } from '../../application/tracking/requests';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../i18n/translation';
import { RefusalCause } from './RefusalCause';
import { SendingProgress } from './SendingProgress';

type Props = Readonly<{ service: Service; style?: StyleProp<ViewStyle> }>;

/** What became of Submit, the same on the review, the card and the list. */
export function SubmissionStatus({ service, style }: Props) {
  const { t } = useTranslation();
  // Typing in an ordinary draft redraws nothing here.
  const draft = useFilingDraft(service, (each) => (each?.queuedAt || each?.refusal ? each : null));
  const atLimit = useOpenLimitReached(service);
  const hasRoomAgain = useSyncState().state === 'current' && !atLimit;
  if (!draft || (draft.refusal?.code === 'openLimit' && hasRoomAgain)) return null;
  return (
    <View style={[styles.status, style]}>
      {draft.refusal ? (
        <RefusalCause title={t('outbox.refused')} code={draft.refusal.code} />
      ) : (
        <>
          <AppText size="tag" tone="attention">
            {t('outbox.notFiled')}
          </AppText>
          <SendingProgress draft={draft} onCancel={() => cancelFiling(service)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: 6 } });
