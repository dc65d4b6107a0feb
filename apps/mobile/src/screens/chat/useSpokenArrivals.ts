import { useEffect, useRef } from 'react';

import { announce } from '../../device/ui/screenReader';
import type { ChatEntry } from '../../domain/conversation';
import { useTranslation } from '../../i18n/translation';
import { senderOf } from './Bubble';

/** Beyond this many at once, their number is spoken instead. */
const SPOKEN_IN_FULL = 5;

/** Speaks what arrives, and that one's own was sent, but not what was there before. */
export function useSpokenArrivals(entries: readonly ChatEntry[], onScreen: boolean) {
  const { t } = useTranslation();
  const heard = useRef(entries);
  useEffect(() => {
    if (!onScreen || heard.current === entries) return;
    const known = new Set(heard.current.map(({ at }) => at));
    const arrived = entries.filter(({ at }) => at && !known.has(at));
    heard.current = entries;
    if (arrived.length > SPOKEN_IN_FULL)
      return announce(t('chat.unread', { count: arrived.length }));
    for (const entry of arrived) {
      announce(entry.from === 'citizen' ? t('chat.sent') : `${t(senderOf(entry))}: ${entry.text}`);
    }
  }, [entries, onScreen, t]);
}
