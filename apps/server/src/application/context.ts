import type { EventEmitter } from 'node:events';

import type {
  Department,
  FaqItem,
  Message,
  Notification,
  Slide,
  StatusChange,
} from '@complaints/contracts';

import type { Db, Store } from '../db/store';
import type { FileStore } from '../files/fileStore';
import type { SendCode } from '../sms/gateway';
import type { Background } from './background';

export type Announcements = {
  message: [message: Message];
  statusChange: [userId: string, change: StatusChange];
  notification: [userId: string, notification: Notification];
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
  content: Content;
  policy: Policy;
  now: () => string;
  drawCode: () => string;
  sendCode: SendCode;
  announcements: EventEmitter<Announcements>;
  background: Background;
  logFault: (error: unknown) => void;
}>;

export type Transaction = Db &
  Readonly<{
    now: string;
    announce: <Name extends keyof Announcements>(name: Name, ...what: Announcements[Name]) => void;
  }>;

/** Runs one transaction, and makes its announcements only once it is on disk. */
export async function transact<Value>(
  context: Context,
  work: (tx: Transaction) => Promise<Value>
): Promise<Value> {
  const held: [string, ...unknown[]][] = [];
  const announce: Transaction['announce'] = (name, ...what) => void held.push([name, ...what]);
  const value = await context.store.write((db) => work({ ...db, now: context.now(), announce }));
  for (const announcement of held) (context.announcements as EventEmitter).emit(...announcement);
  return value;
}
