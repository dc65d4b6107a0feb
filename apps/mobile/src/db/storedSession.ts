import { storedSecret } from './storedSecret';

type StoredSession = Readonly<{
  accountId: string;
  /** Null while the token is kept behind biometrics. */
  token: string | null;
}>;

export const { read: readStoredSession, write: storeSession } =
  storedSecret<StoredSession>('session');

/** The tokens of sessions that have ended here, kept only to end them on the server too. */
export const pendingLogouts = storedSecret<readonly string[]>('pendingLogouts');
