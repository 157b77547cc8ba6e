import type { IncomingMessage } from 'node:http';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { limits } from '../limits';
import { networkOf, type ProxyTrust } from '../network';
import { spendPoint } from '../services/core/rateLimit';

export type Throttle = ReturnType<typeof createThrottle>;

/** Counts in memory: in the database, every read would cost a write. */
export function createThrottle(trustProxy?: ProxyTrust) {
  const duration = limits.rateWindowSeconds;
  const players = new RateLimiterMemory({ points: limits.callsPerPlayer, duration });
  const networks = new RateLimiterMemory({ points: limits.callsPerNetwork, duration });
  const networkOfCaller = (request: IncomingMessage) => networkOf(request, trustProxy);
  return {
    networkOf: networkOfCaller,
    countPlayer: (userId: string) => spendPoint(players, userId),
    countNetwork: (request: IncomingMessage) => spendPoint(networks, networkOfCaller(request)),
  };
}
