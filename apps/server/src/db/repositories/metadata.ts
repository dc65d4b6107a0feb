import type { Db } from '../store';

/** What the database knows about itself. */
type MetadataName =
  | 'kind'
  | 'keyCheck'
  | 'folderId'
  | 'movedAt'
  | 'clockOffset'
  | 'rewriteDue'
  | 'rewrittenAt'
  | 'logHoldsErased'
  | 'sweptOn'
  | 'lastJobs'
  | 'checkedAt';

export async function readMetadata({ query }: Db, name: MetadataName): Promise<string | undefined> {
  const row = await query
    .selectFrom('metadata')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeMetadata({ query }: Db, name: MetadataName, value: string) {
  await query
    .insertInto('metadata')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function deleteMetadata({ query }: Db, name: MetadataName) {
  await query.deleteFrom('metadata').where('name', '=', name).execute();
}
