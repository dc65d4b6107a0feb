import { randomUUID } from 'node:crypto';

import { AuditQuery, type AuditEntry } from '@complaints/contracts';

import { insertAuditEntry, pageAudit } from '../../db/repositories/audit';
import type { Context, Transaction } from '../context';
import { accept } from '../input';
import type { Reviewer } from './identify';

let entriesMade = 0;

/** It begins with a count, so that entries of one millisecond are listed in their order. */
const nextEntryId = () =>
  (entriesMade++ >>> 0).toString(16).padStart(8, '0') + randomUUID().slice(8);

/** The trail is never erased, so `detail` is an id or a status, and never anyone's words. */
export function recordAction(
  tx: Transaction,
  reviewer: Reviewer,
  action: AuditEntry['action'],
  requestId: string | null,
  detail: string | null = null
) {
  const entry = { id: nextEntryId(), at: tx.readClock(), reviewerId: reviewer.id };
  return insertAuditEntry(tx, { ...entry, action, requestId, detail });
}

export function listAudit(context: Context, query: unknown) {
  return pageAudit(context.store.db, accept(context, AuditQuery, query));
}
