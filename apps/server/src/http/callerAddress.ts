import type { IncomingMessage } from 'node:http';

import proxyAddress from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

export type AddressOf = (request: IncomingMessage) => string;

/** Whom limits are counted against. `X-Forwarded-For` is believed from the named proxies alone. */
export function callerAddress(proxies: string[]): AddressOf {
  const isProxy = proxyAddress.compile(proxies);
  return (request) => {
    const text = proxyAddress(request, isProxy);
    if (!ipaddr.isValid(text)) return 'unknown';
    const address = ipaddr.process(text);
    // One subscriber holds a whole IPv6 /64.
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
  };
}
