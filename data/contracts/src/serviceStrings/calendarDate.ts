import type { Locale } from '../schemas/account';

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

/**
 * A date that may lack its day or month. Arabic month names differ by country, so Arabic has the
 * month's number, and the year first so that the day stands on the right.
 */
export function formatCalendarDate(date: string, locale: Locale): string {
  const [year, month, day] = date.split('-').map(Number);
  if (!year) return date;
  return locale === 'ar'
    ? [year, month, day].filter(Boolean).join('/')
    : [day, month && MONTHS[month - 1], year].filter(Boolean).join(' ');
}
