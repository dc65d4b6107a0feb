import { ActionButton } from '../../components/ActionButton';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useAuthority } from '../shared/useFreshContent';
import { HelpButton } from './HelpButton';
import { LanguageSwitch } from './LanguageSwitch';
import { WaitingNotice } from './WaitingNotice';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const authority = useAuthority();
  return (
    <Page title={t('app.name')} actions={<LanguageSwitch />} readOnly>
      <WaitingNotice screen="Welcome" />
      <IllustratedMessage picture="welcome" title={authority.name} body={t('signIn.welcome')} />
      <ActionButton label={t('signIn.register')} onPress={() => navigation.navigate('Register')} />
      <ActionButton
        look="outlined"
        label={t('signIn.logIn')}
        onPress={() => navigation.navigate('LogIn')}
      />
      <HelpButton />
    </Page>
  );
}
