import type { IncomingMessage } from 'node:http';

import proxyAddress from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

export type AddressOf = (request: IncomingMessage) => string;

/** Some proxies write `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
const withoutPort = (hop: string) => hop.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** Whom limits are counted against. `X-Forwarded-For` is believed from the named proxies alone. */
export function callerAddress(proxies: string[]): AddressOf {
  const isProxy = proxyAddress.compile(proxies);
  return (request) => {
    // A socket that has closed has no address.
    const hops = proxyAddress.all(request).map((hop = '') => withoutPort(hop));
    const text = hops.find((hop, index) => !isProxy(hop, index)) ?? hops.at(-1)!;
    if (!ipaddr.isValid(text)) return 'unknown';
    const address = ipaddr.process(text);
    // One subscriber holds a whole IPv6 /64.
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
  };
}
