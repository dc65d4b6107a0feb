import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { languageNames, useTranslation } from '../../i18n/translation';

/** Names the other language in its own script, for someone who cannot read this one. */
export function LanguageSwitch() {
  const other = useTranslation().language === 'ar' ? 'en' : 'ar';
  return (
    <ActionButton
      look="plain"
      label={languageNames[other]}
      onPress={() => changePreferences({ language: other })}
    />
  );
}
