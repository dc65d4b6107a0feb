import { errorStatuses, type ErrorBody, type ErrorCode } from '@complaints/contracts';

/** What can go wrong on the phone's side of a call. */
type LocalCode =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'phoneStorage'
  | 'noRoom'
  | 'fileLost'
  | 'fileLeftOut'
  | 'unexpected';

export type FailureCode = ErrorCode | LocalCode;

/** Anything that stopped an action, in a form that a screen can put into words. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Omit<ErrorBody, 'code'> = {}
  ) {
    super(code);
  }

  /** With no reply, the server may or may not have acted. */
  get unanswered(): boolean {
    return this.code === 'offline' || this.code === 'timeout';
  }

  /** The server's HTTP status, where it refused. */
  get status(): number | undefined {
    return errorStatuses[this.code as ErrorCode];
  }

  /** Whether the same action, unchanged, may work the next time. */
  get retryable(): boolean {
    if (this.code === 'fileLost' || this.code === 'noRoom') return false;
    return this.status === undefined || this.status >= 500 || this.code === 'rateLimited';
  }
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected');
}

/** For background work that runs again at the next sync, and whose failure changes nothing. */
export function ignoreFailure(): void {}
