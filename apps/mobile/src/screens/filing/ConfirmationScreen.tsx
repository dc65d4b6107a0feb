import { useEffect, useState } from 'react';

import { copyText } from '../../application/deviceActions';
import { useRequests } from '../../application/requests';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Panel } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Poster } from '../../components/Poster';
import { announce } from '../../device/screenReader';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../shared/useAction';

export function ConfirmationScreen({ navigation, route }: ScreenProps<'Confirmation'>) {
  const { t } = useWords();
  const { requestId } = route.params;
  const refNo = useRequests(({ details }) => details[requestId]?.refNo ?? '');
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
      <Poster picture="tracking">
        <Panel>
          <Copy size="detail" tone="mutedInk" centred>
            {t('tracking.reference')}
          </Copy>
          <Copy size="title" typed centred selectable>
            {refNo}
          </Copy>
          <ActionButton
            look="outlined"
            glyph={copied ? 'check' : 'content-copy'}
            label={t(copied ? 'filing.copied' : 'filing.copy')}
            onPress={copying.run}
          />
        </Panel>
        <FailureNotice {...copying} />
        <Copy centred>{t('filing.whatNext')}</Copy>
      </Poster>
      <ActionButton label={t('filing.track')} onPress={track} />
    </Page>
  );
}
