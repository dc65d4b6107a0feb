import type { EventEmitter } from 'node:events';

import type { PublicContent } from '@complaints/contracts';

import type { Store, WritingDb } from '../db/store';
import type { DiskSpace } from '../files/diskSpace';
import type { FileStore } from '../files/fileStore';
import type { Ledger, LedgerKind } from '../files/ledger';
import type { Strays } from '../files/strays';
import type { SendText } from '../sms/gateway';
import type { Announcement, Announcements } from './announcements';
import type { Background } from './background';
import { toPeerMessages } from './peerMessages';

export type Policy = {
  adminToken: string;
  smsPerHour: number;
  callsPerMinute: number;
  timeZone: string;
};

/** All that a use case may touch. The stand-in differs only in its clock, codes and SMS. */
export type Context = Readonly<{
  store: Store;
  files: FileStore;
  strays: Strays;
  ledger: Ledger;
  measureDisk: () => Promise<DiskSpace>;
  content: PublicContent;
  policy: Policy;
  now: () => string;
  drawCode: () => string;
  sendText: SendText;
  announcements: EventEmitter<Announcements>;
  background: Background;
  logFault: (error: unknown) => void;
  logWarning: (message: string, details?: object) => void;
}>;

export type Transaction = WritingDb &
  Readonly<{
    now: string;
    /** `now` is when it began, which may be before it had to wait for a lock. */
    readClock: () => string;
    announce: (...announcement: Announcement) => void;
    /** Goes to the ledger just before the commit, so that no restore undoes it. */
    noteInLedger: (kind: LedgerKind, id: string) => void;
  }>;

export function emitAnnouncement({ announcements }: Context, [name, ...what]: Announcement) {
  (announcements as EventEmitter).emit(name, ...what);
}

/** Runs one transaction, and makes its announcements only once it is on disk. */
export async function transact<Value>(
  context: Context,
  work: (tx: Transaction) => Promise<Value>
): Promise<Value> {
  let noted = false;
  const committing = context.store.write(async (db) => {
    const now = context.now();
    const held: Announcement[] = [];
    const notes: [LedgerKind, string][] = [];
    const value = await work({
      ...db,
      now,
      readClock: context.now,
      announce: (...announcement) => void held.push(announcement),
      noteInLedger: (kind, id) => void notes.push([kind, id]),
    });
    if (context.store.isShared) await context.store.tellPeers(db, held.flatMap(toPeerMessages));
    noted ||= notes.length > 0;
    for (const [kind, id] of notes) await context.ledger.note(kind, id, now);
    return { value, held };
  });
  const { value, held } = await committing.catch((error) => {
    context.ledger.needsReplay ||= noted;
    throw error;
  });
  for (const announcement of held) emitAnnouncement(context, announcement);
  return value;
}
