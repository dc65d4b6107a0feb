import { locales, type Locale } from '@complaints/contracts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { changePreferences, usePreferences } from '../../application/preferences';
import { setTextAlerts } from '../../application/signIn/textAlerts';
import { ChoiceChips } from '../../components/ChoiceChips';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { appearances, type Appearance } from '../../domain/preferences';
import { languageNames, useTranslation } from '../../i18n/translation';
import { WaitingNotice } from '../signIn/WaitingNotice';
import { BiometricToggle } from './BiometricToggle';
import { LogOutRow } from './LogOutRow';
import { SettingSwitch } from './SettingSwitch';
import { useFreshProfile } from './useFreshProfile';

export function AccountScreen() {
  const { t, language } = useTranslation();
  const { navigate } = useNavigation();
  const textAlerts = useFreshProfile().user?.textAlerts === true;
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Page title={t('tabs.Account')} readOnly>
      <WaitingNotice screen="Account" />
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
      <SettingSwitch
        label={t('account.textAlerts')}
        hint={t('account.textAlertsHint')}
        on={textAlerts}
        onChange={setTextAlerts}
      />
      <BiometricToggle />
      <Panel>
        <AppText size="strong">{t('account.language')}</AppText>
        <ChoiceChips
          label={t('account.language')}
          options={locales.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={(value) => changePreferences({ language: value as Locale })}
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
        <LogOutRow />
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
