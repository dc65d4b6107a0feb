import type { CodePurpose } from '@complaints/contracts';

import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { ignoreFailure } from '../domain/failure';
import { createSaveQueue } from '../domain/saveQueue';

const NAME = 'challenge';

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

const saves = createSaveQueue();

/** A cheap phone may end the app while its user reads the text message. */
export function storeChallenge(challenge: StoredChallenge | null): Promise<unknown> {
  const save = () =>
    challenge ? writeSecret(NAME, JSON.stringify(challenge)) : deleteSecret(NAME);
  return saves.add(NAME, save).catch(ignoreFailure);
}

export async function readStoredChallenge(): Promise<StoredChallenge | null> {
  await saves.settled();
  return JSON.parse((await readSecret(NAME)) ?? 'null');
}
