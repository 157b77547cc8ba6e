import { refuse } from '@splitstep/shared/api/errors';
import type { Checkout, Payment, PaymentChoice } from '@splitstep/shared/api/types';
import { freeMethod, methodRefusal, sessionValue } from '@splitstep/shared/rules/paymentMethods';
import { compileQuery, type Placeholders, type PlayerScope } from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import type { Charge } from '../../ports/paymentGateway';
import { describeClub } from '../clubs/setup';
import type { PlayerContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { changeCredit } from './credit';
import { lockPackFor, recordPackUse } from './packUses';

type NewPayment = Pick<Payment, 'method' | 'amount' | 'providerRef'> & { checkoutId: string };

const insertPaymentRow = compileQuery(
  ({ db, club, userId, now }: PlayerScope, payment: Placeholders<NewPayment>) =>
    db
      .insertInto('payments')
      .values({ ...payment, clubId: club.id, userId, createdAt: now })
      .returning(['id', 'method', 'amount', 'providerRef', 'createdAt']),
);

async function insertPayment(
  tx: Tx<PlayerContext>,
  { id: checkoutId, clubId, currency, kind, subjectId, label, playAt }: Checkout,
  paid: Pick<Payment, 'method' | 'amount'> & { providerRef?: string },
): Promise<Payment> {
  const row = getOnlyRow(await insertPaymentRow(tx, { providerRef: null, ...paid, checkoutId }));
  tellPlayers(tx, clubId, [tx.userId], 'wallet');
  return {
    ...row,
    currency,
    status: 'succeeded',
    purchase: { kind, subjectId, label, playAt },
    refunds: [],
  };
}

/** Records money that the processor has already taken. */
export async function recordCharge(
  tx: Tx<PlayerContext>,
  checkout: Checkout,
  charge: Charge,
): Promise<Payment> {
  await tx.db
    .updateTable('clubMemberships')
    .set({ savedCard: charge.savedCard })
    .where('clubId', '=', tx.club.id)
    .where('userId', '=', tx.userId)
    // A charge that settles after erasure must not store the card again.
    .where('status', '=', 'active')
    .execute();
  return insertPayment(tx, checkout, {
    method: 'card',
    amount: charge.amount,
    providerRef: charge.reference,
  });
}

/** Pays from what the player holds at the club. A checkout of 0 takes nothing. */
export async function payFromWallet(
  tx: Tx<PlayerContext>,
  checkout: Checkout,
  { method, packId }: PaymentChoice,
): Promise<Payment> {
  const { amount } = checkout;
  if (amount === 0) return insertPayment(tx, checkout, { method: freeMethod(checkout), amount });

  const refusal = methodRefusal(method, checkout, describeClub(tx));
  if (refusal) refuse(refusal);

  if (method === 'pack') {
    const pack = await lockPackFor(tx, checkout, packId);
    const payment = await insertPayment(tx, checkout, { method, amount: sessionValue(pack) });
    await recordPackUse(tx, { packId: pack.id, paymentId: payment.id, change: -1 });
    return payment;
  }

  const payment = await insertPayment(tx, checkout, { method: 'credit', amount });
  const isPlay = ['booking', 'move', 'share'].includes(checkout.kind);
  await changeCredit(tx, {
    amount: -amount,
    reason: isPlay ? 'booking' : 'purchase',
    paymentId: payment.id,
  });
  return payment;
}
