import type { StatusEvent } from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';

const insertRow = compileInsert('statusEvents');

export function insertStatusEvent(db: Db, { note, ...event }: StatusEvent) {
  const sealedNote = note && db.vault.seal(`event ${event.id}`, note);
  return insertRow(db, { ...event, sealedNote });
}

const selectEvents = compileOnce((query, { requestId }: { requestId: string }) =>
  query.selectFrom('statusEvents').selectAll().where('requestId', '=', requestId).orderBy('at')
);

export async function listStatusEvents(db: Db, requestId: string): Promise<StatusEvent[]> {
  const rows = await selectEvents(db, { requestId });
  return rows.map(({ sealedNote, ...event }) => ({
    ...event,
    note: sealedNote && db.vault.open<string>(`event ${event.id}`, sealedNote),
  }));
}
