import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { createSaveQueue } from '../domain/saveQueue';

const NAME = 'session';

export type StoredSession = Readonly<{
  accountId: string;
  /** Null while the token is kept behind biometrics. */
  token: string | null;
  /** When a deletion code was sent unanswered: a 401 then means that the deletion went through. */
  confirmingDeletionSince?: number;
}>;

const saves = createSaveQueue();

export async function readStoredSession(): Promise<StoredSession | null> {
  await saves.settled();
  return JSON.parse((await readSecret(NAME)) ?? 'null');
}

export function storeSession(session: StoredSession | null): Promise<unknown> {
  return saves.add(NAME, () =>
    session ? writeSecret(NAME, JSON.stringify(session)) : deleteSecret(NAME)
  );
}

export async function noteConfirmingDeletion(since: number | undefined): Promise<void> {
  const stored = await readStoredSession();
  if (stored) await storeSession({ ...stored, confirmingDeletionSince: since });
}
