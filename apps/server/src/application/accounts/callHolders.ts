import { toE164 } from '@complaints/contracts';

import { hashToken } from '../../crypto/secrets';
import { findChallenge } from '../../db/repositories/access/challenges';
import { findResetToken } from '../../db/repositories/access/resetTokens';
import type { Context } from '../context';
import { recognise, type Origin } from './allowances';

/**
 * Finds in a body, not yet checked, what its call is counted against in place of its address. A
 * carrier puts thousands behind one address, and they must not keep a sign-in from finishing.
 */
export type CallHolder = (
  context: Context,
  body: unknown,
  origin: Origin
) => Promise<string | undefined>;

function textIn(body: unknown, name: string): string {
  const value = (body as Record<string, unknown> | null | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

export const liveChallenge: CallHolder = async ({ store }, body) =>
  (await findChallenge(store.db, textIn(body, 'challengeId')))?.id;

export const liveResetToken: CallHolder = async ({ store, now }, body) =>
  (await findResetToken(store.db, hashToken(textIn(body, 'resetToken')), now()))?.tokenHash;

export const knownCaller: CallHolder = ({ store }, body, origin) =>
  recognise(store.db, toE164(textIn(body, 'phone')) ?? '', origin);
