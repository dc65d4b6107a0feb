import { services, statuses, type Service, type Status } from '@complaints/contracts';
import { sql } from 'kysely';

import { nextRows, toPage } from '../paging';
import type { Db } from '../store';
import { summaryColumns } from './requests';

/** Null leaves a filter out. */
export type QueueFilter = {
  status: Status | null;
  type: Service | null;
  departmentId: string | null;
  refNo: string | null;
  updatedAfter: string | null;
  held: boolean | null;
  citizenWroteLast: boolean | null;
  before: string | null;
};

const selectCases = ({ query }: Db) =>
  query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.userId')
    .select(summaryColumns.map((column) => `requests.${column}` as const))
    .select(['held', 'citizenWroteLast', 'deletionRequestedAt']);

export function readCaseRow(db: Db, id: string) {
  return selectCases(db).where('requests.id', '=', id).executeTakeFirstOrThrow();
}

export type CaseRow = Awaited<ReturnType<typeof readCaseRow>>;

/**
 * Selects that together match the filter, each one stretch of an index that is in the list's order.
 * Splitting by status and service lets two indexes serve every mix of the plain filters, however
 * rare its rows; an index for each mix would slow every write.
 */
function indexRuns({ query }: Db, filter: QueueFilter) {
  const { status, type, departmentId, refNo, updatedAfter } = filter;
  let select = query.selectFrom('requests').select(['id', 'updatedAt']);
  if (departmentId) select = select.where('departmentId', '=', departmentId);
  if (refNo) select = select.where('refNo', '=', refNo);
  if (updatedAfter) select = select.where('updatedAt', '>', updatedAfter);
  for (const flag of ['held', 'citizenWroteLast'] as const) {
    // A literal, or the partial indexes would not be used.
    if (filter[flag] !== null) select = select.where(flag, '=', sql.lit(filter[flag] ? 1 : 0));
  }

  if (refNo || filter.held || filter.citizenWroteLast) {
    // These have narrower indexes of their own, from which `||` keeps SQLite from straying.
    if (status) select = select.where(sql`status || ''`, '=', status);
    if (type) select = select.where(sql`type || ''`, '=', type);
    return [select];
  }
  return (status ? [status] : statuses).flatMap((oneStatus) =>
    (type ? [type] : services).map((oneType) =>
      select.where('status', '=', oneStatus).where('type', '=', oneType)
    )
  );
}

export async function pageQueue(db: Db, filter: QueueFilter) {
  const heads = indexRuns(db, filter).map(
    (run) => sql`select * from ${nextRows(run, 'requests', 'updatedAt', filter.before)} as run`
  );
  const merged = sql<{ id: string; updatedAt: string }>`(${sql.join(heads, sql` union all `)})`;
  const ids = db.query.selectFrom(merged.as('merged')).select('id');
  const cases = selectCases(db).where('requests.id', 'in', nextRows(ids, 'merged', 'updatedAt'));
  return toPage(await nextRows(cases, 'requests', 'updatedAt').execute(), 'updatedAt');
}
