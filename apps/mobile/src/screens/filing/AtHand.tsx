import { serviceStrings, type Service } from '@complaints/contracts';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { useTranslation } from '../../i18n/translation';
import { ServiceDrawing } from '../services/ServiceDrawing';

/** Opens a form with what it will ask for. */
export function AtHand({ service }: Readonly<{ service: Service }>) {
  const { t, language } = useTranslation();
  return (
    <Panel style={styles.panel}>
      <Row wrap>
        <ServiceDrawing service={service} size="medium" />
        <View style={styles.list}>
          <AppText size="strong">{t('filing.atHand')}</AppText>
          {serviceStrings[language].service[service].atHand.map((item) => (
            <Row key={item} style={styles.item}>
              <AppText aria-hidden size="compact" tone="action" style={styles.bullet}>
                •
              </AppText>
              <AppText size="compact">{item}</AppText>
            </Row>
          ))}
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12 },
  list: { flex: 1, minWidth: 180 },
  item: { alignItems: 'flex-start', columnGap: 6 },
  bullet: { flexShrink: 0 },
});
