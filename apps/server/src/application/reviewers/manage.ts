import { randomUUID } from 'node:crypto';

import { ReviewerBody, ReviewersQuery } from '@complaints/contracts';

import { drawToken, hashToken } from '../../crypto/secrets';
import {
  findReviewer,
  insertReviewer,
  listReviewers,
  revokeReviewer,
} from '../../db/repositories/reviewers';
import { transact, type Context } from '../context';
import { accept, refuseFields } from '../input';
import { found } from '../refusal';
import { recordAction } from './audit';
import type { Reviewer } from './identify';

export function addReviewer(context: Context, admin: Reviewer, input: unknown) {
  const details = accept(context, ReviewerBody, input);
  // Elsewhere a blank counts as left out, but here that would open every request.
  if ((input as typeof details).departmentId === '') refuseFields({ departmentId: 'invalid' });
  const token = drawToken();
  return transact(context, async (tx) => {
    const reviewer = { id: randomUUID(), ...details, createdAt: tx.now, revokedAt: null };
    await insertReviewer(tx, reviewer, hashToken(token));
    await recordAction(tx, admin, 'addReviewer', null, reviewer.id);
    return { ...reviewer, token };
  });
}

export async function showReviewers(context: Context, query: unknown) {
  const { revoked } = accept(context, ReviewersQuery, query);
  return { items: await listReviewers(context.store.db, revoked === 'true') };
}

export function removeReviewer(context: Context, admin: Reviewer, id: string) {
  return transact(context, async (tx) => {
    found(await findReviewer(tx, id));
    if (!(await revokeReviewer(tx, id, tx.now))) return;
    await recordAction(tx, admin, 'revokeReviewer', null, id);
    tx.noteInLedger('revocation', id);
  });
}
