import { limits } from './limits';

// Calendar dates stay strings: `YYYY-MM-DD` sorts as it reads and never meets a time zone.

const DATE = /^(\d{4})(?:-(\d{2})(?:-(\d{2}))?)?$/;
const EARLIEST_ZONE_OFFSET_MS = 14 * 60 * 60 * 1000;

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** True for a `YYYY`, `YYYY-MM` or `YYYY-MM-DD` that the calendar has, from 1900 on. */
export function isCalendarDate(date: string): boolean {
  const match = DATE.exec(date);
  if (!match) return false;
  const year = Number(match[1]);
  const month = Number(match[2] ?? 1);
  const day = Number(match[3] ?? 1);
  const monthExists = year >= limits.earliestYear && month >= 1 && month <= 12;
  return monthExists && day >= 1 && day <= daysInMonth(year, month);
}

/** True when all of `date` lies before all of `other`. Either may lack its day or month. */
export function endsBefore(date: string, other: string): boolean {
  const sharedLength = Math.min(date.length, other.length);
  return date.slice(0, sharedLength) < other.slice(0, sharedLength);
}

/** Today at UTC+14, so that the server refuses nobody's today. */
export function latestToday(now: Date): string {
  return new Date(now.getTime() + EARLIEST_ZONE_OFFSET_MS).toISOString().slice(0, 10);
}
