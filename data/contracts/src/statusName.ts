import { hasNeutralAnswer } from './answers';
import type { Locale } from './schemas/account';
import type { Status } from './status';

const names: Record<Locale, Record<Status | 'answered', string>> = {
  ar: {
    submitted: 'تم التقديم',
    underReview: 'قيد الدراسة',
    needsInfo: 'بانتظار استكمال المعلومات',
    resolved: 'تمت المعالجة',
    answered: 'صدر الرد',
    rejected: 'مرفوض',
    closed: 'مغلق',
  },
  en: {
    submitted: 'Submitted',
    underReview: 'Under review',
    needsInfo: 'Needs information',
    resolved: 'Resolved',
    answered: 'Answered',
    rejected: 'Rejected',
    closed: 'Closed',
  },
};

/** An answer that may be the worst news is never called resolved. An unknown status is as sent. */
export function statusName({ type, status }: { type: string; status: string }, locale: Locale) {
  const known: Record<string, string | undefined> = names[locale];
  return known[status === 'resolved' && hasNeutralAnswer(type) ? 'answered' : status] ?? status;
}
