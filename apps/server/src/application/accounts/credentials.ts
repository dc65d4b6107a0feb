import { checkPassword, hashPassword } from '../../crypto/secrets';
import {
  findAccountByPhone,
  lockAccountByPhone,
  readAccount,
  type Account,
} from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { refund, spend } from '../quotas';
import { Refusal } from '../refusal';
import { recognise, wrongPasswordQuotas, type Origin } from './allowances';
import { hashingQueues } from './hashingQueue';
import { lockLiveUser } from './lock';

type Proof = {
  /** To replace an outdated hash with. */
  renewedHash: string | undefined;
  /** Refuses if the account's phone or password has changed since the check. */
  lockAccount: (tx: Transaction) => Promise<Account>;
};

/** Checks a password, which is too slow to do inside a transaction. `use` keeps the place in line. */
export async function withProvenPassword<Value>(
  context: Context,
  origin: Origin,
  { phone, password }: { phone: string; password: string },
  use: (proof: Proof) => Promise<Value>
) {
  const { db } = context.store;
  const knownAs = await recognise(db, phone, origin);
  const quotas = wrongPasswordQuotas(phone, { knownAs, address: origin.address });
  const inTurn = knownAs ? hashingQueues.knownCallers : hashingQueues.unknownCallers;
  return inTurn(origin, async () => {
    // Counted as wrong until proven right, so that parallel guesses cannot pass the limit.
    const uses = await transact(context, (tx) => spend(tx, quotas));
    const passwordHash = (await findAccountByPhone(db, phone))?.passwordHash;
    const verdict = await checkPassword(password, passwordHash);
    if (verdict === 'wrong') throw new Refusal('wrongCredentials');
    await transact(context, (tx) => refund(tx, uses));

    return use({
      renewedHash: verdict === 'outdated' ? await hashPassword(password) : undefined,
      async lockAccount(tx) {
        const account = await lockAccountByPhone(tx, phone);
        if (!account || account.passwordHash !== passwordHash)
          throw new Refusal('wrongCredentials');
        return account;
      },
    });
  });
}

/** The same, for the account that the caller is signed in to. */
export async function proveOwnPassword(
  context: Context,
  origin: Origin,
  userId: string,
  password: string
) {
  const { phone } = await transact(context, async (tx) => {
    await lockLiveUser(tx, userId);
    return (await readAccount(tx, userId)).user;
  });
  const proof = await withProvenPassword(
    context,
    origin,
    { phone, password },
    async (made) => made
  );
  return {
    phone,
    async lockAccount(tx: Transaction): Promise<Account> {
      await lockLiveUser(tx, userId);
      return proof.lockAccount(tx);
    },
  };
}
