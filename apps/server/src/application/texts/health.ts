import type { Context } from '../context';
import { usageOf } from '../quotas';
import { latestOutcomes } from './delivery';
import { allTexts, textsAnyoneCanCause } from './hourlyCap';

/** Well while the gateway takes texts and the hourly cap refuses nobody. */
export async function checkSms(context: Context): Promise<{ ok: boolean; detail: string }> {
  const { store, policy } = context;
  const now = context.now();
  const outcomes = await latestOutcomes(store.db, now);
  const { used } = await usageOf(store.db, allTexts(policy), now);
  const open = textsAnyoneCanCause(policy);
  const isCapped =
    used >= policy.smsPerHour || (await usageOf(store.db, open, now)).used >= open.allowed;

  // A bad number says nothing about the gateway, unless several are all that it has seen.
  const telling = outcomes.find(({ outcome }) => outcome !== 'rejected') ?? outcomes[2];
  const taken = outcomes.filter(({ outcome }) => outcome === 'taken').length;
  const percent = Math.floor((100 * used) / policy.smsPerHour);
  const sentences = [
    outcomes[0]
      ? `The gateway took ${taken} of the last ${outcomes.length} texts; the latest, at ${outcomes[0].at}: ${outcomes[0].outcome}.`
      : 'No text has been sent yet.',
    `${percent}% of SMS_PER_HOUR is used (${used} of ${policy.smsPerHour}).`,
    ...(isCapped ? ['The cap is refusing texts.'] : []),
  ];
  return {
    ok: !isCapped && (!telling || telling.outcome === 'taken'),
    detail: sentences.join(' '),
  };
}
