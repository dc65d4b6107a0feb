import { useUnsentMessages } from '../../application/outbox/messages';
import { useTranslation } from '../../i18n/translation';

/** What is known of a request's messages that are still in the outbox. */
export function useUnsentNote(requestId: string) {
  const { t } = useTranslation();
  const unsent = useUnsentMessages(requestId);
  if (unsent.length === 0) return null;
  if (unsent.some(({ refusal }) => refusal))
    return { tone: 'alarm', text: t('unsent.refused') } as const;
  const left = unsent.every(({ dispatched }) => dispatched);
  return { tone: 'attention', text: t(left ? 'unsent.unconfirmed' : 'unsent.waiting') } as const;
}
