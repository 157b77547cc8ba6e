import type { PaymentMethod } from '@splitstep/shared/api/types';
import type { asMember } from './member';

type Member = ReturnType<typeof asMember>;

export const COURT_PACK = {
  key: 'court-10',
  name: 'Court 10-pack',
  sessions: 10,
  appliesTo: 'court',
  price: 280,
  validDays: 60,
};

export const COURT_PLAN = {
  key: 'unlimited',
  name: 'Unlimited courts',
  price: 29,
  period: 'month',
  perks: 'A locker and towel service',
  includes: ['court'],
};

export const CLUB_TEE = {
  key: 'tee',
  name: 'Club tee',
  category: 'Apparel',
  price: 25,
  variants: [
    { sku: 'TEE-M', label: 'M / Green', stock: 3 },
    { sku: 'TEE-L', label: 'L / Green', stock: 1 },
  ],
};

/** The part of a club scenario that sells one pack, one plan and one product. */
export const CATALOG = { packs: [COURT_PACK], plans: [COURT_PLAN], products: [CLUB_TEE] };

/** Opens a checkout for the club's first pack product. */
export async function openPackCheckout(member: Member) {
  const { items } = await member.call('listPackProducts');
  const { checkout } = await member.call('buyPack', { packProductId: items[0]?.id });
  return checkout;
}

export async function openPlanCheckout(member: Member, planIndex = 0) {
  const { items } = await member.call('listPlans');
  const { checkout } = await member.call('subscribe', { planId: items[planIndex]?.id });
  return checkout;
}

/** Returns the pack's id. */
export async function buyPack(member: Member, method?: PaymentMethod) {
  const checkout = await openPackCheckout(member);
  await member.pay(checkout, method);
  return checkout.subjectId;
}

/** Returns the subscription's id. */
export async function buyPlan(member: Member, method?: PaymentMethod) {
  const checkout = await openPlanCheckout(member);
  await member.pay(checkout, method);
  return checkout.subjectId;
}

export async function placeOrder(
  member: Member,
  lines = [{ sku: 'TEE-M', qty: 1 }],
  method?: PaymentMethod,
) {
  const { order, checkout } = await member.call('createOrder', { lines });
  await member.pay(checkout, method);
  return member.call('getOrder', { id: order.id });
}

/** The stock of `sku` that the shop shows, which excludes reserved items. */
export async function getStock(member: Member, sku: string) {
  const { items } = await member.call('listProducts');
  return items.flatMap(({ variants }) => variants).find((variant) => variant.sku === sku)?.stock;
}
