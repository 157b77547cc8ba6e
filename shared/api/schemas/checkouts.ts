import { z } from 'zod';
import { MAX_RESTORED_RECEIPTS } from '../values';
import { amount, bookingType, id, instant, line, listOf, nothing } from './common';

export const paymentMethod = z.enum(['card', 'credit', 'pack', 'membership']);
const refundDestination = z.enum(['card', 'credit', 'pack']);
const receipt = line(500).min(1);

const checkoutKind = z.enum([
  'booking',
  'move',
  'share',
  'enrollment',
  'order',
  'pack',
  'subscription',
  'renewal',
  'topup',
]);

/** What money was for. The label names a court, program or product, and never a player. */
export const purchase = z.object({
  kind: checkoutKind,
  /** The booking, program, order, pack or subscription; for a top-up, the player. */
  subjectId: id,
  label: z.string(),
  playAt: instant.nullable(),
});

export const checkout = purchase.extend({
  id,
  clubId: id,
  amount,
  currency: z.string(),
  status: z.enum(['open', 'paid', 'released']),
  expiresAt: instant,
  /** The kind of pack that can pay it, if any can. */
  packType: bookingType.nullable(),
  /** A membership has brought the amount to 0. */
  included: z.boolean(),
});

export const checkoutReply = z.object({ checkout });

const refund = z.object({
  id,
  amount,
  destination: refundDestination,
  reason: z.enum(['cancelled', 'moved', 'share', 'club', 'unfulfilled']),
  /** A card refund is pending until the processor has made it. */
  status: z.enum(['pending', 'succeeded']),
  createdAt: instant,
});

export const payment = z.object({
  id,
  amount,
  currency: z.string(),
  method: paymentMethod,
  /** `refunded` once all of it has gone back. */
  status: z.enum(['succeeded', 'refunded']),
  providerRef: z.string().nullable(),
  createdAt: instant,
  purchase,
  refunds: z.array(refund),
});

/** What cancelling now gives back. `amount` is `toCard` plus `toCredit`. */
export const refundQuote = z.object({
  amount,
  toCard: amount,
  toCredit: amount,
  packSessions: z.int(),
  percent: z.int(),
});

/** The quote that the player saw. A refund that has fallen since is refused. */
export const expectedRefund = z.object({
  expectedRefund: amount.optional(),
  expectedPackSessions: z.int().min(0).max(1).optional(),
});

const paymentChoice = z.object({
  method: paymentMethod,
  receipt: receipt.optional(),
  packId: id.optional(),
});

export const checkoutEndpoints = {
  announceCheckout: { input: nothing, output: z.object({ productId: z.string() }) },
  payCheckout: { input: paymentChoice, output: z.object({ checkout, payment }) },
  releaseCheckout: { input: nothing, output: checkoutReply },
  /** Lists a payment for each of the player's receipts that the server had not seen. */
  restoreReceipts: {
    input: z.object({ receipts: z.array(receipt).max(MAX_RESTORED_RECEIPTS) }),
    output: listOf(payment),
  },
};

export type PaymentMethod = z.infer<typeof paymentMethod>;
export type PaymentChoice = z.infer<typeof paymentChoice>;
export type CheckoutKind = z.infer<typeof checkoutKind>;
export type Purchase = z.infer<typeof purchase>;
export type Checkout = z.infer<typeof checkout>;
export type Payment = z.infer<typeof payment>;
export type Refund = z.infer<typeof refund>;
export type RefundQuote = z.infer<typeof refundQuote>;
export type ExpectedRefund = z.infer<typeof expectedRefund>;
