import { compact } from '@complaints/contracts';

import {
  formatReference,
  nextReferenceNumber,
  skipToReferenceNumber,
} from '../../db/repositories/references';
import type { Db } from '../../db/store';

const yearFormats = new Map<string, Intl.DateTimeFormat>();

export function yearIn(timeZone: string, instant: string): number {
  let format = yearFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric' });
    yearFormats.set(timeZone, format);
  }
  return Number(format.format(Date.parse(instant)));
}

/** The start of a number that is typed alone must not be taken for its year. */
const TYPED_REFERENCE = /^(?!\d{1,9}$)R?\p{Pd}?([1-9]\d{3})\p{Pd}?(\d{1,9})$/iu;

/** Takes a reference as a clerk types it: in either case, with any dashes, with no leading zeros. */
export function tidyReference(typed: string): string | null {
  const [, year, number] = TYPED_REFERENCE.exec(compact(typed)) ?? [];
  return year ? formatReference(Number(year), Number(number)) : null;
}

/** Makes `wanted`, a whole reference or its number alone, the next one given out. */
export async function skipToReference(db: Db, timeZone: string, now: string, wanted: string) {
  const year = yearIn(timeZone, now);
  const lowest = await nextReferenceNumber(db, year);
  const number = Number(new RegExp(`^(?:R-${year}-)?(\\d{1,9})$`).exec(wanted)?.[1]);
  if (!(number >= lowest)) {
    const example = formatReference(year, lowest);
    throw new Error(`--next-reference must be of this year, and ${example} or later.`);
  }
  await skipToReferenceNumber(db, year, number);
  return formatReference(year, number);
}
