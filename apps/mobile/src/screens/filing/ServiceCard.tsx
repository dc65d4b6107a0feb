import type { Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { discardDraft } from '../../application/filing/draftFiles';
import {
  beginFiling,
  useCanStartOver,
  useFilingDraft,
  useIsSubmitted,
} from '../../application/filing/filing';
import { useOpenLimitReached } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Panel, Row } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';
import { SubmissionStatus } from '../outbox/SubmissionStatus';
import { serviceIcons } from '../shared/serviceIcons';

export function ServiceCard({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const hasDraft = useFilingDraft(service, (draft) => !!draft?.updatedAt);
  const submitted = useIsSubmitted(service);
  const canStartOver = useCanStartOver(service);
  const atLimit = useOpenLimitReached(service);
  const name = t(`service.${service}.name`);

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
      <Row>
        <View style={[styles.badge, { backgroundColor: usePalette().actionTint }]}>
          <AppIcon name={serviceIcons[service]} tone="action" size="large" />
        </View>
        <AppText role="heading" size="header">
          {name}
        </AppText>
      </Row>
      <AppText>{t(`service.${service}.when`)}</AppText>
      <AppText size="detail" tone="mutedInk">
        {t(`service.${service}.atHand`)}
      </AppText>
      <SubmissionStatus service={service} />
      {!submitted && atLimit && (
        <AppText size="tag" tone="attention">
          {t('failure.openLimit')}
        </AppText>
      )}
      <Row wrap>
        <ActionButton
          label={t(hasDraft ? 'filing.continueDraft' : 'filing.start')}
          about={name}
          onPress={open}
        />
        {canStartOver && (
          <ActionButton
            look="plain"
            label={t('filing.startOver')}
            about={name}
            onPress={() => setAsking(true)}
          />
        )}
      </Row>
      {asking && (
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
  card: { gap: 8 },
  badge: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
