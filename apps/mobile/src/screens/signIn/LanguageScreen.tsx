import { locales } from '@complaints/contracts';

import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { Poster } from '../../components/Poster';
import { ar } from '../../i18n/ar';
import { en } from '../../i18n/en';
import { languageNames, useWords } from '../../i18n/words';

export function LanguageScreen() {
  const { t } = useWords();
  return (
    <Page title={t('app.name')}>
      <Poster
        picture="account"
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
