import {
  isCalendarDate,
  QueueQuery,
  type Page,
  type ReviewerRequestDetail,
  type ReviewerRequestSummary,
} from '@complaints/contracts';

import { listMessages } from '../../db/repositories/messages';
import { pageQueue, readCaseRow, type CaseRow } from '../../db/repositories/queue';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import { lockRequest, type StoredRequest } from '../../db/repositories/requests';
import { findReviewer } from '../../db/repositories/reviewers';
import { readAccount } from '../../db/repositories/users';
import { ERASE_AFTER } from '../accounts/erasure';
import { transact, type Context, type Transaction } from '../context';
import { accept, refuseFields, rulesOf } from '../input';
import { found, Refusal } from '../refusal';
import { tidyReference } from '../requests/references';
import { shift } from '../time';
import { recordAction } from './audit';
import type { Reviewer } from './identify';

/** Another department's request answers exactly as one that does not exist. */
export function withinReach({ departmentId }: Reviewer, request?: StoredRequest): StoredRequest {
  return found(!departmentId || request?.departmentId === departmentId ? request : undefined);
}

/** A call is admitted before its body arrives, so its reviewer may have been revoked since. */
export async function lockCase(tx: Transaction, reviewer: Reviewer, id: string) {
  const account = reviewer.id ? await findReviewer(tx, reviewer.id) : undefined;
  if (account?.revokedAt) throw new Refusal('unauthorized');
  return withinReach(reviewer, await lockRequest(tx, id));
}

function toCaseSummary({ deletionRequestedAt, ...row }: CaseRow): ReviewerRequestSummary {
  return {
    ...row,
    held: row.held === 1,
    citizenWroteLast: row.citizenWroteLast === 1,
    eraseAt: deletionRequestedAt && shift(deletionRequestedAt, ERASE_AFTER),
  };
}

function toInstant(typed: string): string | null {
  if (!isCalendarDate(typed.slice(0, 10))) return null;
  // An offset's `+` that was not escaped arrives as a space.
  return new Date(typed.replace(' ', '+')).toJSON();
}

const NO_ROWS: Page<CaseRow> = { items: [], next: null };

const toBoolean = (word: string | null) => (word ? word === 'true' : null);

export async function listQueue(
  context: Context,
  reviewer: Reviewer,
  query: unknown
): Promise<Page<ReviewerRequestSummary>> {
  const { departmentId, refNo, updatedAfter, ...asked } = accept(context, QueueQuery, query);
  const filter = {
    ...asked,
    departmentId: reviewer.departmentId ?? departmentId,
    refNo: refNo && (tidyReference(refNo) ?? refuseFields({ refNo: 'invalid' })),
    updatedAfter:
      updatedAfter && (toInstant(updatedAfter) ?? refuseFields({ updatedAfter: 'invalid' })),
    held: toBoolean(asked.held),
    citizenWroteLast: toBoolean(asked.citizenWroteLast),
  };
  const isOutOfReach = departmentId && departmentId !== filter.departmentId;
  const { items, next } = isOutOfReach ? NO_ROWS : await pageQueue(context.store.db, filter);
  // A department that has since been removed can be asked for while it still has requests.
  if (departmentId && items.length === 0 && !rulesOf(context).isDepartment(departmentId)) {
    refuseFields({ departmentId: 'invalid' });
  }
  return { items: items.map(toCaseSummary), next };
}

/** A transaction, so that nobody sees a case before the trail has their look on disk. */
export function openCase(context: Context, reviewer: Reviewer, id: string) {
  return transact(context, async (tx): Promise<ReviewerRequestDetail> => {
    const { userId } = await lockCase(tx, reviewer, id);
    await recordAction(tx, reviewer, 'openCase', id);
    return {
      ...found(await findRequestDetail(tx, id)),
      ...toCaseSummary(await readCaseRow(tx, id)),
      applicant: (await readAccount(tx, userId)).user,
      messages: await listMessages(tx, id),
    };
  });
}
