import { ActivityIndicator } from 'react-native';

import { useTranslation } from '../i18n/translation';
import { usePalette } from '../theme/palette';

export function Spinner() {
  const { t } = useTranslation();
  const color = usePalette().action;
  return <ActivityIndicator aria-label={t('app.loading')} size="large" color={color} />;
}
