import { errorStatuses, type ErrorBody } from '@complaints/contracts';

import { Failure } from '../domain/failure';
import { PATIENCE_MS } from '../domain/timing';

/** Who is calling, and who hears what a call reveals about the link and the session. */
export type Caller = Readonly<{
  token?: string;
  /** Aborted at logout, after which no reply gets through. */
  ended?: AbortSignal;
  onReach(reached: boolean): void;
  onUnauthorized?(details: Failure['details']): void;
}>;

type Attempt = Readonly<{
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Starts the 15 seconds again. */
  onLife(): void;
}>;

/** `answer` is the parsed body: the wanted value on success, else an error. */
type Reply = Readonly<{ status: number; answer: unknown }>;

function refusalIn(answer: unknown): Failure {
  const { code, ...details } = (answer ?? {}) as ErrorBody;
  // Anything else came from a proxy or a captive portal, not from our server.
  return code in errorStatuses ? new Failure(code, details) : new Failure('offline');
}

/** One trip to the server. It fails after 15 seconds with no sign of life. */
export async function exchange<Answer>(
  caller: Caller,
  send: (attempt: Attempt) => Promise<Reply>,
  cancel?: AbortSignal
): Promise<Answer> {
  const stops = [caller.ended, cancel];
  const stopped = () => stops.some((signal) => signal?.aborted);
  if (stopped()) throw new Failure('cancelled');

  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const aborted = new Promise<never>((_, reject) => {
    attempt.signal.addEventListener('abort', reject);
  });
  let timer = setTimeout(abort, PATIENCE_MS);
  let settled = false;
  const onLife = () => {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, PATIENCE_MS);
  };
  stops.forEach((signal) => signal?.addEventListener('abort', abort));

  const headers: Attempt['headers'] = caller.token
    ? { Authorization: `Bearer ${caller.token}` }
    : {};
  const reply = await Promise.race([send({ headers, signal: attempt.signal, onLife }), aborted])
    .catch(() => null)
    .finally(() => {
      settled = true;
      clearTimeout(timer);
      stops.forEach((signal) => signal?.removeEventListener('abort', abort));
    });

  if (stopped()) throw new Failure('cancelled');
  if (reply && reply.status < 300) {
    caller.onReach(true);
    return reply.answer as Answer;
  }
  const failure = attempt.signal.aborted ? new Failure('timeout') : refusalIn(reply?.answer);
  caller.onReach(!failure.unanswered);
  if (failure.code === 'unauthorized') caller.onUnauthorized?.(failure.details);
  // The end of a session is no verdict on what was asked, which waits for the next one.
  throw stopped() ? new Failure('cancelled') : failure;
}
