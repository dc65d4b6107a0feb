import { randomUUID } from 'node:crypto';

import type { Db } from '../../store';

export async function insertPhoneMove(db: Db, userId: string, reason: string, at: string) {
  const id = randomUUID();
  const sealedReason = db.vault.seal(`phone move ${id}`, reason);
  await db.query.insertInto('phoneMoves').values({ id, userId, sealedReason, at }).execute();
}

export async function hasPhoneMoveAfter({ query }: Db, userId: string, after: string) {
  const moves = await query
    .selectFrom('phoneMoves')
    .select('id')
    .where('userId', '=', userId)
    .where('at', '>', after)
    .execute();
  return moves.length > 0;
}
