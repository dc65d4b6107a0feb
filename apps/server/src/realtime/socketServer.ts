import type { IncomingMessage, Server as HttpServer } from 'node:http';

import type { EventsToPhone } from '@complaints/contracts';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

import { admitCitizen, type Caller, type Session } from '../application/admission';
import type { Context } from '../application/context';
import { errorBodyOf } from '../application/refusal';
import { SECOND } from '../application/time';
import { relayPeers } from './relayPeers';
import { rooms, socketEvents, type SocketEvent } from './socketEvents';

type Admitted = { caller: Caller; session: Session };
type PhoneSocket = Socket<DefaultEventsMap, EventsToPhone, DefaultEventsMap, Admitted>;
type Sockets = Server<DefaultEventsMap, EventsToPhone, DefaultEventsMap, Admitted>;

type Options = { addressOf: (request: IncomingMessage) => string; payloadBytes: number };

const LONGEST_ADMISSION = 20 * SECOND;

async function answer(context: Context, socket: PhoneSocket, event: SocketEvent, args: unknown[]) {
  const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
  const outcome = await admitCitizen(context, socket.data.caller)
    .then(({ userId }) =>
      event.handle({ context, userId, payload: args[0], join: (room) => socket.join(room) })
    )
    .catch((error) => ({ error: errorBodyOf(error, context.logFault) }));
  (acknowledge as ((outcome: object) => void) | undefined)?.(outcome);
}

function relayAnnouncements({ announcements }: Context, io: Sockets) {
  announcements
    .on('message', (message) => {
      io.to(rooms.request(message.requestId)).emit('message:new', message);
    })
    .on('statusChange', (userId, change) => {
      io.to(rooms.user(userId)).emit('status:changed', change);
    })
    .on('notification', (userId, notification) => {
      io.to(rooms.user(userId)).emit('notification:new', notification);
    })
    .on('changed', (userId) => {
      io.to(rooms.user(userId)).emit('changed', {});
    })
    .on('sessionsEnded', (tokenHashes) => {
      // One by one: to Socket.IO, an empty list of rooms means everyone.
      for (const tokenHash of tokenHashes) io.in(rooms.session(tokenHash)).disconnectSockets(true);
    });
}

/** Gives the way to close every socket, in the manner that makes phones reconnect. */
export function attachSockets(server: HttpServer, context: Context, options: Options): () => void {
  const io: Sockets = new Server(server, {
    serveClient: false,
    maxHttpBufferSize: options.payloadBytes,
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    const caller = {
      token: typeof token === 'string' ? token : undefined,
      address: () => options.addressOf(socket.request),
    };
    admitCitizen(context, caller).then(
      (session) => {
        socket.data = { caller, session };
        next();
      },
      (error) => {
        const data = errorBodyOf(error, context.logFault);
        next(Object.assign(new Error(data.code), { data }));
      }
    );
  });

  // A session may end between a socket's admission and its joining the session's room.
  const justEnded = new Set<string>();
  context.announcements.on('sessionsEnded', (tokenHashes) => {
    for (const tokenHash of tokenHashes) {
      justEnded.add(tokenHash);
      setTimeout(() => justEnded.delete(tokenHash), LONGEST_ADMISSION).unref();
    }
  });

  io.on('connection', (socket) => {
    const { userId, tokenHash } = socket.data.session;
    if (justEnded.has(tokenHash)) return void socket.disconnect(true);
    void socket.join([rooms.user(userId), rooms.session(tokenHash)]);
    for (const [name, event] of Object.entries(socketEvents)) {
      socket.on(name, (...args) => context.background.add(answer(context, socket, event, args)));
    }
  });

  relayAnnouncements(context, io);
  relayPeers(context, io);
  return () => void io.engine.close();
}
