import { useEffect } from 'react';

import { useChallenge } from '../../application/signIn/challenge';
import { useSession } from '../../application/session/session';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const deleted = useSession(({ notice }) => notice === 'deleted');
  useEffect(() => {
    if (useChallenge.getState().resumed) navigation.navigate('VerifyCode');
  }, [navigation]);
  return (
    <Page title={t('app.name')}>
      {deleted && <Notice tone="action" text={t('notice.deleted')} />}
      <IllustratedMessage picture="tracking" body={t('signIn.welcome')} />
      <ActionButton label={t('signIn.register')} onPress={() => navigation.navigate('Register')} />
      <ActionButton
        look="outlined"
        label={t('signIn.logIn')}
        onPress={() => navigation.navigate('LogIn')}
      />
    </Page>
  );
}
