import { useEffect, useState } from 'react';

import { copyText } from '../../application/deviceActions';
import { useRequest } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../shared/useAction';

export function ConfirmationScreen({ navigation, route }: ScreenProps<'Confirmation'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const refNo = useRequest(requestId)?.refNo ?? '';
  const [copied, setCopied] = useState(false);
  const copying = useAction(async () => {
    await copyText(refNo);
    setCopied(true);
    announce(t('filing.copied'));
  });

  useEffect(() => announce(`${t('tracking.reference')}: ${refNo}`), [refNo, t]);

  function track() {
    navigation.popTo('Tabs', { screen: 'Requests' });
    navigation.navigate('RequestDetail', { requestId });
  }

  return (
    <Page title={t('filing.received')} readOnly>
      <IllustratedMessage picture="tracking">
        <Panel>
          <AppText size="detail" tone="mutedInk" centred>
            {t('tracking.reference')}
          </AppText>
          <AppText size="title" typed centred selectable>
            {refNo}
          </AppText>
          <ActionButton
            look="outlined"
            icon={copied ? 'check' : 'content-copy'}
            label={t(copied ? 'filing.copied' : 'filing.copy')}
            onPress={copying.run}
          />
        </Panel>
        <FailureNotice {...copying} />
        <AppText centred>{t('filing.whatNext')}</AppText>
      </IllustratedMessage>
      <ActionButton label={t('filing.track')} onPress={track} />
    </Page>
  );
}
