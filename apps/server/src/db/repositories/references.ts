import { sql } from 'kysely';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';

const DIGITS = 6;

const prefixOf = (year: number) => `R-${year}-`;

export const formatReference = (year: number, number: number) =>
  prefixOf(year) + String(number).padStart(DIGITS, '0');

/** For a new request, until `giveReference`. It sorts beside the real one, on the same index page. */
export const pendingReference = (id: string) => `R-pending-${id}`;

const advanceCounter = compileOnce((query, { year }: { year: number }) =>
  query
    .insertInto('referenceCounters')
    .values({ year, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .column('year')
        .doUpdateSet((row) => ({ lastNumber: row('referenceCounters.lastNumber', '+', 1) }))
    )
);

const copyCounter = compileOnce(
  (query, { id, year, prefix }: { id: string; year: number; prefix: string }) => {
    const digits = sql`cast("lastNumber" as text)`;
    const zeros = sql`substr(${sql.lit('0'.repeat(DIGITS))}, length(${digits}) + 1)`;
    const refNo = query
      .selectFrom('referenceCounters')
      .select(sql<string>`${prefix} || ${zeros} || ${digits}`.as('refNo'))
      .where('year', '=', year);
    return query.updateTable('requests').set({ refNo }).where('id', '=', id);
  }
);

/**
 * A transaction that fails gives its number back, so there are no gaps, but every other submission
 * waits from here until the commit. The number therefore stays in the database: fetching it would
 * add a round trip to that wait.
 */
export async function giveReference(db: Db, id: string, year: number) {
  await advanceCounter(db, { year });
  await copyCounter(db, { id, year, prefix: prefixOf(year) });
}

export async function nextReferenceNumber(db: Db, year: number): Promise<number> {
  const counter = await db.query
    .selectFrom('referenceCounters')
    .select('lastNumber')
    .where('year', '=', year)
    .executeTakeFirst();
  return (counter?.lastNumber ?? 0) + 1;
}

export async function skipToReferenceNumber({ query }: Db, year: number, next: number) {
  await query
    .insertInto('referenceCounters')
    .values({ year, lastNumber: next - 1 })
    .onConflict((conflict) => conflict.column('year').doUpdateSet({ lastNumber: next - 1 }))
    .execute();
}
