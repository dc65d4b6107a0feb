import type { CodePurpose, Locale } from '@complaints/contracts';

// No text names the service, since others may see the phone. Each fits one SMS.

export function codeText(purpose: CodePurpose, locale: Locale, code: string): string {
  const name =
    purpose === 'delete'
      ? { ar: 'رمز حذف حسابك وبياناتك', en: 'Your code to delete your account and its data' }
      : { ar: 'رمز التحقق', en: 'Your verification code' };
  const warning = { ar: 'لا تشاركه مع أحد.', en: 'Do not share it with anyone.' };
  return `${name[locale]}: ${code}. ${warning[locale]}`;
}

export const movedAwayText: Record<Locale, string> = {
  ar: 'نُقل حسابك إلى رقم آخر. إن لم تطلب ذلك فتواصل مع الجهة فورًا.',
  en: 'Your account was moved to another number. If you did not ask for this, contact the authority now.',
};

export const movedHereText: Record<Locale, string> = {
  ar: 'نُقل حسابك إلى هذا الرقم. سجّل الدخول بكلمة مرورك.',
  en: 'Your account was moved to this number. Log in with your password.',
};
