import { ClockBody, instant } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';

import { advanceClock, type MovableClock } from '../../application/movableClock';
import type { Endpoint } from '../endpoint';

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
