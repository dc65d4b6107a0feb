import { lockUser } from '../../db/repositories/users';
import type { Transaction } from '../context';
import { Refusal } from '../refusal';

/**
 * Opens every transaction that a citizen asks for. A deletion takes the same lock, so a write
 * either lands before it or is refused, however long ago its call was admitted.
 */
export async function lockLiveUser(tx: Transaction, userId: string) {
  const [user] = await lockUser(tx, { userId });
  if (!user || user.deletionRequestedAt) {
    throw new Refusal('unauthorized', { accountDeleted: true });
  }
  return user;
}
