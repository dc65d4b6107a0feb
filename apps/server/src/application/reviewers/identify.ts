import { hashToken, isSameSecret } from '../../crypto/secrets';
import { findReviewerByToken } from '../../db/repositories/reviewers';
import type { Context } from '../context';

/** `id` is null for ADMIN_TOKEN. A reviewer with no department reaches every request. */
export type Reviewer = { id: string | null; departmentId: string | null };

export async function identifyReviewer(
  { policy, store }: Context,
  token: string
): Promise<Reviewer | undefined> {
  if (isSameSecret(token, policy.adminToken)) return { id: null, departmentId: null };
  return findReviewerByToken(store.db, hashToken(token));
}
