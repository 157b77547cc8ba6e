import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Whether to believe what the proxy at this address, this many hops away, says of its caller. */
export type ProxyTrust = (address: string, hop: number) => boolean;

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[(.*)\]$/, '$1');
  return ipaddr.isValid(bare) ? ipaddr.process(bare).range() === 'loopback' : bare === 'localhost';
}

/** Reads a count of proxies or a list of their addresses, and throws on anything else. */
export function trustProxies(setting: string): ProxyTrust | undefined {
  // Believing every hop, as Express reads `true`, would let callers name their own address.
  const hops = Number({ true: 1, false: 0 }[setting] ?? setting);
  if (hops === 0) return undefined;
  if (Number.isInteger(hops) && hops > 0) return (_address, hop) => hop < hops;
  return proxyAddress.compile(setting.split(',').map((one) => one.trim()));
}

/** An IPv4 address, or an IPv6 /64, since one subscriber holds all of that. */
export function networkOf(request: IncomingMessage, trust: ProxyTrust = () => false): string {
  // Node reports no address for a connection that the client has already reset.
  if (request.socket.remoteAddress === undefined) return 'unknown';
  // Some proxies add the caller's port, which is new with every connection.
  const caller = proxyAddress(request, trust).replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(caller)) return 'unknown';
  return ipaddr.process(caller).toByteArray().slice(0, 8).join('.');
}
