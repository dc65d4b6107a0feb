import type { CodePurpose } from '@complaints/contracts';

import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { ignoreFailure } from '../domain/failure';
import { createSaveQueue } from '../domain/saveQueue';

const NAME = 'challenge';

export type StoredChallenge = Readonly<{
  id: string;
  purpose: CodePurpose;
  phone: string;
  resendAt: number;
  expiresAt: number;
  /** A try went out, and no answer to it was seen. */
  replyLost: boolean;
}>;

const saves = createSaveQueue();

/** A cheap phone may end the app while its user reads the text message. */
export function storeChallenge(challenge: StoredChallenge | null): Promise<unknown> {
  const save = () =>
    challenge ? writeSecret(NAME, JSON.stringify(challenge)) : deleteSecret(NAME);
  return saves.add(NAME, save).catch(ignoreFailure);
}

export async function readLiveChallenge(): Promise<StoredChallenge | null> {
  const challenge: StoredChallenge | null = JSON.parse((await readSecret(NAME)) ?? 'null');
  if (!challenge || challenge.expiresAt > Date.now()) return challenge;
  await storeChallenge(null);
  return null;
}
