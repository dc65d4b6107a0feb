import { hashToken } from '../../../crypto/secrets';
import type { Db } from '../../store';

/** Differs by account, so that it does not show which accounts share a phone. */
const deviceHashOf = (userId: string, deviceId: string) => hashToken(`${userId} ${deviceId}`);

/** Gives its hash if the account knows this device. */
export async function findDevice({ query }: Db, userId: string, deviceId: string) {
  const row = await query
    .selectFrom('devices')
    .select('deviceHash')
    .where('deviceHash', '=', deviceHashOf(userId, deviceId))
    .executeTakeFirst();
  return row?.deviceHash;
}

type SignIn = { userId: string; deviceId: string; signedInAt: string };

/** The account keeps the `kept` that signed in last. */
export async function saveDevice({ query }: Db, signIn: SignIn, kept: number) {
  const { userId, deviceId, signedInAt } = signIn;
  await query
    .insertInto('devices')
    .values({ deviceHash: deviceHashOf(userId, deviceId), userId, signedInAt })
    .onConflict((conflict) => conflict.column('deviceHash').doUpdateSet({ signedInAt }))
    .execute();
  const latest = query
    .selectFrom('devices')
    .select('deviceHash')
    .where('userId', '=', userId)
    .orderBy('signedInAt', 'desc')
    .limit(kept);
  await query
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('deviceHash', 'not in', latest)
    .execute();
}

export async function deleteUserDevices({ query }: Db, userId: string) {
  await query.deleteFrom('devices').where('userId', '=', userId).execute();
}
