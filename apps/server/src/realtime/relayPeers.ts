import type { EventsToPhone } from '@complaints/contracts';
import type { DefaultEventsMap, Server } from 'socket.io';

import { fromPeerMessage } from '../application/peerMessages';
import { emitAnnouncement, type Context } from '../application/context';
import { rooms } from './socketEvents';

type Sockets = Server<DefaultEventsMap, EventsToPhone>;

/**
 * Announces here, in order, what other processes have announced. A phone that may have missed
 * something loses its connection, so that it comes back and pulls.
 */
export function relayPeers(context: Context, io: Sockets) {
  const { store, background } = context;
  const { sockets, adapter } = io.of('/');
  let relayed = Promise.resolve();

  store.peers.on('gap', () => sockets.forEach((socket) => socket.conn.close()));
  store.peers.on('message', (...message) => {
    const [name, audience = ''] = message;
    const room = name === 'message' ? rooms.request(audience) : rooms.user(audience);
    if (name !== 'sessionsEnded' && !adapter.rooms.has(room)) return;

    const reading = fromPeerMessage(store.db, message).catch((error) => {
      context.logFault(error);
      for (const id of adapter.rooms.get(room) ?? []) sockets.get(id)?.conn.close();
    });
    relayed = Promise.all([reading, relayed])
      .then(([announcement]) => announcement && emitAnnouncement(context, announcement))
      .catch(context.logFault);
    background.add(relayed);
  });
}
