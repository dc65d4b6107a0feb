import { refuseUnknown } from '../../application/input';
import type { Endpoint } from '../endpoint';

/** Makes a staff route refuse, by name, a body field or query name that it does not declare. */
export function strictForStaff(endpoint: Endpoint): Endpoint {
  if (endpoint.audience !== 'reviewer' && endpoint.audience !== 'admin') return endpoint;
  return {
    ...endpoint,
    refusals: [...(endpoint.refusals ?? []), 'validation'],
    handle(call: Parameters<typeof endpoint.handle>[0]) {
      refuseUnknown(call.context, endpoint.query, call.query);
      refuseUnknown(call.context, endpoint.body, call.body);
      return endpoint.handle(call);
    },
  };
}
