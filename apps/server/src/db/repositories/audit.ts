import type { AuditQuery, Clean } from '@complaints/contracts';

import { compileInsert } from '../compileOnce';
import { newestFirst } from '../paging';
import type { Db } from '../store';

export const insertAuditEntry = compileInsert('audit');

export function pageAudit({ query }: Db, filter: Clean<typeof AuditQuery>) {
  const { requestId, reviewerId, before } = filter;
  let select = query.selectFrom('audit').selectAll();
  if (requestId) select = select.where('requestId', '=', requestId);
  if (reviewerId) {
    // A request has far fewer entries than a reviewer, and `||` keeps SQLite on the request's index.
    select = select.where((row) =>
      row(requestId ? row('reviewerId', '||', '') : 'reviewerId', '=', reviewerId)
    );
  }
  return newestFirst(select, 'audit', 'at', before);
}
