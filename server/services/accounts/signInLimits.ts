import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { refuse } from '@splitstep/shared/api/errors';
import type { Context, RequestContext } from '../core/context';
import { digest } from './digest';

type Attempt = 'request' | 'verify';

/**
 * Tight for an address on one network and looser for the address alone, so that a stranger cannot
 * easily lock a player out. High for a network alone, since a whole club shares one Wi-Fi.
 */
function countersFor(ctx: RequestContext, attempt: Attempt, email: string) {
  const network = ctx.ip();
  const counter = (subject: string[], points: number, minutes: number) => ({
    key: digest(ctx, ...subject),
    limiter: new RateLimiterPostgres({
      storeClient: ctx.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: attempt,
      points,
      duration: minutes * 60,
    }),
  });
  return [counter([email, network], 5, 15), counter([network], 1000, 15), counter([email], 30, 60)];
}

/** Counted before the work, so that tries made at once cannot outrun the limit. */
export async function countAttempt(
  ctx: RequestContext,
  attempt: Attempt,
  email: string,
): Promise<void> {
  try {
    for (const { limiter, key } of countersFor(ctx, attempt, email)) await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    refuse('rate_limited', { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
}

/** A sign-in that succeeds counts against nobody. */
export async function forgiveAttempts(ctx: RequestContext, email: string): Promise<void> {
  const counters = [...countersFor(ctx, 'request', email), ...countersFor(ctx, 'verify', email)];
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

export async function forgetOldAttempts({ db }: Context): Promise<void> {
  // The limiter stamps its rows by the system's clock, not ours.
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
