import type { Message } from '@complaints/contracts';
import { useEffect, useRef } from 'react';

import { announce } from '../../device/screenReader';
import { useWords } from '../../i18n/words';

/** Speaks each message that arrives, and that one's own was sent, but not what was there before. */
export function useSpokenMessages(messages: readonly Message[] | undefined) {
  const { t } = useWords();
  const heard = useRef<string>(undefined);
  useEffect(() => {
    if (!messages) return;
    const [newest] = messages;
    if (newest && heard.current !== undefined && heard.current !== newest.id) {
      const mine = newest.senderRole === 'citizen';
      announce(mine ? t('chat.sent') : `${t('chat.department')}: ${newest.body}`);
    }
    heard.current = newest?.id ?? '';
  }, [messages, t]);
}
