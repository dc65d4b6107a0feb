import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '../../components/Copy';
import { Row } from '../../components/layout';
import { announce } from '../../device/screenReader';
import { filingSteps, type FilingStep } from '../../domain/drafts';
import { useWords } from '../../i18n/words';
import { usePalette } from '../../theme/palette';

export function StepProgress({ step }: Readonly<{ step: FilingStep }>) {
  const { t } = useWords();
  const palette = usePalette();
  const reached = filingSteps.indexOf(step);
  const count = t('filing.step', { step: reached + 1, steps: filingSteps.length });
  const spoken = useRef(`${count}: ${t(`filing.${step}`)}`);
  useEffect(() => announce(spoken.current), []);
  return (
    <View style={styles.progress}>
      <Row wrap>
        <Copy role="heading" size="header">
          {t(`filing.${step}`)}
        </Copy>
        <Copy size="detail" tone="mutedInk">
          {count}
        </Copy>
      </Row>
      <Row style={styles.progress}>
        {filingSteps.map((each, index) => (
          <View
            key={each}
            style={[
              styles.bar,
              { backgroundColor: index <= reached ? palette.action : palette.field },
            ]}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { rowGap: 6, columnGap: 6 },
  bar: { flex: 1, height: 4, borderRadius: 2 },
});
