import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Input, MembershipSubscription, Reply } from '@splitstep/shared/api/types';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import { lockBooking } from '../bookings/access';
import { callOffBooking } from '../bookings/cancel';
import { selectBookings } from '../bookings/select';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { voidCheckouts } from '../payments/checkouts';
import {
  changeSubscription,
  NOT_CHARGING,
  selectOwnSubscriptions,
  type Subscription,
} from './subscriptions';

const querySubscriptions = compileQuery(selectOwnSubscriptions);

const queryFreeBookings = compileQuery((scope: PlayerScope) =>
  selectBookings(scope)
    .where('ownerId', '=', scope.userId)
    .where('clubId', '=', scope.club.id)
    .where('status', '=', 'confirmed')
    .where('paidWith', '=', 'membership')
    .where('endsAt', '>', scope.now)
    .where('startsAt', '>=', scope.now)
    .orderBy('startsAt'),
);

/** The player's future free bookings of the types in `ending` that `remaining` does not cover. */
async function listUncoveredBookings(
  ctx: PlayerContext,
  ending: MembershipSubscription,
  remaining: MembershipSubscription[],
): Promise<Booking[]> {
  const freeBookings = await queryFreeBookings(ctx);
  return freeBookings.filter(
    (booking) =>
      ending.includes.includes(booking.type) && !isIncluded(remaining, booking, ctx.club.timezone),
  );
}

export async function previewPlanEnd(
  ctx: PlayerContext,
  { id }: Input<'previewPlanEnd'>,
): Promise<Reply<'previewPlanEnd'>> {
  const subscriptions = await querySubscriptions(ctx);
  const ending = subscriptions.find((subscription) => subscription.id === id);
  if (!ending) refuse('not_found');
  const remaining = subscriptions.filter((subscription) => subscription !== ending);
  // An active subscription still covers its paid period. A past-due one ends immediately.
  if (ending.status === 'active') remaining.push({ ...ending, autoRenew: false });
  return { items: await listUncoveredBookings(ctx, ending, remaining) };
}

/** Cancels the locked `subscription` and the free bookings that depended on it. */
export async function endSubscription(
  tx: Tx<PlayerContext>,
  subscription: Subscription,
): Promise<void> {
  const { id, name } = subscription;
  await voidCheckouts(tx, { subjectId: id });
  await changeSubscription(tx, id, { ...NOT_CHARGING, status: 'cancelled', autoRenew: false });
  await notify(tx, [tx.userId], { kind: 'planEnded', subjectId: id, title: name });

  const remaining = await querySubscriptions(tx);
  for (const booking of await listUncoveredBookings(tx, subscription, remaining)) {
    // A concurrent move may have been paid for since the query.
    const { paidWith } = await lockBooking(tx, booking.id);
    if (paidWith === 'membership') await callOffBooking(tx, booking.id, 'plan');
  }
}
