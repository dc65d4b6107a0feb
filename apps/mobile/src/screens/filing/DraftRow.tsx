import { serviceDefinitions, type Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFilingDraft, useIsSubmitted } from '../../application/filing/filing';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Grow, Panel, Row, Touchable } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { GAP } from '../../theme/metrics';
import { usePaletteStyles } from '../../theme/paletteStyles';
import { SubmissionStatus } from '../outbox/SubmissionStatus';
import { ServiceDrawing } from '../services/ServiceDrawing';
import { useRequestTitle } from '../services/useRequestTitle';

/** The list is what opens after a restart, so it must show that a draft has survived. */
export function DraftRow({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fill, edge } = usePaletteStyles();
  const hasDraft = useFilingDraft(service, (draft) => !!draft?.updatedAt);
  const submitted = useIsSubmitted(service);
  const { subjectField } = serviceDefinitions[service];
  const typed = useFilingDraft(service, (draft) => draft?.values[subjectField]);
  const fields = { [subjectField]: typeof typed === 'string' ? typed.trim() : null };
  const { name, subject } = useRequestTitle({ type: service, fields });
  if (!hasDraft) return null;
  return (
    <Panel style={[styles.row, fill.ground, edge.outline]}>
      <Touchable onPress={() => navigation.navigate('Filing', { service })} style={styles.button}>
        <Row>
          <ServiceDrawing service={service} />
          <Grow>
            <AppText size="strong">{name}</AppText>
            {subject && (
              <AppText size="compact" typed pageAligned>
                {subject}
              </AppText>
            )}
            {!submitted && (
              <AppText size="detail" tone="mutedInk">
                {t('filing.draft')}
              </AppText>
            )}
          </Grow>
          <AppIcon name="chevron-right" tone="mutedInk" />
        </Row>
      </Touchable>
      <SubmissionStatus service={service} style={styles.status} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Dashed, so that it is not taken for a request that has been filed.
  row: { marginBottom: GAP, padding: 0, gap: 0, borderWidth: 1, borderStyle: 'dashed' },
  button: { padding: GAP },
  status: { padding: GAP, paddingTop: 0 },
});
