import { ChangesQuery, type Changes } from '@complaints/contracts';

import {
  findChange,
  latestChange,
  listChanges,
  type Change,
  type ChangeMark,
} from '../../db/repositories/changes';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import type { Db } from '../../db/store';
import type { Context } from '../context';
import { accept } from '../input';
import { found, Refusal } from '../refusal';

const PAGE_CHANGES = 200;

/** A page ends with the change that takes it past this. */
const PAGE_BYTES = 128 * 1024;

/**
 * The phone holds the changes after `after`, up to `upTo`. It was sent rows as they stood at
 * `seen`, whose random tag no other history has, such as the one that follows a restore.
 */
type Cursor = { after: number; upTo: number; seen: ChangeMark };

const CURSOR = /^(\d{1,9})\.(\d{1,9})\.(\d{1,9})\.(\w+)$/;

const formatCursor = ({ after, upTo, seen }: Cursor) =>
  [after, upTo, seen.number, seen.tag].join('.');

async function parseCursor(db: Db, userId: string, text: string, latest: ChangeMark) {
  const [, after, upTo, number, tag] = CURSOR.exec(text) ?? [];
  const isOrdered = Number(after) <= Number(upTo) && Number(upTo) <= Number(number);
  if (!isOrdered) throw new Refusal('cursorExpired');
  const isLatest = Number(number) === latest.number;
  const seen = isLatest ? latest : await findChange(db, userId, Number(number));
  if (!seen || seen.tag !== tag) throw new Refusal('cursorExpired');
  return { after: Number(after), upTo: Number(upTo), seen };
}

type Rows = Omit<Changes, 'cursor' | 'more'>;

const noRows = (): Rows => ({ requests: [], messages: [], notifications: [] });

/** Takes changes in order until the page is full, and gives the first that it left out. */
async function fillPage(db: Db, changes: Change[]): Promise<{ rows: Rows; leftOut?: Change }> {
  const rows = noRows();
  let bytes = 0;
  function add<Row extends { id: string }>(list: Row[], row: Row | undefined) {
    if (!row || list.some(({ id }) => id === row.id)) return;
    list.push(row);
    bytes += Buffer.byteLength(JSON.stringify(row));
  }

  for (const change of changes) {
    if (bytes >= PAGE_BYTES) return { rows, leftOut: change };
    if (!rows.requests.some(({ id }) => id === change.requestId)) {
      add(rows.requests, found(await findRequestDetail(db, change.requestId)));
    }
    add(rows.messages, change.message);
    add(rows.notifications, change.notification);
  }
  return { rows };
}

async function pullNewer(db: Db, userId: string, cursor: Cursor, latest: number) {
  const upTo = Math.min(latest, cursor.upTo + PAGE_CHANGES);
  const changes = await listChanges(db, { userId, after: cursor.upTo, upTo, withReadMarks: true });
  const { rows, leftOut } = await fillPage(db, changes);
  return { rows, after: cursor.after, upTo: leftOut ? leftOut.number - 1 : upTo };
}

/** Rows go as they are now, so an old read mark would only send its row twice. */
async function pullOlder(db: Db, userId: string, cursor: Cursor) {
  const after = Math.max(0, cursor.after - PAGE_CHANGES);
  const span = { userId, after, upTo: cursor.after, withReadMarks: false };
  const { rows, leftOut } = await fillPage(db, (await listChanges(db, span)).reverse());
  if (rows.requests.length === 0 && after > 0) return pullOlder(db, userId, { ...cursor, after });
  return { rows, after: leftOut?.number ?? after, upTo: cursor.upTo };
}

/** A new phone is given its history newest first, so that its list is right from the top down. */
export async function pullChanges(context: Context, userId: string, query: unknown) {
  const { since } = accept(context, ChangesQuery, query);
  const { db } = context.store;
  const latest = await latestChange(db, userId);
  const cursor = since
    ? await parseCursor(db, userId, since, latest)
    : { after: latest.number, upTo: latest.number, seen: latest };

  const hasNewer = cursor.upTo < latest.number;
  if (!hasNewer && cursor.after === 0) {
    return { ...noRows(), cursor: formatCursor(cursor), more: false } satisfies Changes;
  }
  const { rows, after, upTo } = hasNewer
    ? await pullNewer(db, userId, cursor, latest.number)
    : await pullOlder(db, userId, cursor);
  const seen = await latestChange(db, userId);
  const more = after > 0 || upTo < seen.number;
  return { ...rows, cursor: formatCursor({ after, upTo, seen }), more } satisfies Changes;
}
