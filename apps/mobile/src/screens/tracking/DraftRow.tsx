import type { Service } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFilingDraft } from '../../application/filing';
import { Copy } from '../../components/Copy';
import { Glyph } from '../../components/Glyph';
import { Grow, Panel, Row, Tap } from '../../components/layout';
import { useWords } from '../../i18n/words';
import { usePaint } from '../../theme/paint';
import { GAP } from '../../theme/metrics';
import { serviceGlyphs } from '../shared/serviceGlyphs';

/** The list is what opens after a restart, so it must show that a draft has survived. */
export function DraftRow({ service }: Readonly<{ service: Service }>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { fill } = usePaint();
  const state = useFilingDraft(
    service,
    (draft) => draft?.updatedAt && (draft.frozenBody ? 'awaitingReceipt' : 'draft')
  );
  if (!state) return null;
  return (
    <Tap onPress={() => navigation.navigate('Filing', { service })} style={styles.row}>
      <Panel style={fill.actionTint}>
        <Row>
          <Glyph name={serviceGlyphs[service]} tone="action" />
          <Grow>
            <Copy size="strong">{t(`service.${service}.name`)}</Copy>
            <Copy size="detail">{t(`filing.${state}`)}</Copy>
          </Grow>
          <Glyph name="chevron-right" />
        </Row>
      </Panel>
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: GAP } });
