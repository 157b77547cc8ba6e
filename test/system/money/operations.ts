import fc from 'fast-check';
import { DURATIONS } from '@splitstep/shared/api/values';
import { markOrder } from '../../../server/services/shop/desk';
import { openPackCheckout, openPlanCheckout } from '../../support/catalog';
import { MEMBER_COUNT } from './scenario';

const REFUSAL_STATUSES = [402, 403, 404, 409, 422];

const pickItem = (items, index) => items[index % items.length];

async function completeCheckout(scenario, member, checkout, { method, outcome }) {
  if (!checkout || outcome === 'abandoned') return;
  if (outcome === 'released') {
    await member.call('releaseCheckout', { id: checkout.id });
  } else if (outcome === 'receiptUndelivered') {
    const receipt = await member.chargeCard(checkout);
    scenario.undeliveredReceipts.push({ member, receipt });
  } else if (outcome === 'paidTwice') {
    await Promise.all([
      member.pay(checkout, method).catch(ignoreRefusal),
      member.pay(checkout, 'card').catch(ignoreRefusal),
    ]);
  } else {
    // Like a player, fall back to the card when the first method is refused.
    await member.pay(checkout, method).catch((error) => {
      ignoreRefusal(error);
      return member.pay(checkout, 'card');
    });
  }
}

/** Rethrows everything except a declined card and a refusal by a business rule. */
function ignoreRefusal(error) {
  const isRefusal = error.code === 'declined' || REFUSAL_STATUSES.includes(error.status);
  if (!isRefusal) throw error;
}

/** Any upcoming booking at the club, with its owner. */
async function pickBooking({ backend, club, members }, { itemIndex }) {
  const bookings = await backend.db
    .selectFrom('bookings')
    .select(['id', 'ownerId', 'version'])
    .where('clubId', '=', club.id)
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', backend.clock.now())
    .orderBy('startsAt')
    .orderBy('price')
    .execute();
  const booking = pickItem(bookings, itemIndex);
  return booking && { ...booking, owner: members.find(({ id }) => id === booking.ownerId) };
}

function buildSlot({ club, getDate }, { court, daysAhead, time, minutes }) {
  return { courtId: club.courtId(court), start: club.at(`${getDate(daysAhead)} ${time}`), minutes };
}

export async function restoreReceipts(scenario) {
  for (const { member, receipt } of scenario.undeliveredReceipts.splice(0)) {
    await member.call('restoreReceipts', { receipts: [receipt] });
  }
}

/** Each takes `(scenario, member, parameters)`, and returns the checkout that it opened, if any. */
const actions = {
  restoreReceipts,
  buyPack: (_scenario, member) => openPackCheckout(member),
  buyPlan: (_scenario, member) => openPlanCheckout(member),
  async buyCredit(_scenario, member, { amount }) {
    return (await member.call('createTopUp', { amount })).checkout;
  },
  async createOrder(_scenario, member, { quantity }) {
    const lines = [{ sku: 'TEE-M', qty: quantity }];
    return (await member.call('createOrder', { lines })).checkout;
  },
  async refundOrder({ club }, member, { itemIndex }) {
    const order = pickItem((await member.call('listOrders')).items, itemIndex);
    if (order) await markOrder(club.context(), order.pickupCode, 'refunded');
  },
  async toggleAutoRenew(_scenario, member) {
    for (const { id, autoRenew } of (await member.call('getWallet')).subscriptions) {
      await member.call('updateSubscription', { id, autoRenew: !autoRenew });
    }
  },
  async renewPlan(_scenario, member) {
    const [subscription] = (await member.call('getWallet')).subscriptions;
    if (!subscription) return undefined;
    return (await member.call('renewSubscription', { id: subscription.id })).checkout;
  },
  async createBooking(scenario, member, parameters) {
    const guestIds = scenario.members.filter((other) => other !== member).map(({ id }) => id);
    return (await member.hold({ ...buildSlot(scenario, parameters), guestIds })).checkout;
  },
  async moveBooking(scenario, _member, parameters) {
    const booking = await pickBooking(scenario, parameters);
    if (!booking) return undefined;
    const request = {
      id: booking.id,
      version: booking.version,
      ...buildSlot(scenario, parameters),
    };
    return (await booking.owner.call('rescheduleBooking', request)).checkout;
  },
  async cancelBooking(scenario, _member, parameters) {
    const booking = await pickBooking(scenario, parameters);
    if (booking) await booking.owner.call('cancelBooking', { id: booking.id });
  },
  async takeShare(scenario, member, parameters) {
    const booking = await pickBooking(scenario, parameters);
    if (!booking) return undefined;
    const { id, owner } = booking;
    await owner.call('splitCost', { id, ways: parameters.splitWays }).catch(ignoreRefusal);
    return (await member.call('takeShare', { id })).checkout;
  },
  async declineInvite(scenario, member, parameters) {
    const booking = await pickBooking(scenario, parameters);
    if (booking) await member.call('replyToInvite', { id: booking.id, status: 'declined' });
  },
  async joinProgram({ clinic }, member) {
    const enrollment = await clinic.enrollmentOf(member);
    if (enrollment?.status === 'offered') return (await clinic.accept(member)).checkout;
    return (await member.call('enroll', { id: clinic.id })).checkout;
  },
  async leaveProgram({ clinic }, member) {
    const enrollment = await clinic.enrollmentOf(member);
    if (enrollment) await member.call('withdraw', { id: enrollment.id });
  },
  async declineNextCharge({ backend }) {
    backend.processor.declineNext();
  },
  async advanceClock({ backend }, _member, { duration }) {
    await backend.travel(duration);
  },
};

/** Relative frequencies. An action that is not listed has weight 1. */
const WEIGHTS = {
  createBooking: 7,
  takeShare: 7,
  moveBooking: 9,
  cancelBooking: 3,
  advanceClock: 3,
  joinProgram: 2,
  createOrder: 2,
  refundOrder: 2,
};

export const operationArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(actions).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  itemIndex: fc.nat(10),
  method: fc.constantFrom('card', 'credit', 'pack'),
  outcome: fc.oneof(
    { arbitrary: fc.constant('paid'), weight: 2 },
    fc.constantFrom('paidTwice', 'receiptUndelivered', 'released', 'abandoned'),
  ),
  court: fc.constantFrom('padel-1', 'padel-2'),
  daysAhead: fc.constantFrom(1, 3, 10, 12),
  time: fc.constantFrom('10:00', '10:30', '12:00', '14:00'),
  minutes: fc.constantFrom(...DURATIONS),
  splitWays: fc.integer({ min: 2, max: MEMBER_COUNT }),
  quantity: fc.integer({ min: 1, max: 3 }),
  amount: fc.integer({ min: 1, max: 10_000 }),
  duration: fc.constantFrom(
    { minutes: 3 },
    { minutes: 6 },
    { hours: 13 },
    { days: 8 },
    { days: 31 },
  ),
});

export async function runOperation(scenario, operation) {
  const member = scenario.members[operation.memberIndex];
  try {
    const checkout = await actions[operation.action](scenario, member, operation);
    await completeCheckout(scenario, member, checkout, operation);
  } catch (error) {
    ignoreRefusal(error);
  }
}
