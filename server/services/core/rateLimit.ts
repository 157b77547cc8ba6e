import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { refuse } from '@splitstep/shared/api/errors';
import { markOutage } from '../../database/outage';

/** Counts one call against the key, or refuses with `rate_limited`. */
export async function spendPoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw markOutage(error);
    refuse('rate_limited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
}
