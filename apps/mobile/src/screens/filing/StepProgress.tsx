import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { announce } from '../../device/ui/screenReader';
import { filingSteps, type FilingStep } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { usePalette } from '../../theme/palette';

export function StepProgress({ step }: Readonly<{ step: FilingStep }>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const reached = filingSteps.indexOf(step);
  const count = t('filing.step', { step: reached + 1, steps: filingSteps.length });
  const spoken = useRef(`${count}: ${t(`filing.${step}`)}`);
  useEffect(() => announce(spoken.current), []);
  return (
    <View style={styles.progress}>
      <Row wrap>
        <AppText role="heading" size="header">
          {t(`filing.${step}`)}
        </AppText>
        <AppText size="detail" tone="mutedInk">
          {count}
        </AppText>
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
