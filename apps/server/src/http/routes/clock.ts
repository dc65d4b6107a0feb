import { ClockBody, instant } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';
import type { FastifyInstance } from 'fastify';

import { advanceClock, type MovableClock } from '../../application/movableClock';
import type { Endpoint } from '../endpoint';

/** The app takes the server's time from the `Date` header, so that must move with the clock. */
export function dateByClock(app: FastifyInstance, clock: MovableClock) {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('date', new Date(clock.now()).toUTCString());
    done();
  });
}

export function clockEndpoint(clock: MovableClock): Endpoint {
  return {
    method: 'POST',
    url: '/admin/clock',
    audience: 'reviewer',
    summary: "Move the stand-in's clock on, and run the jobs that fall due",
    body: ClockBody,
    example: { advanceSeconds: 60 },
    answers: [[200, Type.Object({ now: instant })]],
    handle: ({ context, body }) => advanceClock(context, clock, body),
  };
}
