import { ActivityIndicator } from 'react-native';

import { useWords } from '../i18n/words';
import { usePalette } from '../theme/palette';

export function Spinner() {
  const { t } = useWords();
  const color = usePalette().action;
  return <ActivityIndicator aria-label={t('app.loading')} size="large" color={color} />;
}
