import type { Db } from '../../store';

// What the database holds about the ids that the ledger names, of which there may be very many.

const IDS_AT_ONCE = 500;

async function among<Row>(
  ids: string[],
  select: (some: string[]) => { execute(): Promise<Row[]> }
) {
  const rows: Row[] = [];
  for (let first = 0; first < ids.length; first += IDS_AT_ONCE) {
    rows.push(...(await select(ids.slice(first, first + IDS_AT_ONCE)).execute()));
  }
  return rows;
}

export function listLiveAmong({ query }: Db, userIds: string[]) {
  const live = query.selectFrom('users').select('id').where('deletionRequestedAt', 'is', null);
  return among(userIds, (some) => live.where('id', 'in', some));
}

export function listHoldStates({ query }: Db, requestIds: string[]) {
  const requests = query.selectFrom('requests').select(['id', 'userId', 'held']);
  return among(requestIds, (some) => requests.where('id', 'in', some));
}
