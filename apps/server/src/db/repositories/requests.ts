import {
  openStatuses,
  type RequestFields,
  type RequestSummary,
  type Service,
} from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

/** A summary, with what only the server knows. Answers drop the extra keys by their schema. */
export type StoredRequest = RequestSummary &
  Pick<Tables['requests'], 'userId' | 'closesAt' | 'citizenWroteLast'>;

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
const storedColumns = [...summaryColumns, 'userId', 'closesAt', 'citizenWroteLast'] as const;

type ById = { id: string };

export function toSummary(request: StoredRequest): RequestSummary {
  const { userId, closesAt, citizenWroteLast, ...summary } = request;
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

const lockApplicant = compileOnce((query, { id }: ById) =>
  query
    .updateTable('users')
    .set((row) => ({ passwordHash: row.ref('passwordHash') }))
    .where('id', '=', query.selectFrom('requests').select('userId').where('id', '=', id))
);

/** Its account's row is the one lock on a request, its files and its place in the change feed. */
export async function lockRequest(db: Db, id: string): Promise<StoredRequest | undefined> {
  await lockApplicant(db, { id });
  return findRequest(db, id);
}

export const updateRequest = compileOnce((query, request: StoredRequest) => {
  const { id, status, departmentId, updatedAt, unreadCount, closesAt, citizenWroteLast } = request;
  return query
    .updateTable('requests')
    .set({ status, departmentId, updatedAt, unreadCount, closesAt, citizenWroteLast })
    .where('id', '=', id);
});

/** Apart from `updateRequest`, which rewrites the request's entry in every index. */
export const setUnreadCount = compileOnce((query, { id, unreadCount }: StoredRequest) =>
  query.updateTable('requests').set({ unreadCount }).where('id', '=', id)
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

export function listRequestsToClose({ query }: Db, now: string, limit: number) {
  return query
    .selectFrom('requests')
    .select('id')
    .where('closesAt', '<=', now)
    .limit(limit)
    .execute();
}
