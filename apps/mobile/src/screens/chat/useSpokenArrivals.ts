import { useEffect, useEffectEvent, useRef } from 'react';

import { announce } from '../../device/ui/screenReader';
import { isMine, timeOf, type Said } from '../../domain/conversation';
import { useTranslation } from '../../i18n/translation';

/** Speaks all that arrives, and that one's own was sent, but not what was there before. */
export function useSpokenArrivals(conversation: readonly Said[] | undefined) {
  const { t } = useTranslation();
  const heard = useRef<readonly Said[]>(undefined);

  function wordsFor(said: Said) {
    if (isMine(said)) return t('chat.sent');
    if ('sentAt' in said) return `${t('chat.department')}: ${said.body}`;
    return `${t('tracking.question')}: ${said.note}`;
  }

  const speak = useEffectEvent(() => {
    const before = heard.current;
    heard.current = conversation;
    if (!before || !conversation) return;
    const known = new Set(before.map(({ id }) => id));
    // Older pages are not news. Messages and questions are fetched apart, so may come out of turn.
    const since = before.find((said) => 'sentAt' in said)?.sentAt ?? '';
    const arrived = conversation.filter((said) => !known.has(said.id) && timeOf(said) > since);
    for (const said of arrived) announce(wordsFor(said));
  });
  useEffect(() => speak(), [conversation]);
}
