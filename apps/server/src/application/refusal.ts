import type { ErrorBody, ErrorCode } from '@complaints/contracts';

/** An answer of no, which the caller is told. Any other error is a fault, which is logged. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details?: Omit<ErrorBody, 'code'>) {
    super(code);
    this.body = { code, ...details };
  }
}

export function found<Thing>(thing: Thing | undefined): Thing {
  if (!thing) throw new Refusal('notFound');
  return thing;
}

/** Someone else's thing answers exactly as one that does not exist. */
export function owned<Thing extends { userId: string }>(userId: string, thing?: Thing): Thing {
  return found(thing?.userId === userId ? thing : undefined);
}

// SQLite reports a full disk as such only for some writes, and a quota or size limit for none.
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE))$/;

export function errorBodyOf(error: unknown, logFault: (error: unknown) => void): ErrorBody {
  if (error instanceof Refusal) return error.body;
  logFault(error);
  const { code = '' } = error as NodeJS.ErrnoException;
  return { code: DISK_FULL.test(code) ? 'storageFull' : 'internal' };
}
