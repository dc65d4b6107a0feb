import type { Service } from '@complaints/contracts';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { announce } from '../../device/ui/screenReader';
import { filingSteps, type FilingStep } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { usePaletteStyles } from '../../theme/paletteStyles';

export type StepProps = Readonly<{ service: Service; onBack(): void }>;

type Props = StepProps & Readonly<{ step: FilingStep; footer?: ReactNode; children?: ReactNode }>;

/** The page around one step of a filing, which says how far along it is. */
export function StepPage({ service, step, children, ...page }: Props) {
  const { t } = useTranslation();
  const { fill } = usePaletteStyles();
  const reached = filingSteps.indexOf(step);
  const name = t(`filing.${step}`);
  const count = t('filing.step', { step: reached + 1, steps: filingSteps.length });
  useEffect(() => announce(`${count}: ${name}`), [count, name]);
  return (
    <Page {...page} title={t(`service.${service}.name`)} readOnly={step !== 'details'}>
      <View style={styles.progress}>
        <Row wrap style={styles.names}>
          <AppText role="heading" size="strong">
            {name}
          </AppText>
          <AppText size="detail" tone="mutedInk">
            {count}
          </AppText>
        </Row>
        <Row style={styles.progress}>
          {filingSteps.map((each, index) => (
            <View key={each} style={[styles.bar, index <= reached ? fill.action : fill.divider]} />
          ))}
        </Row>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { rowGap: 6, columnGap: 6 },
  names: { justifyContent: 'space-between', rowGap: 0 },
  bar: { flex: 1, height: 4, borderRadius: 2 },
});
