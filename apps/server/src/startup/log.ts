import { pino, type Logger } from 'pino';

/** JSON lines on standard output, gathered for a moment so that a call does not cost a write. */
export function createLog(level: 'info' | 'warn'): Logger {
  const output = pino.destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 100,
    maxLength: 16 * 1024 * 1024,
  });
  // A log that cannot be written, as on a full disk, must not stop the server.
  output.on('error', () => {});
  return pino({ level, base: undefined, timestamp: pino.stdTimeFunctions.isoTime }, output);
}

/** An error's kind and place. Its message is left out, since it may quote what someone typed. */
export function describeFault(error: unknown) {
  if (!(error instanceof Error)) return { fault: typeof error };
  const { name, message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ {4}at ).*/gm);
  return { fault: name, code: code ?? (cause as NodeJS.ErrnoException)?.code, frames };
}
