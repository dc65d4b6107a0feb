import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/ActionButton';
import { useTranslation } from '../../i18n/translation';

/** `topic` is the id of the question that Help opens on. */
export function HelpButton({ topic }: Readonly<{ topic?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      look="plain"
      icon="help-circle-outline"
      label={t('tabs.Help')}
      onPress={() => navigation.navigate('SignInHelp', { topic })}
    />
  );
}
