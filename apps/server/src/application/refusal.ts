import type { ErrorBody, ErrorCode } from '@complaints/contracts';

import { DatabaseDown } from '../db/engines/engine';
import { isDiskFull } from '../files/diskSpace';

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

export function errorBodyOf(error: unknown, logFault: (error: unknown) => void): ErrorBody {
  if (error instanceof Refusal) return error.body;
  logFault(error);
  if (error instanceof DatabaseDown) return { code: 'unavailable' };
  return { code: isDiskFull(error) ? 'storageFull' : 'internal' };
}
