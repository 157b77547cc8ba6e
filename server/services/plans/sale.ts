import { randomUUID } from 'node:crypto';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, MembershipPlan, Reply } from '@splitstep/shared/api/types';
import { offersType } from '@splitstep/shared/rules/slots';
import { firstRenewal } from '@splitstep/shared/rules/renewal';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import { lockMember } from '../clubs/membership';
import type { ClubContext, MemberContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';
import { paidUntil, selectOwnSubscriptions } from './subscriptions';

type PlanTerms = Pick<MembershipPlan, 'period' | 'includes'> & { planId: string };

const selectPlans = ({ db, club }: ClubContext) =>
  db
    .selectFrom('plans')
    .select(['id', 'clubId', 'name', 'price', 'period', 'perks', 'includes'])
    .where('clubId', '=', club.id)
    .where('retired', '=', false);

/** A plan is neither sold nor renewed while every booking type in `includes` is switched off. */
export const isPlanOffered = ({ club }: ClubContext, includes: MembershipPlan['includes']) =>
  includes.length === 0 || includes.some((type) => offersType(club.features, type));

export async function listPlans(ctx: ClubContext): Promise<Reply<'listPlans'>> {
  const plans = await selectPlans(ctx).orderBy('position').execute();
  return { items: plans.filter((plan) => isPlanOffered(ctx, plan.includes)) };
}

export function subscribe(
  ctx: MemberContext,
  { planId }: Input<'subscribe'>,
): Promise<Reply<'subscribe'>> {
  return transactOnce(ctx, async (tx) => {
    const plan = await selectPlans(tx).where('id', '=', planId).executeTakeFirst();
    if (!plan) refuse('not_found');
    if (!isPlanOffered(tx, plan.includes)) refuse('feature_off');
    const held = await selectOwnSubscriptions(tx).where('planId', '=', planId).executeTakeFirst();
    if (held) refuse('already_subscribed');
    const checkout = await openCheckout(tx, {
      kind: 'subscription',
      subjectId: randomUUID(),
      label: plan.name,
      amount: plan.price,
      details: { planId, period: plan.period, includes: plan.includes } satisfies PlanTerms,
    });
    return { checkout };
  });
}

export const subscriptionSeller: Seller = {
  async fulfil(tx, { subjectId, details }, payment) {
    const { planId, period, includes } = details as PlanTerms;
    await lockMember(tx);
    const onSale = await selectPlans(tx).where('id', '=', planId).forShare().executeTakeFirst();
    const today = dateAt(tx.now, tx.club.timezone);
    const started = await tx.db
      .insertInto('subscriptions')
      .values({
        ...paidUntil(tx, firstRenewal(period, today)),
        id: subjectId,
        clubId: tx.club.id,
        userId: tx.userId,
        planId,
        includes,
        startedOn: today,
        autoRenew: onSale !== undefined,
        boughtWith: payment.method,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!started) refuse('already_subscribed');
  },
};
