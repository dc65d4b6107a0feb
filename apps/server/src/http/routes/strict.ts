import { refuseUnknown } from '../../application/input';
import type { Endpoint } from '../endpoint';

export type StaffEndpoint = Extract<Endpoint, { audience: 'reviewer' | 'admin' }>;

/** Makes a route refuse, by name, a body field or query name that it does not declare. */
export function strict(endpoint: StaffEndpoint): Endpoint {
  return {
    ...endpoint,
    refusals: [...(endpoint.refusals ?? []), 'validation'],
    handle(call: Parameters<StaffEndpoint['handle']>[0]) {
      refuseUnknown(endpoint.query, call.query);
      refuseUnknown(endpoint.body, call.body);
      return endpoint.handle(call);
    },
  };
}
