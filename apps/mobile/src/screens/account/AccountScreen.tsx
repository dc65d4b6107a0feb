import { locales, type Locale } from '@complaints/contracts';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { changePreferences, usePreferences } from '../../application/preferences';
import { refreshProfile } from '../../application/profile';
import { logOut } from '../../application/session';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Copy } from '../../components/Copy';
import { Panel } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ignoreFailure } from '../../domain/failure';
import { appearances, type Appearance } from '../../domain/preferences';
import { languageNames, useWords } from '../../i18n/words';
import type { TabRoutes } from '../../navigation/routes';
import { BiometricToggle } from './BiometricToggle';

function chooseLanguage(language: string) {
  changePreferences({ language: language as Locale });
  refreshProfile().catch(ignoreFailure);
}

export function AccountScreen() {
  const { t, language } = useWords();
  const { navigate } = useNavigation();
  const changed = useRoute<RouteProp<TabRoutes, 'Account'>>().params?.changed;
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Page title={t('tabs.Account')} readOnly>
      {changed && <Notice tone="action" text={t(`account.${changed}`)} />}
      <Panel style={styles.menu}>
        <MenuRow
          glyph="account-outline"
          label={t('account.profile')}
          onPress={() => navigate('MyDetails')}
        />
        <MenuRow
          glyph="cellphone"
          label={t('account.changePhone')}
          onPress={() => navigate('ChangePhone')}
        />
        <MenuRow
          glyph="lock-outline"
          label={t('account.changePassword')}
          onPress={() => navigate('ChangePassword')}
        />
      </Panel>
      <BiometricToggle />
      <Panel>
        <Copy size="strong">{t('account.language')}</Copy>
        <ChoiceChips
          label={t('account.language')}
          options={locales.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={chooseLanguage}
        />
        <Copy size="strong">{t('account.appearance')}</Copy>
        <ChoiceChips
          label={t('account.appearance')}
          options={appearances.map((value) => ({ value, label: t(`account.${value}`) }))}
          value={appearance}
          onChange={(value) => changePreferences({ appearance: value as Appearance })}
        />
      </Panel>
      <Panel style={styles.menu}>
        <MenuRow glyph="logout" label={t('account.logOut')} onPress={logOut} />
        <MenuRow
          glyph="delete-outline"
          danger
          label={t('account.deletion')}
          onPress={() => navigate('DeleteData')}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ menu: { paddingVertical: 6, gap: 4 } });
