import { locales, type Locale } from '@complaints/contracts';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { changePreferences, usePreferences } from '../../application/preferences';
import { refreshProfile } from '../../application/session/profile';
import { logOut } from '../../application/session/session';
import { ChoiceChips } from '../../components/ChoiceChips';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ignoreFailure } from '../../domain/failure';
import { appearances, type Appearance } from '../../domain/preferences';
import { languageNames, useTranslation } from '../../i18n/translation';
import type { TabRoutes } from '../../navigation/routes';
import { BiometricToggle } from './BiometricToggle';

function chooseLanguage(language: string) {
  changePreferences({ language: language as Locale });
  refreshProfile().catch(ignoreFailure);
}

export function AccountScreen() {
  const { t, language } = useTranslation();
  const { navigate } = useNavigation();
  const changed = useRoute<RouteProp<TabRoutes, 'Account'>>().params?.changed;
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Page title={t('tabs.Account')} readOnly>
      {changed && <Notice tone="action" text={t(`account.${changed}`)} />}
      <Panel style={styles.menu}>
        <MenuRow
          icon="account-outline"
          label={t('account.profile')}
          onPress={() => navigate('MyDetails')}
        />
        <MenuRow
          icon="cellphone"
          label={t('account.changePhone')}
          onPress={() => navigate('ChangePhone')}
        />
        <MenuRow
          icon="lock-outline"
          label={t('account.changePassword')}
          onPress={() => navigate('ChangePassword')}
        />
      </Panel>
      <BiometricToggle />
      <Panel>
        <AppText size="strong">{t('account.language')}</AppText>
        <ChoiceChips
          label={t('account.language')}
          options={locales.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={chooseLanguage}
        />
        <AppText size="strong">{t('account.appearance')}</AppText>
        <ChoiceChips
          label={t('account.appearance')}
          options={appearances.map((value) => ({ value, label: t(`account.${value}`) }))}
          value={appearance}
          onChange={(value) => changePreferences({ appearance: value as Appearance })}
        />
      </Panel>
      <Panel style={styles.menu}>
        <MenuRow icon="logout" label={t('account.logOut')} onPress={logOut} />
        <MenuRow
          icon="delete-outline"
          danger
          label={t('account.deletion')}
          onPress={() => navigate('DeleteData')}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ menu: { paddingVertical: 6, gap: 4 } });
