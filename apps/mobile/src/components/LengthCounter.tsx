import { countCharacters, tidyText } from '@complaints/contracts';
import { memo, useDeferredValue } from 'react';

import { useTranslation } from '../i18n/translation';
import { AppText } from './AppText';

type Props = Readonly<{ text: string; limit: number }>;

/** Counts as the server does. The text itself is never cut. */
export function LengthCounter({ text, limit }: Props) {
  // The letter is painted first; its count follows.
  const counted = useDeferredValue(text);
  return <Count text={counted} limit={limit} />;
}

const Count = memo(function Count({ text, limit }: Props) {
  const { t } = useTranslation();
  const used = countCharacters(tidyText(text));
  return used > limit ? (
    <AppText size="tag" tone="alarm">
      {t('form.tooMany', { extra: used - limit })}
    </AppText>
  ) : (
    <AppText size="detail" tone="mutedInk">
      {t('form.counter', { used, limit })}
    </AppText>
  );
});
