import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';

import type { SendText, SmsOutcome, Text } from './gateway';

const TIMEOUT_MS = 8000;

function urlFor(sendSmsUrl: string, { to, text, validMinutes }: Text): URL {
  const url = new URL(sendSmsUrl);
  url.searchParams.set('to', to);
  url.searchParams.set('text', text);
  // Without both of these, Kannel garbles Arabic and still answers 202.
  url.searchParams.set('charset', 'UTF-8');
  if (/\P{ASCII}/u.test(text)) url.searchParams.set('coding', '2');
  if (validMinutes) url.searchParams.set('validity', String(validMinutes));
  return url;
}

async function outcomeOf(answer: IncomingMessage): Promise<SmsOutcome> {
  const words = await readText(answer).catch(() => '');
  if (answer.statusCode! < 300) return 'taken';
  // Only its words tell a 400 or 403 about this number from one about the URL's own settings.
  if (/sender missing/i.test(words)) return 'down';
  return answer.statusCode === 400 || /not routable|denied by/i.test(words) ? 'rejected' : 'down';
}

/** Not `fetch`, which cannot tell a gateway that was never reached from one that fell silent. */
export function kannelGateway(sendSmsUrl: string): SendText {
  const { get } = new URL(sendSmsUrl).protocol === 'https:' ? https : http;
  return async (text) => {
    let reached = false;
    const options = { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS) };
    const request = get(urlFor(sendSmsUrl, text), options)
      .on('finish', () => (reached = true))
      // An error that comes after the status changes nothing.
      .on('error', () => {});
    try {
      const [answer] = (await once(request, 'response')) as [IncomingMessage];
      return { outcome: await outcomeOf(answer), cause: `KANNEL_${answer.statusCode}` };
    } catch (error) {
      const cause = (error as NodeJS.ErrnoException).code;
      return { outcome: reached ? 'unanswered' : 'down', cause };
    }
  };
}
