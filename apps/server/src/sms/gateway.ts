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
