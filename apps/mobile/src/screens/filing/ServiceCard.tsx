import type { Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { discardDraft } from '../../application/draftFiles';
import { beginFiling, useFilingDraft } from '../../application/filing';
import { useOpenLimitReached } from '../../application/requests';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Copy } from '../../components/Copy';
import { Glyph } from '../../components/Glyph';
import { Panel, Row } from '../../components/layout';
import { useWords } from '../../i18n/words';
import { usePalette } from '../../theme/palette';
import { serviceGlyphs } from '../shared/serviceGlyphs';

export function ServiceCard({ service }: Readonly<{ service: Service }>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const hasDraft = useFilingDraft(service, (draft) => !!draft?.updatedAt);
  const unconfirmed = useFilingDraft(service, (draft) => !!draft?.frozenBody);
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
          <Glyph name={serviceGlyphs[service]} tone="action" size="large" />
        </View>
        <Copy role="heading" size="header">
          {name}
        </Copy>
      </Row>
      <Copy>{t(`service.${service}.when`)}</Copy>
      <Copy size="detail" tone="mutedInk">
        {t(`service.${service}.atHand`)}
      </Copy>
      {unconfirmed && (
        <Copy size="tag" tone="attention">
          {t('filing.unconfirmed')}
        </Copy>
      )}
      {!unconfirmed && atLimit && (
        <Copy size="tag" tone="attention">
          {t('failure.openLimit')}
        </Copy>
      )}
      <Row wrap>
        <ActionButton
          label={t(hasDraft ? 'filing.continueDraft' : 'filing.start')}
          about={name}
          onPress={open}
        />
        {hasDraft && !unconfirmed && (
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
