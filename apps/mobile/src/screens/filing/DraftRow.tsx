import type { Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFilingDraft, useIsSubmitted } from '../../application/filing/filing';
import { AppText } from '../../components/AppText';
import { AppIcon } from '../../components/AppIcon';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { GAP } from '../../theme/metrics';
import { SubmissionStatus } from '../outbox/SubmissionStatus';
import { serviceIcons } from '../shared/serviceIcons';

/** The list is what opens after a restart, so it must show that a draft has survived. */
export function DraftRow({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fill } = usePaletteStyles();
  const hasDraft = useFilingDraft(service, (draft) => !!draft?.updatedAt);
  const submitted = useIsSubmitted(service);
  if (!hasDraft) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Filing', { service })} style={styles.row}>
      <Panel style={fill.actionTint}>
        <Row>
          <AppIcon name={serviceIcons[service]} tone="action" />
          <Grow>
            <AppText size="strong">{t(`service.${service}.name`)}</AppText>
            {!submitted && <AppText size="detail">{t('filing.draft')}</AppText>}
            <SubmissionStatus service={service} />
          </Grow>
          <AppIcon name="chevron-right" />
        </Row>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: GAP } });
