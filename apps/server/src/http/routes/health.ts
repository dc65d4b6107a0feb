import { Health } from '@complaints/contracts';

import { checkHealth } from '../../application/operations/health';
import type { Endpoint } from '../endpoint';

export const healthEndpoint: Endpoint = {
  method: 'GET',
  url: '/admin/health',
  audience: 'admin',
  summary: 'The state of the database, the disk, the SMS gateway and the jobs',
  answers: [
    [200, Health],
    [503, Health],
  ],
  async handle({ context, reply }) {
    const health = await checkHealth(context);
    if (Object.values(health.checks).some(({ ok }) => !ok)) reply.code(503);
    return health;
  },
};
