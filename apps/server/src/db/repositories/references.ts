import { compileOnce } from '../compileOnce';
import type { Db } from '../store';

const advanceCounter = compileOnce((query, { year }: { year: number }) =>
  query
    .insertInto('referenceCounters')
    .values({ year, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .column('year')
        .doUpdateSet((row) => ({ lastNumber: row('referenceCounters.lastNumber', '+', 1) }))
    )
    .returning('lastNumber')
);

/** A transaction that fails gives its number back, so there are no gaps. */
export async function takeReferenceNumber(db: Db, year: number): Promise<number> {
  const [counter] = await advanceCounter(db, { year });
  return counter!.lastNumber;
}

export async function skipToReferenceNumber({ query }: Db, year: number, next: number) {
  await query
    .updateTable('referenceCounters')
    .set({ lastNumber: next - 1 })
    .where('year', '=', year)
    .execute();
}
