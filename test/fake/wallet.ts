import { refuse } from '@splitstep/shared/api/errors';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import { firstRenewal } from '@splitstep/shared/rules/renewal';
import { addDays, dateAt } from '@splitstep/shared/utils/clubTime';
import { listUpcomingBookings } from './bookings';
import { openCheckout } from './checkouts';
import { getCredit } from './ledgers';
import { filterRecords, findRecord, generateId, getPage, requireRecord } from './records';

const getToday = ({ club, now }) => dateAt(now, club.timezone);

export const getWallet = (ctx) => ({
  credit: getCredit(ctx),
  packs: filterRecords(ctx.club.packs, { userId: ctx.userId }),
  subscriptions: filterRecords(ctx.club.subscriptions, { userId: ctx.userId }),
});

/** Opens a checkout that appends a record with `fields` to `records` once it is paid. */
function openWalletCheckout(ctx, kind: 'pack' | 'subscription', records, fields) {
  const record = { ...fields, id: generateId(), userId: ctx.userId };
  const sale = { kind, subjectId: record.id, label: record.name, amount: record.price };
  return { checkout: openCheckout(ctx, { ...sale, onPaid: () => records.push(record) }) };
}

export const walletHandlers = {
  getWallet,
  listPackProducts: ({ club }) => ({ items: club.packProducts }),
  listPlans: ({ club }) => ({ items: club.plans }),

  listCreditEntries: ({ club, userId }, { cursor }) =>
    getPage(filterRecords(club.creditEntries, { userId }).toReversed(), cursor),

  listPayments: ({ club, userId }, { cursor }) =>
    getPage(filterRecords(club.payments, { userId }).toReversed(), cursor),

  listPackUses({ club, userId }, { id }) {
    const pack = requireRecord(club.packs, { id, userId });
    return { items: filterRecords(club.packUses, { packId: pack.id }).toReversed() };
  },

  buyPack(ctx, { packProductId }) {
    const product = requireRecord(ctx.club.packProducts, { id: packProductId });
    return openWalletCheckout(ctx, 'pack', ctx.club.packs, {
      ...product,
      packProductId,
      remaining: product.sessions,
      expiresAt: addDays(getToday(ctx), product.validDays),
    });
  },

  subscribe(ctx, { planId }) {
    const plan = requireRecord(ctx.club.plans, { id: planId });
    if (findRecord(getWallet(ctx).subscriptions, { planId })) refuse('already_subscribed');
    return openWalletCheckout(ctx, 'subscription', ctx.club.subscriptions, {
      ...plan,
      planId,
      status: 'active',
      renewsAt: firstRenewal(plan.period, getToday(ctx)),
      autoRenew: true,
      renewable: true,
    });
  },

  previewPlanEnd(ctx, { id }) {
    const subscription = {
      ...requireRecord(getWallet(ctx).subscriptions, { id }),
      autoRenew: false,
    };
    const bookings = listUpcomingBookings(ctx, { ownerId: ctx.userId, paidWith: 'membership' });
    return {
      items: bookings.filter((booking) => !isIncluded([subscription], booking, ctx.club.timezone)),
    };
  },
};
