import type { RequestDetail, StatusEvent } from '@complaints/contracts';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';
import { selectBoundFiles, toAttachment } from './attachments';
import { openFields, summaryColumns } from './requests';
import { openNote } from './statusEvents';

// One row for each event, of which a request has at least one. This is the commonest read, and a
// statement costs more than the repeated columns do.
const selectDetail = compileOnce((query, { id }: { id: string }) =>
  query
    .selectFrom('requests')
    .innerJoin('statusEvents as event', 'event.requestId', 'requests.id')
    .select(summaryColumns.map((column) => `requests.${column}` as const))
    .select(['userId', 'sealedFields', 'fromStatus', 'toStatus', 'sealedNote', 'at'])
    .select(['event.id as eventId', 'event.departmentId as eventDepartmentId'])
    .select(({ selectFrom }) =>
      selectFrom('attachments')
        .select(({ fn }) => fn.countAll().as('count'))
        .where('attachments.requestId', '=', id)
        .as('files')
    )
    .where('requests.id', '=', id)
    .orderBy('event.at')
);

export async function findRequestDetail(
  db: Db,
  id: string
): Promise<(RequestDetail & { userId: string }) | undefined> {
  const rows = await selectDetail(db, { id });
  const [first] = rows;
  if (!first) return undefined;

  const files = Number(first.files) > 0 ? await selectBoundFiles(db, { requestId: id }) : [];
  const filesOf = (eventId: string | null) =>
    files
      .filter((file) => !file.messageId && file.eventId === eventId)
      .map((file) => toAttachment(db, file));
  const events = rows.map((row): StatusEvent => ({
    id: row.eventId,
    requestId: id,
    fromStatus: row.fromStatus,
    toStatus: row.toStatus,
    departmentId: row.eventDepartmentId,
    note: openNote(db, row.eventId, row.sealedNote),
    at: row.at,
    attachments: filesOf(row.eventId),
  }));
  const { userId, refNo, type, status, departmentId, createdAt, updatedAt, unreadCount } = first;
  return {
    id,
    userId,
    refNo,
    type,
    status,
    departmentId,
    createdAt,
    updatedAt,
    unreadCount,
    fields: openFields(db, id, first.sealedFields),
    events,
    attachments: filesOf(null),
  };
}
