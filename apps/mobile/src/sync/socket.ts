import type {
  Acknowledged,
  Clean,
  EventsToPhone,
  EventsToServer,
  Message,
  MessageBody,
} from '@complaints/contracts';
import { io, type Socket } from 'socket.io-client';

import { serverAddress } from '../device/network/serverAddress';
import { Failure } from '../domain/failure';
import { PATIENCE_MS, type Caller } from './exchange';

const LONGEST_BACKOFF_MS = 20_000;

export type LiveListener = EventsToPhone & Readonly<{ onConnect(): void; onDrop(): void }>;

/** The live connection. It reconnects with backoff until the caller's session ends. */
export function connectLive(caller: Caller, listener: LiveListener) {
  const socket: Socket<EventsToPhone, EventsToServer> = io(serverAddress(), {
    auth: (answer) => answer({ token: caller.token }),
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  let comeback: ReturnType<typeof setTimeout> | undefined;

  // After a refusal or a drop by the server, the library does not try again by itself.
  function comeBackIfRefused(delayMs: number) {
    if (socket.active) return;
    clearTimeout(comeback);
    comeback = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('connect', listener.onConnect);
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') caller.onUnauthorized?.();
    else comeBackIfRefused(LONGEST_BACKOFF_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    comeBackIfRefused(0);
    listener.onDrop();
  });
  socket.on('message:new', listener['message:new']);
  socket.on('status:changed', listener['status:changed']);
  socket.on('notification:new', listener['notification:new']);
  caller.ended?.addEventListener('abort', () => {
    clearTimeout(comeback);
    socket.off().disconnect();
  });

  /** Skips the rest of the backoff, for when the link is known to be back. */
  function hurry() {
    if (!socket.connected && !caller.ended?.aborted) socket.disconnect().connect();
  }

  async function ask<Answer extends object>(
    emit: (timed: ReturnType<typeof socket.timeout>) => Promise<Acknowledged<Answer>>
  ): Promise<Answer> {
    // An emit made while reconnecting waits in a buffer, which the timeout also empties.
    const answer = await emit(socket.timeout(PATIENCE_MS)).catch(() => null);
    if (caller.ended?.aborted) throw new Failure('cancelled');
    if (!answer) throw new Failure(socket.connected ? 'timeout' : 'offline');
    if (!('error' in answer)) return answer;
    if (answer.error.code === 'unauthorized') caller.onUnauthorized?.();
    throw new Failure(answer.error.code, answer.error);
  }

  return {
    hurry,
    isConnected: () => socket.connected,
    join: (requestId: string) => ask((timed) => timed.emitWithAck('request:join', { requestId })),
    send: (body: Clean<typeof MessageBody>) =>
      ask<{ message: Message }>((timed) => timed.emitWithAck('message:send', body)),
  };
}

export type LiveLink = ReturnType<typeof connectLive>;
