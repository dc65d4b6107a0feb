import { locales } from '@complaints/contracts';

import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { ar } from '../../i18n/ar';
import { en } from '../../i18n/en';
import { languageNames, useTranslation } from '../../i18n/translation';

export function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('app.name')}>
      <IllustratedMessage
        picture="language"
        title={`${ar.signIn.chooseLanguage}\n${en.signIn.chooseLanguage}`}
      />
      {locales.map((language) => (
        <ActionButton
          key={language}
          label={languageNames[language]}
          onPress={() => changePreferences({ language })}
        />
      ))}
    </Page>
  );
}
