import { ActivityIndicator } from 'react-native';

import { FailureNotice } from '../../components/Notice';
import { useWords } from '../../i18n/words';
import { usePalette } from '../../theme/palette';
import type { useAction } from './useAction';

/** Stands in for what has not arrived yet. */
export function LoadState({ failure, retry }: ReturnType<typeof useAction>) {
  const { t } = useWords();
  const color = usePalette().action;
  if (failure) return <FailureNotice failure={failure} retry={retry} />;
  return <ActivityIndicator aria-label={t('app.loading')} size="large" color={color} />;
}
