import { compileInsert } from '../../compileOnce';
import type { Db } from '../../store';

export const insertResetToken = compileInsert('resetTokens');

export function findResetToken({ query }: Db, tokenHash: string, now: string) {
  return query
    .selectFrom('resetTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteUserResetTokens({ query }: Db, userId: string) {
  await query.deleteFrom('resetTokens').where('userId', '=', userId).execute();
}

export async function deleteExpiredResetTokens({ query }: Db, now: string) {
  await query.deleteFrom('resetTokens').where('expiresAt', '<=', now).execute();
}
