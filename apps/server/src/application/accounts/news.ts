import type { List, NewsToken, Notification } from '@complaints/contracts';

import { drawToken, hashToken } from '../../crypto/secrets';
import { insertNewsToken } from '../../db/repositories/access/newsTokens';
import { toNotification } from '../../db/repositories/notifications';
import { findSession, type Session } from '../../db/repositories/sessions';
import { listUnread } from '../../db/repositories/texts/unread';
import { transact, type Context } from '../context';
import { Refusal } from '../refusal';
import { DAY, shift } from '../time';
import { lockLiveUser } from './lock';

const NEWS_TOKEN_LIFETIME = 365 * DAY;
const NEWS_TOKENS_KEPT = 20;

export function issueNewsToken(context: Context, session: Session): Promise<NewsToken> {
  const { userId, tokenHash: sessionHash } = session;
  const token = drawToken();
  return transact(context, async (tx) => {
    await lockLiveUser(tx, userId);
    // A session that ended while this call waited must not leave a year's token behind.
    if (!(await findSession(tx, sessionHash))) throw new Refusal('unauthorized');
    const expiresAt = shift(tx.now, NEWS_TOKEN_LIFETIME);
    const grant = { tokenHash: hashToken(token), userId, sessionHash, expiresAt };
    await insertNewsToken(tx, grant, NEWS_TOKENS_KEPT);
    return { token };
  });
}

export async function listNews({ store }: Context, userId: string): Promise<List<Notification>> {
  const unread = await listUnread(store.db, { userId });
  return { items: unread.map((row) => toNotification(row, row.refNo)) };
}
