import { countCharacters, tidyText } from '@complaints/contracts';

import { useWords } from '../i18n/words';
import { Copy } from './Copy';

/** Counts as the server does. The text itself is never cut. */
export function LengthCounter({ text, limit }: Readonly<{ text: string; limit: number }>) {
  const { t } = useWords();
  const used = countCharacters(tidyText(text));
  return used > limit ? (
    <Copy size="tag" tone="alarm">
      {t('form.tooMany', { extra: used - limit })}
    </Copy>
  ) : (
    <Copy size="detail" tone="mutedInk">
      {t('form.counter', { used, limit })}
    </Copy>
  );
}
