import type { EventsToServer } from '@complaints/contracts';

import type { Context } from '../application/context';
import { admitToChat, sendCitizenMessage } from '../application/requests/chat';

export const rooms = {
  user: (userId: string) => `user ${userId}`,
  session: (tokenHash: string) => `session ${tokenHash}`,
  request: (requestId: string) => `request ${requestId}`,
};

type Call = { context: Context; userId: string; payload: unknown; join: (room: string) => unknown };

export type SocketEvent = { audience: 'citizen'; handle: (call: Call) => Promise<object> };

export const socketEvents: Record<keyof EventsToServer, SocketEvent> = {
  'request:join': {
    audience: 'citizen',
    async handle({ context, userId, payload, join }) {
      await join(rooms.request(await admitToChat(context, userId, payload)));
      return {};
    },
  },
  'message:send': {
    audience: 'citizen',
    handle: async ({ context, userId, payload }) => ({
      message: await sendCitizenMessage(context, userId, payload),
    }),
  },
};
