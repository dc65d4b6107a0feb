import type { ReviewerAccount } from '@complaints/contracts';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

export async function insertReviewer(
  { query, vault }: Db,
  { name, ...reviewer }: ReviewerAccount,
  tokenHash: string
) {
  const sealedName = vault.seal(`reviewer ${reviewer.id}`, name);
  await query
    .insertInto('reviewers')
    .values({ ...reviewer, tokenHash, sealedName })
    .execute();
}

const selectByToken = compileOnce((query, { tokenHash }: { tokenHash: string }) =>
  query
    .selectFrom('reviewers')
    .select(['id', 'departmentId'])
    .where('tokenHash', '=', tokenHash)
    .where('revokedAt', 'is', null)
);

export async function findReviewerByToken(db: Db, tokenHash: string) {
  return (await selectByToken(db, { tokenHash }))[0];
}

const selectById = compileOnce((query, { id }: { id: string }) =>
  query.selectFrom('reviewers').select('revokedAt').where('id', '=', id)
);

export async function findReviewer(db: Db, id: string) {
  return (await selectById(db, { id }))[0];
}

export async function listReviewers(db: Db, revoked: boolean): Promise<ReviewerAccount[]> {
  const rows = await db.query
    .selectFrom('reviewers')
    .select(['id', 'sealedName', 'departmentId', 'createdAt', 'revokedAt'])
    .where('revokedAt', revoked ? 'is not' : 'is', null)
    .orderBy('createdAt')
    .execute();
  return rows.map(({ sealedName, ...row }) => ({
    ...row,
    name: db.vault.open<string>(`reviewer ${row.id}`, sealedName),
  }));
}

/** The row stays, so that the audit trail can still name them. False if nothing changed. */
export async function revokeReviewer({ query }: Db, id: string, at: string): Promise<boolean> {
  const { numUpdatedRows } = await query
    .updateTable('reviewers')
    .set({ revokedAt: at })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** False when this call has been made before. */
export async function insertReviewerCall({ query }: Db, call: Tables['reviewerCalls']) {
  const inserted = await query
    .insertInto('reviewerCalls')
    .values(call)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}
