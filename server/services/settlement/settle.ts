import { Refusal, refuse } from '@splitstep/shared/api/errors';
import type { Payment, PaymentChoice } from '@splitstep/shared/api/types';
import { planRefund } from '@splitstep/shared/rules/refund';
import type { Charge } from '../../ports/paymentGateway';
import type { ClubContext, PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { closeCheckout, type StoredCheckout } from '../payments/checkouts';
import { readPayment, selectPayments } from '../payments/history';
import { issueRefunds } from '../payments/refunds';
import { payFromWallet, recordCharge } from '../payments/takePayment';
import { releaseIfOpen } from './release';
import { sellers } from './sellers';
import { withCheckout, type CheckoutKey } from './withCheckout';

export interface Settlement {
  checkout: StoredCheckout;
  payment: Payment;
}

/** Records the money, then grants what it bought. */
async function sell(
  tx: Tx<PlayerContext>,
  checkout: StoredCheckout,
  takePayment: () => Promise<Payment>,
): Promise<Payment> {
  if (checkout.status !== 'open' || checkout.expiresAt <= tx.now) refuse('hold_expired');
  const payment = await takePayment();
  await sellers[checkout.kind].fulfil(tx, await closeCheckout(tx, checkout, 'paid'), payment);
  return payment;
}

/** Paying a paid checkout again takes nothing, and returns the payment that it had. */
export function settleFromWallet(
  ctx: ClubContext,
  key: CheckoutKey,
  choice: PaymentChoice,
): Promise<Settlement> {
  return withCheckout(ctx, key, async (tx, checkout) => {
    const payment =
      checkout.status === 'paid'
        ? await selectPayments(tx)
            .where('checkoutId', '=', checkout.id)
            .orderBy('payments.seq')
            .executeTakeFirstOrThrow()
        : await sell(tx, checkout, () => payFromWallet(tx, checkout, choice));
    return { checkout, payment };
  });
}

async function giveBack(
  tx: Tx<PlayerContext>,
  checkout: StoredCheckout,
  charge: Charge,
): Promise<Payment> {
  const payment = await recordCharge(tx, checkout, charge);
  await issueRefunds(tx, planRefund([payment], 100), 'unfulfilled');
  await releaseIfOpen(tx, checkout);
  await notify(tx, [tx.userId], {
    kind: 'paymentRefunded',
    subjectId: payment.id,
    title: checkout.label,
    amount: payment.amount,
  });
  return readPayment(tx, payment.id);
}

function honour(tx: Tx<PlayerContext>, checkout: StoredCheckout, charge: Charge): Promise<Payment> {
  if (charge.amount !== checkout.amount || charge.currency !== checkout.currency)
    refuse('receipt_not_valid');
  return sell(tx, checkout, () => recordCharge(tx, checkout, charge));
}

/** A verified charge for this checkout is recorded once, and either honoured or refunded in full. */
export async function settleCharge(
  ctx: ClubContext,
  unlocked: StoredCheckout,
  charge: Charge,
): Promise<Payment> {
  const unlessRecorded = (record: typeof honour) =>
    withCheckout(ctx, unlocked, async (tx, checkout) => {
      const known = await selectPayments(tx)
        .where('providerRef', '=', charge.reference)
        .executeTakeFirst();
      return known ?? record(tx, checkout, charge);
    });
  try {
    return await unlessRecorded(honour);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return unlessRecorded(giveBack);
  }
}
