import { dropServerCopy, eraseUnreadable } from '../../db/accountStorage';
import { loadServerClock } from '../../db/storedClock';
import { readStoredSession } from '../../db/storedSession';
import { watchForeground, watchNetwork } from '../../device/network/network';
import { recoverPickedFiles } from '../../device/media/pickers';
import { whenInForeground } from '../../device/push/backgroundCheck';
import { sweepPlainFiles } from '../../device/storage/plainFiles';
import { ignoreFailure } from '../../domain/failure';
import { loadContent } from '../content';
import { watchNews } from '../tracking/backgroundCheck';
import { resumeLogouts } from '../outbox/logouts';
import { loadPreferences } from '../preferences';
import { probe, requireOnline, setOnline, useConnection } from './connection';
import { useOpenAccount } from './openAccount';
import { enterAccount, troubleFrom, useSession } from './session';
import { wakeAccount } from './startAccount';

function wake(): void {
  const { account } = useOpenAccount.getState();
  requireOnline().catch(ignoreFailure);
  if (account) wakeAccount(account);
}

export function watchDevice(): () => void {
  const stops = [
    watchNetwork((mayBeConnected) => (mayBeConnected ? void probe() : setOnline(false))),
    watchForeground(wake),
    watchNews(),
    useConnection.subscribe(({ online }) => online && wake()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Opens what is on the phone, with no wait for the network. Also the Retry after a failure. */
export async function launch(): Promise<void> {
  await whenInForeground();
  const { unopened } = useSession.getState();
  if (unopened) return enterAccount(unopened.id, unopened.token);
  try {
    // Opens the database while the session is read. The bundled content serves if this fails.
    loadContent().catch(ignoreFailure);
    loadServerClock().catch(ignoreFailure);
    void resumeLogouts();
    await loadPreferences();
    const stored = await readStoredSession();
    if (stored?.token) useSession.setState({ phase: 'opening' });
    const recoveredFiles = stored ? await recoverPickedFiles().catch(() => []) : [];
    await sweepPlainFiles().catch(ignoreFailure);
    useSession.setState({ recoveredFiles });
    if (stored?.token) return await enterAccount(stored.accountId, stored.token);
    // A kill during logout may have left these behind.
    if (!stored) await dropServerCopy();
    useSession.setState({ phase: stored ? 'locked' : 'signedOut', biometricsOn: !!stored });
  } catch (error) {
    useSession.setState({ phase: troubleFrom(error) });
  }
}

/** The way on when a key is lost for good. Filed requests come back from the server. */
export async function eraseUnreadableData(): Promise<void> {
  const { unopened } = useSession.getState();
  await (unopened ? eraseUnreadable(unopened.id) : dropServerCopy()).catch(ignoreFailure);
  await launch();
}
