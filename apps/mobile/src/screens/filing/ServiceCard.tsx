import type { Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { useId, useState } from 'react';
import { StyleSheet } from 'react-native';

import { discardDraft } from '../../application/filing/draftFiles';
import {
  beginFiling,
  useCanStartOver,
  useFilingDraft,
  useIsSubmitted,
} from '../../application/filing/filing';
import { useOpenLimitReached } from '../../application/tracking/requests';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider, Grow, Panel, Row, Touchable } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { GAP } from '../../theme/metrics';
import { SubmissionStatus } from '../outbox/SubmissionStatus';
import { BesideDrawing } from '../services/BesideDrawing';

export function ServiceCard({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentenceId = useId();
  const [asking, setAsking] = useState(false);
  const hasDraft = useFilingDraft(service, (draft) => !!draft?.updatedAt);
  const submitted = useIsSubmitted(service);
  const canStartOver = useCanStartOver(service);
  const atLimit = useOpenLimitReached(service) && !submitted;

  const name = t(`service.${service}.name`);
  const action = t(submitted ? 'filing.open' : hasDraft ? 'filing.continueDraft' : 'filing.start');
  const sentence = t(atLimit ? 'failure.openLimit' : `service.${service}.when`);
  // Someone with a draft knows what the service is for, and the room goes to Start over.
  const showsSentence = atLimit || !hasDraft;

  function open() {
    beginFiling(service);
    navigation.navigate('Filing', { service });
  }

  function startOver() {
    void discardDraft(service);
    open();
  }

  return (
    <Panel style={styles.card}>
      <Touchable
        aria-label={`${action}: ${name}`}
        {...(showsSentence && { accessibilityHint: sentence, 'aria-describedby': sentenceId })}
        onPress={open}
        style={[styles.button, !hasDraft && styles.roomy]}
      >
        <Row>
          <Grow>
            <BesideDrawing service={service}>
              <AppText size="header">{name}</AppText>
              {showsSentence && (
                <AppText id={sentenceId} size="compact" tone={atLimit ? 'attention' : 'mutedInk'}>
                  {sentence}
                </AppText>
              )}
              {hasDraft && !submitted && (
                <AppText size="strong" tone="action">
                  {action}
                </AppText>
              )}
            </BesideDrawing>
          </Grow>
          <AppIcon name="chevron-right" tone="mutedInk" />
        </Row>
      </Touchable>
      <SubmissionStatus service={service} style={styles.status} />
      {canStartOver && (
        <>
          <Divider />
          <Touchable
            aria-label={`${t('filing.startOver')}: ${name}`}
            onPress={() => setAsking(true)}
          >
            <AppText size="compact" centred>
              {t('filing.startOver')}
            </AppText>
          </Touchable>
        </>
      )}
      {asking && canStartOver && (
        <ConfirmDialog
          danger
          action={t('filing.startOver')}
          body={t('filing.startOverBody')}
          onConfirm={startOver}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  button: { padding: GAP, paddingEnd: 8 },
  roomy: { minHeight: 132 },
  status: { padding: GAP, paddingTop: 0 },
});
