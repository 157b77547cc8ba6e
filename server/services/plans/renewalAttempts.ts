import { PAST_DUE_DAYS } from '@splitstep/shared/rules/inclusion';
import { addDays, dateAt, instantAt } from '@splitstep/shared/utils/clubTime';
import { addHours, addMinutes, type Instant } from '@splitstep/shared/utils/instant';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { listOpenCheckouts, voidCheckouts } from '../payments/checkouts';
import { endSubscription } from './planEnd';
import { openRenewal } from './renewal';
import { isPlanOffered } from './sale';
import {
  changeSubscription,
  lockSubscription,
  NOT_CHARGING,
  type Subscription,
} from './subscriptions';

/** An attempt with no recorded outcome is resumed by any process after this timeout. */
const ATTEMPT_TIMEOUT_MINUTES = 5;
/** Longer than any outage, because a charge for an expired checkout is refunded. */
const CHECKOUT_LIFETIME_HOURS = 365 * 24;

export interface RenewalAttempt {
  checkoutId: string;
  /** Null when the renewal is paid from credit. */
  savedCard: string | null;
}

async function setDueAt(tx: Tx, subscriptionId: string, dueAt: Instant): Promise<void> {
  await tx.db
    .updateTable('subscriptions')
    .set({ dueAt })
    .where('id', '=', subscriptionId)
    .execute();
}

async function findSavedCard(tx: Tx<PlayerContext>): Promise<string | null> {
  if (!tx.gateway) return null;
  const { savedCard } = await tx.db
    .selectFrom('clubMemberships')
    .select('savedCard')
    .where('clubId', '=', tx.club.id)
    .where('userId', '=', tx.userId)
    .executeTakeFirstOrThrow();
  return savedCard;
}

function isGracePeriodOver({ now, club }: PlayerContext, { status, renewsAt }: Subscription) {
  return status === 'past_due' && dateAt(now, club.timezone) >= addDays(renewsAt, PAST_DUE_DAYS);
}

/** Schedules a retry for the start of the club's next day. Only the first failure notifies. */
async function markPastDue(
  tx: Tx<PlayerContext>,
  { id, name, status }: Subscription,
): Promise<void> {
  const tomorrow = addDays(dateAt(tx.now, tx.club.timezone), 1);
  const dueAt = instantAt(tomorrow, 0, tx.club.timezone);
  await voidCheckouts(tx, { subjectId: id });
  await changeSubscription(tx, id, { ...NOT_CHARGING, status: 'past_due', dueAt });
  if (status === 'active') {
    await notify(tx, [tx.userId], { kind: 'renewalFailed', subjectId: id, title: name });
  }
}

async function createAttempt(
  tx: Tx<PlayerContext>,
  subscription: Subscription,
): Promise<RenewalAttempt | null> {
  const isFree = subscription.price === 0;
  const savedCard = isFree ? null : await findSavedCard(tx);
  if (!isFree && !savedCard && subscription.boughtWith !== 'credit') {
    await markPastDue(tx, subscription);
    return null;
  }
  const checkout = await openRenewal(tx, subscription, addHours(tx.now, CHECKOUT_LIFETIME_HOURS));
  await changeSubscription(tx, subscription.id, {
    chargingCheckoutId: checkout.id,
    chargingCard: savedCard,
    dueAt: addMinutes(tx.now, ATTEMPT_TIMEOUT_MINUTES),
  });
  return { checkoutId: checkout.id, savedCard };
}

/**
 * Processes a due subscription and returns the payment to attempt, if any. The attempt is stored
 * before the processor is called, so every retry charges the same checkout.
 */
export async function startAttempt(
  tx: Tx<PlayerContext>,
  subscriptionId: string,
): Promise<RenewalAttempt | null> {
  const subscription = await lockSubscription(tx, subscriptionId);
  const { status, dueAt, autoRenew, chargingCheckoutId, chargingCard } = subscription;
  if (status === 'cancelled' || dueAt > tx.now) return null;

  // Resumed even with auto-renew off: the card may have been charged, and must then be refunded.
  if (chargingCheckoutId) {
    await setDueAt(tx, subscriptionId, addMinutes(tx.now, ATTEMPT_TIMEOUT_MINUTES));
    return { checkoutId: chargingCheckoutId, savedCard: chargingCard };
  }
  // `dueAt` is too early if the club's time zone has changed since the period was paid.
  const periodEnd = instantAt(subscription.renewsAt, 0, tx.club.timezone);
  if (tx.now < periodEnd) {
    await setDueAt(tx, subscriptionId, periodEnd);
    return null;
  }
  const shouldRenew = autoRenew && isPlanOffered(tx, subscription.planIncludes);
  if (!shouldRenew || isGracePeriodOver(tx, subscription)) {
    await endSubscription(tx, subscription);
    return null;
  }
  const [manualCheckout] = await listOpenCheckouts(tx, subscriptionId);
  if (manualCheckout) {
    await setDueAt(tx, subscriptionId, manualCheckout.expiresAt);
    return null;
  }
  return createAttempt(tx, subscription);
}

/** Records `attempt` as failed, unless its payment renewed the subscription. */
export async function finishAttempt(
  tx: Tx<PlayerContext>,
  subscriptionId: string,
  attempt: RenewalAttempt,
): Promise<void> {
  const subscription = await lockSubscription(tx, subscriptionId);
  // `renewalSeller` clears `chargingCheckoutId` in the transaction that records the payment.
  if (subscription.chargingCheckoutId !== attempt.checkoutId) return;
  if (subscription.autoRenew) await markPastDue(tx, subscription);
  else await endSubscription(tx, subscription);
}
