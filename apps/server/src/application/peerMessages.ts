import type { RequestSummary } from '@complaints/contracts';

import type { PeerMessage } from '../db/engines/engine';
import { findMessage } from '../db/repositories/messages';
import { findNotification } from '../db/repositories/notifications';
import { findRequestDetail } from '../db/repositories/requestDetails';
import { summaryColumns } from '../db/repositories/requests';
import type { Db } from '../db/store';
import type { Announcement, AnnouncementName } from './announcements';

/**
 * An announcement for the other processes: ids only, since the database may log or store it. The
 * first is that of the request, user or session whose sockets it is for.
 */
export function toPeerMessages(announcement: Announcement): PeerMessage[] {
  switch (announcement[0]) {
    case 'message': {
      const [name, { requestId, id }] = announcement;
      return [[name, requestId, id]];
    }
    case 'statusChange': {
      const [name, userId, { event }] = announcement;
      return [[name, userId, event.id, event.requestId]];
    }
    case 'notification': {
      const [name, userId, { id, at }] = announcement;
      return [[name, userId, id, at]];
    }
    case 'changed':
      return [announcement];
    case 'sessionsEnded':
      return announcement[1].map((tokenHash) => ['sessionsEnded', tokenHash]);
  }
}

/** Reads back what another process announced; undefined if it has been erased since. */
export async function fromPeerMessage(
  db: Db,
  [name, audience = '', id = '', where = '']: PeerMessage
): Promise<Announcement | undefined> {
  switch (name as AnnouncementName) {
    case 'message': {
      const message = await findMessage(db, id);
      return message && ['message', message];
    }
    case 'statusChange': {
      const detail = await findRequestDetail(db, where);
      const event = detail?.events.find((event) => event.id === id);
      if (!detail || !event) return undefined;
      const request = Object.fromEntries(summaryColumns.map((key) => [key, detail[key]]));
      return ['statusChange', audience, { request: request as RequestSummary, event }];
    }
    case 'notification': {
      const notification = await findNotification(db, { userId: audience, at: where, id });
      return notification && ['notification', audience, notification];
    }
    case 'changed':
      return ['changed', audience];
    case 'sessionsEnded':
      return ['sessionsEnded', [audience]];
  }
}
