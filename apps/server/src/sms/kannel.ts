import { codeText, type SendCode } from './gateway';

const TIMEOUT_MS = 8000;

export function kannelSender(sendSmsUrl: string): SendCode {
  return async (message) => {
    const url = new URL(sendSmsUrl);
    url.searchParams.set('to', message.phone);
    url.searchParams.set('text', codeText(message));
    // Without both of these, Kannel garbles Arabic and still answers 202.
    url.searchParams.set('charset', 'UTF-8');
    if (message.locale === 'ar') url.searchParams.set('coding', '2');

    const answer = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    await answer.body?.cancel();
    if (!answer.ok) {
      throw Object.assign(new Error('SMS refused'), { code: `KANNEL_${answer.status}` });
    }
  };
}
