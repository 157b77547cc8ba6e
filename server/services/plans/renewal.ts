import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { nextRenewal } from '@splitstep/shared/rules/renewal';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import type { Tx } from '../core/transaction';
import { describeCheckout, listOpenCheckouts, openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';
import { isPlanOffered } from './sale';
import {
  changeSubscription,
  lockSubscription,
  paidUntil,
  type Subscription,
} from './subscriptions';

type PeriodTerms = Pick<Subscription, 'period' | 'includes'>;

/** Sells the next period, on the plan's present terms. */
export const openRenewal = (
  tx: Tx<PlayerContext>,
  { id, name, price, period, planIncludes }: Subscription,
  expiresAt?: Instant,
) =>
  openCheckout(tx, {
    kind: 'renewal',
    subjectId: id,
    label: name,
    amount: price,
    expiresAt,
    details: { period, includes: planIncludes } satisfies PeriodTerms,
  });

/** Paying by hand. A subscription has one open checkout at most, so a period is charged once. */
export function renewSubscription(
  ctx: MemberContext,
  { id }: Input<'renewSubscription'>,
): Promise<Reply<'renewSubscription'>> {
  return transactOnce(ctx, async (tx) => {
    const subscription = await lockSubscription(tx, id);
    if (subscription.status === 'cancelled' || !subscription.renewable) refuse('plan_ended');
    if (subscription.status !== 'past_due') refuse('nothing_to_renew');
    if (!isPlanOffered(tx, subscription.planIncludes)) refuse('feature_off');
    if (subscription.chargingCheckoutId) refuse('renewal_under_way');
    const [open] = await listOpenCheckouts(tx, id);
    return { checkout: open ? describeCheckout(open) : await openRenewal(tx, subscription) };
  });
}

export const renewalSeller: Seller = {
  async fulfil(tx, checkout) {
    const { period, includes } = checkout.details as PeriodTerms;
    const subscription = await lockSubscription(tx, checkout.subjectId);
    if (!subscription.autoRenew) refuse('plan_ended');
    const renewsAt = nextRenewal({ ...subscription, period }, dateAt(tx.now, tx.club.timezone));
    await changeSubscription(tx, subscription.id, { ...paidUntil(tx, renewsAt), includes });
  },
};
