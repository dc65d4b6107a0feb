import { useEffect } from 'react';

import { useChallenge } from '../../application/challenge';
import { useSession } from '../../application/session';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { Page } from '../../components/Page';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useWords();
  const deleted = useSession(({ notice }) => notice === 'deleted');
  useEffect(() => {
    if (useChallenge.getState().resumed) navigation.navigate('VerifyCode');
  }, [navigation]);
  return (
    <Page title={t('app.name')}>
      {deleted && <Notice tone="action" text={t('notice.deleted')} />}
      <Poster picture="tracking" body={t('signIn.welcome')} />
      <ActionButton label={t('signIn.register')} onPress={() => navigation.navigate('Register')} />
      <ActionButton
        look="outlined"
        label={t('signIn.logIn')}
        onPress={() => navigation.navigate('LogIn')}
      />
    </Page>
  );
}
