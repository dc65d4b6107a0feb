import { eraseAccountStorage } from '../../db/accountStorage';
import { dropAccountCopies } from '../../db/repositories/accountCopies';
import { readStoredSession } from '../../db/storedSession';
import { watchForeground, watchNetwork } from '../../device/network/network';
import { recoverPickedFiles } from '../../device/media/pickers';
import { sweepPlainFiles } from '../../device/storage/plainFiles';
import { ignoreFailure } from '../../domain/failure';
import { resumeChallenge } from '../signIn/challenge';
import { noteReach, useConnection } from './connection';
import { loadContent } from '../content';
import { wakeOnForeground, wakeOnReconnect } from '../tracking/liveUpdates';
import { loadPreferences } from '../preferences';
import { enterAccount, troubleFrom, useSession } from './session';

export function watchDevice(): () => void {
  const stops = [
    watchNetwork(noteReach),
    watchForeground(wakeOnForeground),
    useConnection.subscribe(({ online }) => online && wakeOnReconnect()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Opens what is on the phone, with no wait for the network. Also the Retry after a failure. */
export async function launch(): Promise<void> {
  const { unopened } = useSession.getState();
  if (unopened) return enterAccount(unopened.id, unopened.token);
  try {
    // Opens the database while the session is read. The bundled content serves if this fails.
    loadContent().catch(ignoreFailure);
    await loadPreferences();
    const stored = await readStoredSession();
    if (stored?.token) useSession.setState({ phase: 'opening' });
    const recoveredFiles = stored ? await recoverPickedFiles().catch(() => []) : [];
    await sweepPlainFiles().catch(ignoreFailure);
    useSession.setState({ recoveredFiles });
    if (stored?.token) return await enterAccount(stored.accountId, stored.token);
    // A kill during logout may have left these behind.
    if (!stored) await dropAccountCopies();
    if (!stored) await resumeChallenge().catch(ignoreFailure);
    useSession.setState({ phase: stored ? 'locked' : 'signedOut', biometricsOn: !!stored });
  } catch (error) {
    useSession.setState({ phase: troubleFrom(error) });
  }
}

/** The way on when a key is lost for good. Filed requests come back from the server. */
export async function eraseUnreadableData(): Promise<void> {
  // If only the stored copy is damaged, the drafts need not go.
  await dropAccountCopies().catch(ignoreFailure);
  await launch();
  const { unopened } = useSession.getState();
  if (!unopened) return;
  await eraseAccountStorage(unopened.id);
  await launch();
}
