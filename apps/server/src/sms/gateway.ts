import type { Locale } from '@complaints/contracts';

export type CodeMessage = { phone: string; locale: Locale; code: string };

/** Resolves once the gateway has taken the message. */
export type SendCode = (message: CodeMessage) => Promise<void>;

/** Names no service, since others may see the phone, and fits one SMS in either language. */
export function codeText({ locale, code }: CodeMessage): string {
  return locale === 'ar'
    ? `رمز التحقق: ${code}. لا تشاركه مع أحد.`
    : `Your verification code: ${code}. Do not share it with anyone.`;
}

export type Text = { to: string; text: string; validMinutes?: number };

/**
 * `rejected` is about that one number, and `down` about every number. An `unanswered` text reached
 * the gateway, which may well have sent it.
 */
export type SmsOutcome = 'taken' | 'rejected' | 'down' | 'unanswered';

/** Never rejects. `cause` is a code that is safe to log. */
export type SendText = (text: Text) => Promise<{ outcome: SmsOutcome; cause?: string }>;
