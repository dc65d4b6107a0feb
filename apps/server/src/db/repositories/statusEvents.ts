import type { StatusEvent } from '@complaints/contracts';

import { compileInsert } from '../compileOnce';
import type { Db } from '../store';

const insertRow = compileInsert('statusEvents');

export function insertStatusEvent(db: Db, { note, ...event }: Omit<StatusEvent, 'attachments'>) {
  const sealedNote = note && db.vault.seal(`event ${event.id}`, note);
  return insertRow(db, { ...event, sealedNote });
}

export function openNote({ vault }: Db, eventId: string, sealedNote: string | null) {
  return sealedNote && vault.open<string>(`event ${eventId}`, sealedNote);
}
