import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyText } from '../../application/deviceActions';
import { dismissJustFiled } from '../../application/outbox/status';
import { useRequest } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Divider, Panel, Row } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ReferenceNumber } from '../../components/ReferenceNumber';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationOffer, TextOffer } from '../news/UpdateOffers';
import { BesideDrawing } from '../services/BesideDrawing';
import { useRequestTitle } from '../services/useRequestTitle';
import { useAction } from '../shared/useAction';
import { SaveCopyButton } from '../tracking/SaveCopyButton';

const nextSteps = [
  ['assigned', 'progress-clock'],
  ['questions', 'message-text-outline'],
  ['answer', 'file-document-outline'],
] as const;

export function ConfirmationScreen({ navigation, route }: ScreenProps<'Confirmation'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const refNo = request?.refNo ?? '';
  const { name, subject } = useRequestTitle(request);
  const [copied, setCopied] = useState(false);
  const copying = useAction(async () => {
    await copyText(refNo);
    setCopied(true);
    announce(t('filing.copied'));
  });

  useEffect(() => dismissJustFiled(requestId), [requestId]);
  useEffect(() => announce(`${t('tracking.reference')}: ${refNo}`), [refNo, t]);

  function track() {
    navigation.popTo('Tabs', { screen: 'Requests' });
    navigation.navigate('RequestDetail', { requestId });
  }

  return (
    <Page
      title={t('filing.received')}
      readOnly
      footer={<ActionButton label={t('filing.track')} onPress={track} />}
    >
      <Panel style={styles.receipt}>
        {request && (
          <BesideDrawing service={request.type}>
            <AppText size="header">{name}</AppText>
            {subject && (
              <AppText typed pageAligned>
                {subject}
              </AppText>
            )}
          </BesideDrawing>
        )}
        <Divider />
        <Row wrap>
          <View style={styles.reference}>
            <AppText size="detail" tone="mutedInk">
              {t('tracking.reference')}
            </AppText>
            <ReferenceNumber size="header" selectable>
              {refNo}
            </ReferenceNumber>
          </View>
          <ActionButton
            look="outlined"
            icon={copied ? 'check' : 'content-copy'}
            label={t(copied ? 'filing.copied' : 'filing.copy')}
            onPress={copying.run}
          />
        </Row>
        {request && <SaveCopyButton request={request} />}
      </Panel>
      <FailureNotice {...copying} />
      <NotificationOffer />
      <TextOffer refNo={refNo} />
      <View style={styles.next}>
        <AppText role="heading" size="strong">
          {t('filing.whatNext')}
        </AppText>
        {nextSteps.map(([step, icon]) => (
          <Row key={step}>
            <AppIcon name={icon} tone="action" />
            <AppText size="compact">{t(`filing.next.${step}`)}</AppText>
          </Row>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  receipt: { padding: 10 },
  reference: { flexGrow: 1, maxWidth: '100%' },
  next: { gap: 8 },
});
