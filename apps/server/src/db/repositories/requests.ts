import {
  openStatuses,
  statuses,
  type RequestFields,
  type RequestSummary,
  type Service,
  type Status,
} from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import { newestFirst } from '../paging';
import type { Db } from '../store';

/** A summary, with what only the server knows. Answers drop the extra keys by their schema. */
export type StoredRequest = RequestSummary & { userId: string; closesAt: string | null };

export const summaryColumns = [
  'id',
  'refNo',
  'type',
  'status',
  'departmentId',
  'createdAt',
  'updatedAt',
  'unreadCount',
] as const;
const storedColumns = [...summaryColumns, 'userId', 'closesAt'] as const;

type ById = { id: string };

export function toSummary({ userId, closesAt, ...summary }: StoredRequest): RequestSummary {
  return summary;
}

const insertRow = compileInsert('requests');

export function insertRequest(db: Db, request: StoredRequest, fields: RequestFields) {
  const sealedFields = db.vault.seal(`request ${request.id}`, fields);
  return insertRow(db, { ...request, held: 0, sealedFields });
}

export function openFields({ vault }: Db, id: string, sealedFields: string): RequestFields {
  return vault.open(`request ${id}`, sealedFields);
}

const selectStored = compileOnce((query, { id }: ById) =>
  query.selectFrom('requests').select(storedColumns).where('id', '=', id)
);

export async function findRequest(db: Db, id: string): Promise<StoredRequest | undefined> {
  return (await selectStored(db, { id }))[0];
}

const updateNothing = compileOnce((query, { id }: ById) =>
  query
    .updateTable('requests')
    .set((row) => ({ held: row.ref('held') }))
    .where('id', '=', id)
    .returning(storedColumns)
);

/** Reads it by a no-op update, so that other processes wait until this one has saved it. */
export async function lockRequest(db: Db, id: string): Promise<StoredRequest | undefined> {
  return (await updateNothing(db, { id }))[0];
}

export const saveRequest = compileOnce(
  (query, { id, status, departmentId, updatedAt, unreadCount, closesAt }: StoredRequest) =>
    query
      .updateTable('requests')
      .set({ status, departmentId, updatedAt, unreadCount, closesAt })
      .where('id', '=', id)
);

export async function setHeld({ query }: Db, id: string, held: boolean) {
  await query
    .updateTable('requests')
    .set({ held: held ? 1 : 0 })
    .where('id', '=', id)
    .execute();
}

export const listUserRequests = compileOnce((query, { userId }: { userId: string }) =>
  query
    .selectFrom('requests')
    .select(summaryColumns)
    .where('userId', '=', userId)
    .orderBy('updatedAt', 'desc')
    .orderBy('refNo', 'desc')
);

const selectOpenCount = compileOnce((query, { userId, type }: { userId: string; type: Service }) =>
  query
    .selectFrom('requests')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('type', '=', type)
    .where('status', 'in', openStatuses)
);

export async function countOpenRequests(db: Db, userId: string, type: Service): Promise<number> {
  const [row] = await selectOpenCount(db, { userId, type });
  return Number(row?.count);
}

export function pageRequests({ query }: Db, status: Status | null, before: string | null) {
  // Naming every status lets one index serve both lists, which spares each write a second one.
  const chosen = query
    .selectFrom('requests')
    .select(summaryColumns)
    .where('status', 'in', status ? [status] : statuses);
  return newestFirst(chosen, 'requests', 'updatedAt', before);
}

export function listRequestsToClose({ query }: Db, now: string, limit: number) {
  return query
    .selectFrom('requests')
    .select(storedColumns)
    .where('closesAt', '<=', now)
    .limit(limit)
    .execute();
}
