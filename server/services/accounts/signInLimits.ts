import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context, RequestContext } from '../core/context';
import { spendPoint } from '../core/rateLimit';
import { digest } from './digest';

type Attempt = 'request' | 'verify';

/**
 * Tight for an address on one network and looser for the address alone, so that a stranger cannot
 * easily lock a player out. High for a network alone, since a whole club shares one Wi-Fi.
 */
function countersFor(ctx: RequestContext, attempt: Attempt, email: string) {
  const network = ctx.network();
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
  return {
    both: counter([email, network], 5, 15),
    network: counter([network], 1000, 15),
    address: counter([email], 30, 60),
  };
}

/** Counted before the work, so that tries made at once cannot outrun the limit. */
export async function countAttempt(
  ctx: RequestContext,
  attempt: Attempt,
  email: string,
): Promise<void> {
  for (const { limiter, key } of Object.values(countersFor(ctx, attempt, email))) {
    await spendPoint(limiter, key);
  }
}

// A sign-in that has been committed must not fail over its bookkeeping.
const giveBack = (counters: { limiter: RateLimiterPostgres; key: string }[]) =>
  Promise.allSettled(counters.map(({ limiter, key }) => limiter.reward(key)));

/** A sign-in that succeeds counts against nobody. */
export async function forgiveAttempts(ctx: RequestContext, email: string): Promise<void> {
  const attempts: Attempt[] = ['request', 'verify'];
  await giveBack(attempts.flatMap((attempt) => Object.values(countersFor(ctx, attempt, email))));
}

/** So that retrying while mail is down does not lock the player out once it is back. */
export async function forgiveUnsentCode(ctx: RequestContext, email: string): Promise<void> {
  const { both, address } = countersFor(ctx, 'request', email);
  await giveBack([both, address]);
}

export async function forgetOldAttempts({ db }: Context): Promise<void> {
  // The limiter stamps its rows by the system's clock, not ours.
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
