import { sql } from 'kysely';
import { Refusal } from '@splitstep/shared/api/errors';
import type { Charge } from '../../ports/paymentGateway';
import { loadClub } from '../clubs/setup';
import type { Context, PlayerContext } from '../core/context';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import { transact } from '../core/transaction';
import type { StoredCheckout } from '../payments/checkouts';
import { settleCharge, settleFromWallet } from '../settlement/settle';
import { findOwnCheckout } from '../settlement/withCheckout';
import { finishAttempt, startAttempt } from './renewalAttempts';

/** Returns null when `savedCard` is declined. Throws when the outcome is unknown. */
async function chargeSavedCard(
  { gateway }: Context,
  { id: productId, clubId, amount, currency }: StoredCheckout,
  savedCard: string,
): Promise<Charge | null> {
  if (!gateway) throw new Error(`No payment gateway is configured to charge checkout ${productId}`);
  await gateway.announce({ productId, clubId, amount, currency });
  const result = await gateway.chargeSavedCard({ productId, savedCard });
  if (result.status === 'declined') return null;
  const charge = await gateway.verify(result.receipt);
  if (!charge) throw new Error(`The gateway did not verify its receipt for checkout ${productId}`);
  return charge;
}

async function payFromCredit(ctx: PlayerContext, checkout: StoredCheckout): Promise<void> {
  try {
    await settleFromWallet(ctx, checkout, { method: 'credit' });
  } catch (error) {
    // A refusal, such as `not_enough_credit`, leaves the checkout unpaid for `finishAttempt`.
    if (!(error instanceof Refusal)) throw error;
  }
}

async function processSubscription(ctx: PlayerContext, subscriptionId: string): Promise<void> {
  const attempt = await transact(ctx, (tx) => startAttempt(tx, subscriptionId));
  if (!attempt) return;
  const checkout = await findOwnCheckout(ctx, attempt.checkoutId);

  if (attempt.savedCard) {
    let charge: Charge | null;
    try {
      charge = await chargeSavedCard(ctx, checkout, attempt.savedCard);
    } catch (err) {
      ctx.log.error({ err, subscriptionId }, 'renewal charge has no outcome and will be retried');
      return;
    }
    if (charge) await settleCharge(ctx, checkout, charge);
  } else {
    await payFromCredit(ctx, checkout);
  }
  await transact(ctx, (tx) => finishAttempt(tx, subscriptionId, attempt));
}

/** Renews, retries or ends each subscription whose `dueAt` has passed. */
export async function renewDueSubscriptions(ctx: Context): Promise<void> {
  const dueSubscriptions = await ctx.db
    .selectFrom('subscriptions')
    .select(['id', 'clubId', 'userId'])
    .where('status', '<>', sql.lit('cancelled'))
    .where('dueAt', '<=', ctx.now)
    .orderBy('dueAt')
    .limit(SWEEP_BATCH)
    .execute();
  await sweepEach(ctx, dueSubscriptions, async ({ id, clubId, userId }) =>
    processSubscription({ ...ctx, userId, club: await loadClub(ctx, clubId) }, id),
  );
}
