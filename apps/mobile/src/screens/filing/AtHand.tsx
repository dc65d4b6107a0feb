import { serviceStrings, type Service } from '@complaints/contracts';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { BesideDrawing } from '../services/BesideDrawing';

/** Opens a form with what it will ask for. */
export function AtHand({ service }: Readonly<{ service: Service }>) {
  const { t, language } = useTranslation();
  return (
    <Panel style={styles.panel}>
      <BesideDrawing service={service}>
        <AppText size="strong">{t('filing.atHand')}</AppText>
        {serviceStrings[language].service[service].atHand.map((item) => (
          <Row key={item} style={styles.item}>
            <AppText aria-hidden size="compact" tone="action" style={styles.bullet}>
              •
            </AppText>
            <AppText size="compact">{item}</AppText>
          </Row>
        ))}
      </BesideDrawing>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12 },
  item: { alignItems: 'flex-start', columnGap: 6 },
  bullet: { flexShrink: 0 },
});
