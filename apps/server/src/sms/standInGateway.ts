import type { SentText } from '@complaints/contracts';

import type { SendText } from './gateway';

const TEXTS_KEPT = 10_000;

export type StandInGateway = { sendText: SendText; texts: SentText[] };

/** Sends nothing, and keeps the latest texts in memory for a tester to read. */
export function standInGateway(now: () => string): StandInGateway {
  const texts: SentText[] = [];
  return {
    texts,
    async sendText({ to, text }) {
      if (texts.push({ to, text, at: now() }) > TEXTS_KEPT) texts.shift();
      return { outcome: 'taken' };
    },
  };
}
