import type { Checkout } from '@splitstep/shared/api/types';
import type { Player } from './player';

// Longer than a hold, so that some receipts are restored too late and must be refunded.
const MAX_DOWNTIME_OPERATIONS = 1000;

function choosePaymentMethod({ expected, random }: Player, { kind, amount, packType }: Checkout) {
  if (packType && expected.packSessions > 0) return 'pack';
  const canUseCredit = kind !== 'topup' && expected.credit >= amount;
  return canUseCredit && random.nextBoolean(50) ? 'credit' : 'card';
}

async function payFromWallet(player: Player, { id }: Checkout, method: 'credit' | 'pack') {
  const { expected } = player;
  const { payment } = await player.callApi('payCheckout', { id, method });
  expected.payments.push({ checkoutId: id, method, amount: payment.amount });
  if (method === 'pack') expected.packSessions -= 1;
  else expected.credit -= payment.amount;
}

/** Returns false if the server refunded the charge instead of fulfilling the checkout. */
async function submitReceipt(player: Player, { id }: Checkout, receipt: string) {
  try {
    await player.callApi('payCheckout', { id, method: 'card', receipt });
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'payment_refunded') return false;
    throw error;
  }
}

/** Simulates an app that crashes after the charge. Returns the same as `submitReceipt`. */
async function crashAndRestoreReceipt(player: Player, receipt: string) {
  const { grid, timeline, random, callApi } = player;
  grid.disconnect();
  const downtime = random.nextInteger(MAX_DOWNTIME_OPERATIONS);
  await timeline.waitUntilRemaining(timeline.remainingCount - downtime);
  grid.connect();

  await callApi('restoreReceipts', { receipts: [receipt] });
  // A retried restore lists no payment, so the result is read from the history.
  const { items } = await callApi('listPayments');
  const payment = items.find(({ providerRef }) => providerRef === receipt);
  if (!payment) throw new Error(`Restored receipt ${receipt} has no payment`);
  return payment.status === 'succeeded';
}

async function payByCard(player: Player, checkout: Checkout): Promise<boolean> {
  const { id, amount } = checkout;
  const { productId } = await player.callApi('announceCheckout', { id });
  const charge = player.chargeCard(productId);
  if (charge.status === 'declined') throw new Error(`Checkout ${id} declined: ${charge.reason}`);
  player.expected.payments.push({ checkoutId: id, method: 'card', amount });

  const isFulfilled = player.random.nextBoolean(10)
    ? await crashAndRestoreReceipt(player, charge.receipt)
    : await submitReceipt(player, checkout, charge.receipt);
  if (!isFulfilled) player.expected.refundedToCard += amount;
  return isFulfilled;
}

/** Usually pays the checkout, and sometimes releases or abandons it. Returns whether it is paid. */
export async function completeCheckout(player: Player, checkout: Checkout): Promise<boolean> {
  const { expected, random } = player;
  expected.checkoutStatuses.set(checkout.id, 'released');
  if (random.nextBoolean(10)) {
    if (random.nextBoolean(50)) await player.callApi('releaseCheckout', { id: checkout.id });
    return false;
  }

  const method = choosePaymentMethod(player, checkout);
  if (method !== 'card') await payFromWallet(player, checkout, method);
  else if (!(await payByCard(player, checkout))) return false;
  expected.checkoutStatuses.set(checkout.id, 'paid');
  return true;
}
