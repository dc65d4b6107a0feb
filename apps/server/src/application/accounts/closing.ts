import { deleteUserDevices } from '../../db/repositories/access/devices';
import { unlinkEndedTokens } from '../../db/repositories/access/endedTokens';
import { deleteUserNewsTokens } from '../../db/repositories/access/newsTokens';
import { deleteUserChallenges } from '../../db/repositories/access/challenges';
import { deleteUserResetTokens } from '../../db/repositories/access/resetTokens';
import { deleteUserSessions } from '../../db/repositories/sessions';
import { deleteUserAlerts } from '../../db/repositories/texts/alerts';
import { markLeaving } from '../../db/repositories/users';
import type { Db } from '../../db/store';
import type { Transaction } from '../context';
import { rememberDevice } from './allowances';

async function deleteAccess(db: Db, userId: string, now: string, exceptSession?: string) {
  await deleteUserChallenges(db, userId);
  await deleteUserResetTokens(db, userId);
  await deleteUserNewsTokens(db, userId, now);
  await deleteUserDevices(db, userId);
  return deleteUserSessions(db, userId, now, exceptSession);
}

/** Shuts every way into the account that was opened under its former credentials. */
export async function revokeAccess(
  tx: Transaction,
  userId: string,
  except: { session?: string; deviceId?: string } = {}
) {
  tx.announce('sessionsEnded', await deleteAccess(tx, userId, tx.now, except.session));
  await rememberDevice(tx, userId, except.deviceId);
}

/** Marks the account deleted as of `at`, and gives the hashes of the sessions that this ended. */
export async function closeAccount(db: Db, userId: string, at: string): Promise<string[]> {
  await markLeaving(db, userId, at);
  const ended = await deleteAccess(db, userId, at);
  await unlinkEndedTokens(db, userId, at);
  await deleteUserAlerts(db, userId);
  return ended;
}
