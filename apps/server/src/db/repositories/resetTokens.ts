import { compileInsert } from '../compileOnce';
import type { Db } from '../store';

export const insertResetToken = compileInsert('resetTokens');

/** Uses a live token up, and gives whose it was. */
export async function takeResetToken({ query }: Db, tokenHash: string, now: string) {
  const taken = await query
    .deleteFrom('resetTokens')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
  return taken?.userId;
}

export async function deleteUserResetTokens({ query }: Db, userId: string) {
  await query.deleteFrom('resetTokens').where('userId', '=', userId).execute();
}

export async function deleteExpiredResetTokens({ query }: Db, now: string) {
  await query.deleteFrom('resetTokens').where('expiresAt', '<=', now).execute();
}
