import type { EventEmitter } from 'node:events';

import type {
  Department,
  FaqItem,
  Message,
  Notification,
  Slide,
  StatusChange,
} from '@complaints/contracts';

import type { Store, WritingDb } from '../db/store';
import type { FileStore } from '../files/fileStore';
import type { Ledger, LedgerKind } from '../files/ledger';
import type { SendCode, SendText } from '../sms/gateway';
import type { Background } from './background';

export type Announcements = {
  message: [message: Message];
  statusChange: [userId: string, change: StatusChange];
  notification: [userId: string, notification: Notification];
  changed: [userId: string];
  sessionsEnded: [tokenHashes: string[]];
};

export type Content = { departments: Department[]; faq: FaqItem[]; tutorials: Slide[] };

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
  ledger: Ledger;
  content: Content;
  policy: Policy;
  now: () => string;
  drawCode: () => string;
  sendCode: SendCode;
  sendText: SendText;
  announcements: EventEmitter<Announcements>;
  background: Background;
  logFault: (error: unknown) => void;
  logWarning: (message: string, details?: object) => void;
}>;

export type Transaction = WritingDb &
  Readonly<{
    now: string;
    announce: <Name extends keyof Announcements>(name: Name, ...what: Announcements[Name]) => void;
    /** Goes to the ledger just before the commit, so that no restore undoes it. */
    noteInLedger: (kind: LedgerKind, id: string) => void;
  }>;

/** Runs one transaction, and makes its announcements only once it is on disk. */
export async function transact<Value>(
  context: Context,
  work: (tx: Transaction) => Promise<Value>
): Promise<Value> {
  const { value, held } = await context.store.write(async (db) => {
    const now = context.now();
    const held: [string, ...unknown[]][] = [];
    const notes: [LedgerKind, string][] = [];
    const value = await work({
      ...db,
      now,
      announce: (name, ...what) => void held.push([name, ...what]),
      noteInLedger: (kind, id) => void notes.push([kind, id]),
    });
    for (const [kind, id] of notes) await context.ledger.note(kind, id, now);
    return { value, held };
  });
  for (const announcement of held) (context.announcements as EventEmitter).emit(...announcement);
  return value;
}
