import { compact, daysInMonth, limits } from '@complaints/contracts';

import type { DateParts } from '../domain/formValues';
import type { Problem } from './problems';

/** Three typed boxes as a calendar date, or what to mend. An approximate one may lack parts. */
export function readTypedDate(parts: DateParts, approximate: boolean): string | Problem {
  const [day, month, year] = [compact(parts.day), compact(parts.month), compact(parts.year)];

  if (!/^\d*$/.test(day + month + year)) return { code: 'digitsOnly' };
  if (!approximate && !(day && month && year)) return { code: 'dateIncomplete' };
  if (!year) return { code: 'yearNeeded' };
  if (day && !month) return { code: 'monthNeeded' };
  if (year.length !== 4) return { code: 'yearDigits' };
  if (Number(year) < limits.earliestYear) {
    return { code: 'yearTooEarly', count: limits.earliestYear };
  }
  if (month && (Number(month) < 1 || Number(month) > 12)) return { code: 'noSuchMonth' };
  const lastDay = daysInMonth(Number(year), Number(month));
  if (day && (Number(day) < 1 || Number(day) > lastDay)) {
    return { code: 'noSuchDay', count: lastDay };
  }

  const twoDigits = [month, day].filter(Boolean).map((part) => part.padStart(2, '0').slice(-2));
  return [year, ...twoDigits].join('-');
}
