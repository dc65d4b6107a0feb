import type { Db } from '../store';

/** What the database knows about itself. */
type Fact = 'kind' | 'keyCheck' | 'clockOffset' | 'rewriteDue' | 'rewrittenAt' | 'logHoldsErased';

export async function readFact({ query }: Db, name: Fact): Promise<string | undefined> {
  const row = await query
    .selectFrom('facts')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeFact({ query }: Db, name: Fact, value: string) {
  await query
    .insertInto('facts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function dropFact({ query }: Db, name: Fact) {
  await query.deleteFrom('facts').where('name', '=', name).execute();
}
