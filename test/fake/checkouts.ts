import { refuse } from '@splitstep/shared/api/errors';
import { HOLD_MINUTES } from '@splitstep/shared/api/values';
import {
  freeMethod,
  methodRefusal,
  packCovers,
  sessionValue,
} from '@splitstep/shared/rules/paymentMethods';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { changeCredit, changePackBalance } from './ledgers';
import { filterRecords, insertRecord, requireRecord } from './records';
import { emitPlayerChange } from './sockets';

/** `sale` holds the checkout's fields, an `onPaid(payment)` callback and an optional `onReleased()`. */
export const openCheckout = ({ club, userId, now }, sale) =>
  insertRecord(club.checkouts, {
    clubId: club.id,
    userId,
    currency: club.policy.currency,
    status: 'open',
    expiresAt: addMinutes(now, HOLD_MINUTES),
    playAt: null,
    packType: null,
    included: false,
    ...sale,
  });

export const listOpenCheckouts = ({ club }, filter = {}) =>
  filterRecords(club.checkouts, { ...filter, status: 'open' });

export function releaseCheckouts(ctx, filter) {
  for (const checkout of listOpenCheckouts(ctx, filter)) {
    checkout.status = 'released';
    checkout.onReleased?.();
  }
}

export function releaseExpiredCheckouts(ctx) {
  for (const { id, expiresAt } of listOpenCheckouts(ctx)) {
    if (expiresAt <= ctx.now) releaseCheckouts(ctx, { id });
  }
}

const requireCheckout = ({ club, userId }, id: string) =>
  requireRecord(club.checkouts, { id, userId });

/** Collects the amount and returns the payment fields that depend on the method. */
function collectAmount(ctx, checkout, { method, packId }, cardCharge) {
  const { club, userId } = ctx;
  if (checkout.amount === 0) return { method: freeMethod(checkout) };
  const errorCode = methodRefusal(method, checkout, club);
  if (errorCode) refuse(errorCode);

  if (method === 'card') {
    if (cardCharge?.productId !== checkout.id) refuse('receipt_not_valid');
    return { method, providerRef: cardCharge.reference };
  }
  if (method === 'credit') {
    const reason = ['booking', 'move'].includes(checkout.kind) ? 'booking' : 'purchase';
    changeCredit(ctx, -checkout.amount, reason, checkout);
    return { method };
  }
  const packs = filterRecords(club.packs, packId ? { userId, id: packId } : { userId });
  const pack = packs.find((candidate) => packCovers(candidate, checkout, club.timezone));
  if (!pack) refuse('pack_not_valid');
  const packUse = changePackBalance(ctx, pack, -1, checkout);
  return { method, amount: sessionValue(pack), pack, packUseId: packUse.id };
}

export const checkoutHandlers = {
  async announceCheckout(ctx, { id }) {
    const { clubId, amount, currency, status } = requireCheckout(ctx, id);
    if (status !== 'open') refuse(status === 'paid' ? 'already_paid' : 'hold_expired');
    await ctx.gateway.announce({ productId: id, clubId, amount, currency });
    return { productId: id };
  },

  async payCheckout(ctx, { id, receipt, ...choice }) {
    const cardCharge = receipt && (await ctx.gateway.verify(receipt));
    const checkout = requireCheckout(ctx, id);
    if (checkout.status === 'released') refuse('hold_expired');
    if (checkout.status === 'open') {
      const { userId, subjectId, amount, currency } = checkout;
      checkout.payment = insertRecord(ctx.club.payments, {
        userId,
        subjectId,
        amount,
        currency,
        purchase: checkout,
        status: 'succeeded',
        providerRef: null,
        packUseId: null,
        createdAt: ctx.now,
        refunds: [],
        ...collectAmount(ctx, checkout, choice, cardCharge),
      });
      checkout.status = 'paid';
      checkout.onPaid(checkout.payment);
      emitPlayerChange(ctx, userId, 'wallet');
    }
    return { checkout, payment: checkout.payment };
  },

  releaseCheckout(ctx, { id }) {
    const checkout = requireCheckout(ctx, id);
    releaseCheckouts(ctx, { id });
    return { checkout };
  },
};
