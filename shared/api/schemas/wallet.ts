import { z } from 'zod';
import { booking } from './bookings';
import { checkoutReply, payment, purchase } from './checkouts';
import { amount, bookingType, id, instant, listOf, localDate, nothing, pageQuery } from './common';

const creditEntry = z.object({
  id,
  amount: z.int(),
  reason: z.enum(['topup', 'refund', 'purchase', 'booking']),
  createdAt: instant,
  /** Null for credit added or taken at the desk. */
  purchase: purchase.nullable(),
});

const packProduct = z.object({
  id,
  clubId: id,
  name: z.string(),
  sessions: z.int(),
  appliesTo: bookingType,
  price: amount,
  validDays: z.int(),
});

const pack = packProduct.omit({ clubId: true, validDays: true }).extend({
  packProductId: id,
  remaining: z.int(),
  /** The last day of play that it pays for. */
  expiresAt: localDate,
});

const packUse = z.object({ id, change: z.int(), createdAt: instant, purchase });

const membershipPlan = z.object({
  id,
  clubId: id,
  name: z.string(),
  price: amount,
  period: z.enum(['month', 'year']),
  perks: z.string(),
  includes: z.array(bookingType),
});

const membershipSubscription = membershipPlan.omit({ clubId: true }).extend({
  planId: id,
  status: z.enum(['active', 'past_due', 'cancelled']),
  renewsAt: localDate,
  autoRenew: z.boolean(),
  /** False once the club has retired the plan. */
  renewable: z.boolean(),
});

const wallet = z.object({
  credit: amount,
  packs: z.array(pack),
  subscriptions: z.array(membershipSubscription),
});

export const walletEndpoints = {
  getWallet: { input: nothing, output: wallet },
  listCreditEntries: { input: pageQuery, output: listOf(creditEntry) },
  listPayments: { input: pageQuery, output: listOf(payment) },
  createTopUp: { input: z.object({ amount: amount.min(1) }), output: checkoutReply },
  listPackProducts: { input: nothing, output: listOf(packProduct) },
  buyPack: { input: z.object({ packProductId: id }), output: checkoutReply },
  listPackUses: { input: nothing, output: listOf(packUse) },
  listPlans: { input: nothing, output: listOf(membershipPlan) },
  subscribe: { input: z.object({ planId: id }), output: checkoutReply },
  /** The free bookings that would be cancelled if the plan did not renew. */
  previewPlanEnd: { input: nothing, output: listOf(booking) },
  updateSubscription: {
    input: z.object({ autoRenew: z.boolean() }),
    output: membershipSubscription,
  },
  renewSubscription: { input: nothing, output: checkoutReply },
};

export type CreditEntry = z.infer<typeof creditEntry>;
export type PackProduct = z.infer<typeof packProduct>;
export type Pack = z.infer<typeof pack>;
export type PackUse = z.infer<typeof packUse>;
export type MembershipPlan = z.infer<typeof membershipPlan>;
export type MembershipSubscription = z.infer<typeof membershipSubscription>;
export type Wallet = z.infer<typeof wallet>;
