import { randomUUID } from 'node:crypto';

import type { Db } from '../../store';

export async function insertOutcome({ query }: Db, outcome: string, at: string) {
  await query.insertInto('smsOutcomes').values({ id: randomUUID(), outcome, at }).execute();
}

const latest = ({ query }: Db, upTo: string, count: number) =>
  query.selectFrom('smsOutcomes').where('at', '<=', upTo).orderBy('at', 'desc').limit(count);

/** Newest first. */
export function listLatestOutcomes(db: Db, upTo: string, count: number) {
  return latest(db, upTo, count).select(['outcome', 'at']).execute();
}

export async function keepLatestOutcomes(db: Db, upTo: string, count: number) {
  const kept = latest(db, upTo, count).select('id');
  await db.query.deleteFrom('smsOutcomes').where('id', 'not in', kept).execute();
}

export async function insertDecoySend({ query }: Db, uses: unknown, at: string) {
  const row = { id: randomUUID(), uses: JSON.stringify(uses), at };
  await query.insertInto('decoySends').values(row).execute();
}

/** Removes those made since `since`, and gives what each had used. */
export async function takeDecoySends<Uses>({ query }: Db, since: string): Promise<Uses[]> {
  const taken = query.deleteFrom('decoySends').where('at', '>=', since).returning('uses');
  return (await taken.execute()).map((row) => JSON.parse(row.uses));
}

export async function deleteDecoySends({ query }: Db, before: string) {
  await query.deleteFrom('decoySends').where('at', '<', before).execute();
}
