import type { User } from '@complaints/contracts';
import { create } from 'zustand';

import { eraseAccountStorage, openAccountStorage } from '../../db/accountStorage';
import type { DraftStorage } from '../../db/draftStorage';
import { dropAccountCopies } from '../../db/repositories/accountCopies';
import { readStoredSession, storeSession } from '../../db/storedSession';
import { dropGuardedToken } from '../../device/security/biometrics';
import { DatabaseInUse } from '../../device/storage/database';
import type { PickedFile } from '../../device/media/pickers';
import { sweepPlainFiles } from '../../device/storage/plainFiles';
import { localPush } from '../../device/push/pushGateway';
import { ignoreFailure } from '../../domain/failure';
import { apiFor } from '../../sync/api';
import { catchUp } from '../tracking/catchUp';
import { noteReach } from './connection';
import { adoptRecoveredFiles } from '../filing/draftFiles';
import { useDrafts } from '../filing/drafts';
import { startLiveUpdates } from '../tracking/liveUpdates';
import { useNotifications } from '../tracking/notifications';
import { accountIfOpen, replaceOpenAccount } from './openAccount';
import { noteUser, useProfile } from './profile';
import { useRequests } from '../tracking/requests';

export type SignInNotice = 'expired' | 'deleted' | 'codeUsed' | 'passwordReset' | 'usePassword';

/** While `opening`, the tabs are drawn empty, as the account's data is read. */
type Phase =
  'launching' | 'opening' | 'signedOut' | 'locked' | 'signedIn' | 'unreadable' | 'otherTab';

export const useSession = create(() => ({
  phase: 'launching' as Phase,
  notice: null as SignInNotice | null,
  /** The session whose stored data could not be read, for Retry. */
  unopened: null as { id: string; token: string } | null,
  recoveredFiles: [] as PickedFile[],
  biometricsOn: false,
  offerBiometrics: false,
}));

export const useIsOpen = () => useSession(({ phase }) => phase === 'signedIn');

export function troubleFrom(error: unknown): Phase {
  return error instanceof DatabaseInUse ? 'otherTab' : 'unreadable';
}

let cleaningUp: Promise<unknown> = Promise.resolve();

async function readDrafts(storage: DraftStorage) {
  const drafts = await storage.readAll();
  await storage.deleteFilesOutside(Object.values(drafts)).catch(ignoreFailure);
  return drafts;
}

/** Reads all that the account stored before anything may write over it. */
export async function enterAccount(id: string, token: string, user?: User): Promise<void> {
  await cleaningUp;
  try {
    const storage = await openAccountStorage(id);
    const [drafts, storedUser, requests, notifications] = await Promise.all([
      readDrafts(storage.drafts),
      storage.copies.read('user'),
      storage.copies.read('requests'),
      storage.copies.read('notifications'),
    ]);

    const ending = new AbortController();
    const onUnauthorized = () => void endSession('expired');
    const caller = { token, ended: ending.signal, onReach: noteReach, onUnauthorized };
    replaceOpenAccount({ id, token, caller, api: apiFor(caller), ending, ...storage });
    useDrafts.setState({ drafts });
    useProfile.setState({ user: storedUser });
    if (requests) useRequests.setState(requests);
    if (notifications) useNotifications.setState(notifications);
  } catch (error) {
    return useSession.setState({ phase: troubleFrom(error), unopened: { id, token } });
  }
  if (user) noteUser(user);
  adoptRecoveredFiles(useSession.getState().recoveredFiles).catch(ignoreFailure);
  useSession.setState({ phase: 'signedIn', notice: null, unopened: null, recoveredFiles: [] });
  startLiveUpdates();
  void catchUp();
}

export async function beginSession(token: string, user: User): Promise<void> {
  await cleaningUp;
  await storeSession({ accountId: user.id, token });
  await enterAccount(user.id, token, user);
}

async function cleanUp(notice: SignInNotice | null): Promise<void> {
  const stored = await readStoredSession().catch(() => null);
  if (stored?.confirmingDeletionSince && (notice === 'deleted' || notice === 'expired')) {
    useSession.setState({ notice: 'deleted' });
    await eraseAccountStorage(stored.accountId).catch(ignoreFailure);
  }
  await Promise.allSettled([
    storeSession(null),
    dropGuardedToken(),
    dropAccountCopies(),
    sweepPlainFiles(),
    localPush.clear(),
  ]);
}

/** Drops everything of the session but its drafts. */
export async function endSession(notice: SignInNotice | null): Promise<void> {
  useSession.setState({ ...useSession.getInitialState(), phase: 'signedOut', notice });
  replaceOpenAccount(null);
  await (cleaningUp = cleaningUp.then(() => cleanUp(notice)));
}

export async function logOut(): Promise<void> {
  const token = accountIfOpen()?.token ?? useSession.getState().unopened?.token;
  // Not the account's own caller, which is about to be stopped.
  if (token) apiFor({ token, onReach: noteReach }).logOut().catch(ignoreFailure);
  await endSession(null);
}
