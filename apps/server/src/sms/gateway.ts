export type Text = { to: string; text: string; validMinutes?: number };

/**
 * `rejected` is about that one number, and `down` about every number. An `unanswered` text reached
 * the gateway, which may well have sent it.
 */
export type SmsOutcome = 'taken' | 'rejected' | 'down' | 'unanswered';

/** Never rejects. `cause` is a code that is safe to log. */
export type SendText = (text: Text) => Promise<{ outcome: SmsOutcome; cause?: string }>;
