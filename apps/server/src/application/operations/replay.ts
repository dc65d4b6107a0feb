import { listHoldStates, listLiveAmong } from '../../db/repositories/operations/ledgerSubjects';
import { setHeld } from '../../db/repositories/requests';
import { revokeReviewer } from '../../db/repositories/reviewers';
import { lockUser } from '../../db/repositories/users';
import { closeAccount } from '../accounts/closing';
import { transact, type Context } from '../context';

type Data = Pick<Context, 'store' | 'ledger'>;

async function replayHolds({ store, ledger }: Data) {
  const holds = await ledger.holds();
  const stored = await listHoldStates(store.db, [...holds.keys()]);
  const differing = stored.filter(
    ({ id, held }) => Boolean(held) !== (holds.get(id)!.kind === 'hold')
  );
  for (const { id, userId } of differing) {
    await store.write(async (db) => {
      await lockUser(db, { userId });
      // Read again under the lock, since another process may have just changed it.
      await setHeld(db, id, (await ledger.holds()).get(id)!.kind === 'hold');
    });
  }
  return differing.length;
}

async function replayDeletions({ store, ledger }: Data, endedSessions: string[]) {
  const times = await ledger.times('deletion');
  const live = await listLiveAmong(store.db, [...times.keys()]);
  for (const { id } of live) {
    const ended = await store.write((db) => closeAccount(db, id, times.get(id)!));
    endedSessions.push(...ended);
  }
  return live.length;
}

async function replayRevocations({ store, ledger }: Data) {
  const revoking = [...(await ledger.times('revocation'))].map(([id, at]) =>
    store.write((db) => revokeReviewer(db, id, at))
  );
  return (await Promise.all(revoking)).filter(Boolean).length;
}

/** Does again all that the ledger has and the database lacks. It needs no key. */
export async function replayLedger(data: Data) {
  const endedSessions: string[] = [];
  const counts = {
    holds: await replayHolds(data),
    deletions: await replayDeletions(data, endedSessions),
    revocations: await replayRevocations(data),
  };
  return { counts, endedSessions };
}

export async function catchUpWithLedger(context: Context) {
  const { ledger } = context;
  if (!ledger.needsReplay) return;
  ledger.needsReplay = false;
  const { counts, endedSessions } = await replayLedger(context).catch((error) => {
    ledger.needsReplay = true;
    throw error;
  });
  if (!Object.values(counts).some(Boolean)) return;
  context.logWarning('The database was behind the ledger', counts);
  await transact(context, async (tx) => tx.announce('sessionsEnded', endedSessions));
}
