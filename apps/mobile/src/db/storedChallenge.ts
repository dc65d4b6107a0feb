import type { CodePurpose } from '@complaints/contracts';

import { ignoreFailure } from '../domain/failure';
import { storedSecret } from './storedSecret';

/** Its moments are by the server's clock. */
export type StoredChallenge = Readonly<{
  id: string;
  purpose: CodePurpose;
  phone: string;
  /** Who was signed in when it was asked for. */
  accountId?: string;
  resendAt: number;
  /** When the server will neither take its code nor send another. */
  expiresAt: number;
  /** A try went out, and no answer to it was seen, so the code may be spent. */
  replyLost: boolean;
}>;

const stored = storedSecret<StoredChallenge>('challenge');

export const readStoredChallenge = stored.read;

/** A cheap phone may end the app while its user reads the text message. */
export function storeChallenge(challenge: StoredChallenge | null): Promise<unknown> {
  return stored.write(challenge).catch(ignoreFailure);
}
