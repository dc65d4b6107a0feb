import { isSameSecret } from '../../crypto/secrets';
import type { Context } from '../context';

/** `id` is null for ADMIN_TOKEN. A reviewer with no department reaches every request. */
export type Reviewer = { id: string | null; departmentId: string | null };

export async function identifyReviewer(
  { policy }: Context,
  token: string
): Promise<Reviewer | undefined> {
  return isSameSecret(token, policy.adminToken) ? { id: null, departmentId: null } : undefined;
}
