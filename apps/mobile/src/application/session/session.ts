import type { User } from '@complaints/contracts';
import { create } from 'zustand';

import { dropServerCopy, eraseAccountStorage } from '../../db/accountStorage';
import { storeSession } from '../../db/storedSession';
import type { PickedFile } from '../../device/media/pickers';
import { localPush } from '../../device/push/pushGateway';
import { dropGuardedToken } from '../../device/security/biometrics';
import { DatabaseInUse } from '../../device/storage/database';
import { sweepPlainFiles } from '../../device/storage/plainFiles';
import { ignoreFailure } from '../../domain/failure';
import { adoptRecoveredFiles } from '../filing/draftFiles';
import { forgetNews } from '../tracking/backgroundCheck';
import { queueLogout } from '../outbox/logouts';
import { leaveNotice, type AccountNotice } from '../signIn/notice';
import { showWhileOpening, useOpenAccount, type Account } from './openAccount';
import { startAccount } from './startAccount';

/** While `opening`, the tabs are drawn empty, as the account's data is read. */
type Phase =
  'launching' | 'opening' | 'signedOut' | 'locked' | 'signedIn' | 'unreadable' | 'otherTab';

export const useSession = create(() => ({
  phase: 'launching' as Phase,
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

export async function enterAccount(id: string, token: string, user?: User): Promise<void> {
  await cleaningUp;
  try {
    const account = await startAccount({
      id,
      token,
      user,
      // Only the server's word may erase the drafts.
      onUnauthorized: ({ accountDeleted }) =>
        void endSession(accountDeleted ? 'deleted' : 'expired'),
    });
    useOpenAccount.getState().account?.end();
    useOpenAccount.setState({ account });
    adoptRecoveredFiles(account, useSession.getState().recoveredFiles).catch(ignoreFailure);
    useSession.setState({ phase: 'signedIn', unopened: null, recoveredFiles: [] });
  } catch (error) {
    useSession.setState({ phase: troubleFrom(error), unopened: { id, token } });
  }
  showWhileOpening([]);
}

export async function beginSession(token: string, user: User): Promise<void> {
  await cleaningUp;
  await storeSession({ accountId: user.id, token });
  await enterAccount(user.id, token, user);
}

async function cleanUp(account: Account | null, deleted: boolean): Promise<void> {
  await account?.storage.closeCopy();
  if (account && deleted) {
    // Before the token goes, so that after a kill the server can say it again.
    await account.storage.closeDrafts();
    await eraseAccountStorage(account.id).catch(ignoreFailure);
    await forgetNews();
  }
  await Promise.allSettled([
    storeSession(null),
    dropGuardedToken(),
    dropServerCopy(),
    localPush.clear(),
  ]);
  await account?.storage.closeDrafts();
  await sweepPlainFiles().catch(ignoreFailure);
}

/** Drops everything of the session but its drafts and its outbox, which only a deletion takes. */
export async function endSession(notice: AccountNotice | null): Promise<void> {
  const { account } = useOpenAccount.getState();
  if (notice) leaveNotice(notice);
  useSession.setState({ ...useSession.getInitialState(), phase: 'signedOut' });
  useOpenAccount.setState({ account: null });
  account?.end();
  await (cleaningUp = cleaningUp.then(() => cleanUp(account, notice === 'deleted')));
}

export async function logOut(): Promise<void> {
  const session = useOpenAccount.getState().account ?? useSession.getState().unopened;
  if (session) cleaningUp = Promise.all([cleaningUp, queueLogout(session.token)]);
  cleaningUp = Promise.all([cleaningUp, forgetNews()]);
  await endSession(null);
}
