import type {
  Clean,
  ErrorBody,
  EventsToPhone,
  EventsToServer,
  Message,
  MessageBody,
} from '@complaints/contracts';
import { io, type Socket } from 'socket.io-client';

import { serverAddress } from '../device/network/serverAddress';
import { Failure } from '../domain/failure';
import { PATIENCE_MS } from '../domain/timing';
import { exchange, type Caller } from './exchange';

const LONGEST_BACKOFF_MS = 20_000;

const EVENTS = ['message:new', 'status:changed', 'notification:new', 'changed'] as const;

/**
 * The live connection. It reconnects with backoff until the caller's session ends. `onChange` is
 * told of every event, and of every reconnection, before which some may have been missed.
 */
export function connectLive(caller: Caller, onChange: () => void) {
  const socket: Socket<EventsToPhone, EventsToServer> = io(serverAddress(), {
    auth: (answer) => answer({ token: caller.token }),
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  const rooms = new Set<string>();
  let comeback: ReturnType<typeof setTimeout> | undefined;

  // After a refusal or a drop by the server, the library does not try again by itself.
  function comeBackIfRefused(delayMs: number) {
    if (socket.active) return;
    clearTimeout(comeback);
    comeback = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('connect', () => {
    caller.onReach(true);
    onChange();
    rooms.forEach(join);
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.message === 'unauthorized') caller.onUnauthorized?.(error.data ?? {});
    else comeBackIfRefused(LONGEST_BACKOFF_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    comeBackIfRefused(0);
    caller.onReach(false);
  });
  for (const name of EVENTS) socket.on(name, onChange);
  caller.ended?.addEventListener('abort', () => {
    clearTimeout(comeback);
    socket.off().disconnect();
  });

  /** Skips the rest of the backoff, for when the link is known to be back. */
  function hurry() {
    if (!socket.connected && !caller.ended?.aborted) socket.disconnect().connect();
  }

  function join(requestId: string) {
    // The feed carries all that a room would, so a failure here loses nothing.
    if (socket.connected) socket.emit('request:join', { requestId }, () => {});
  }

  return {
    hurry,

    /** Joins a request's room, also after each reconnection, until the result is called. */
    follow(requestId: string): () => void {
      rooms.add(requestId);
      join(requestId);
      return () => void rooms.delete(requestId);
    },

    /** An emit made before this would wait in a buffer, neither sent nor free to be taken back. */
    async whenConnected(): Promise<void> {
      if (socket.connected) return;
      hurry();
      await exchange(
        caller,
        ({ signal }) =>
          new Promise((resolve) => {
            const onConnect = () => resolve({ status: 200, answer: undefined });
            socket.once('connect', onConnect);
            signal.addEventListener('abort', () => socket.off('connect', onConnect));
          })
      );
    },

    async send(body: Clean<typeof MessageBody>): Promise<{ message: Message }> {
      const sending = socket.timeout(PATIENCE_MS).emitWithAck('message:send', body);
      const answer = await sending.catch(() => null);
      if (caller.ended?.aborted) throw new Failure('cancelled');
      if (!answer) {
        const failure = new Failure(socket.connected ? 'timeout' : 'offline');
        // A socket that has gone quiet takes most of a minute to notice by itself.
        socket.disconnect().connect();
        throw failure;
      }
      if (!('error' in answer)) return answer;
      if (answer.error.code === 'unauthorized') caller.onUnauthorized?.(answer.error);
      throw new Failure(caller.ended?.aborted ? 'cancelled' : answer.error.code, answer.error);
    },
  };
}

export type LiveLink = ReturnType<typeof connectLive>;
