import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { CATALOG, CLUB_TEE, getStock, placeOrder } from '../../../../test/support/catalog';
import { createClub } from '../../../../test/support/club';
import { adjustStock } from '../desk';

const backend = await backendForFile();

const LAST_LARGE_TEE = { lines: [{ sku: 'TEE-L', qty: 1 }] };

async function createShop() {
  const club = await createClub(backend, CATALOG);
  const [member, otherMember] = await club.addMembers(2);
  return { club, member, otherMember };
}

describe('an order', () => {
  test('is charged its total, reduces the stock and gets a pickup code', async () => {
    const { member } = await createShop();

    const order = await placeOrder(member, [{ sku: 'TEE-M', qty: 2 }]);

    expect(order).toMatchObject({
      status: 'paid',
      total: 5000,
      pickupCode: expect.stringMatching(/^[A-Z\d]{5}$/),
      payment: { method: 'card', amount: 5000 },
    });
    expect(await getStock(member, 'TEE-M')).toBe(1);
  });

  test('keeps the price that it was sold at', async () => {
    const { club, member } = await createShop();
    const { id } = await placeOrder(member);

    await club.change({ products: [{ ...CLUB_TEE, price: 99 }] });

    expect(await member.call('getOrder', { id })).toMatchObject({ lines: [{ price: 2500 }] });
  });

  test('is not found by another member', async () => {
    const { member, otherMember } = await createShop();
    const { id } = await placeOrder(member);

    await expect(otherMember.call('getOrder', { id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('with an unknown SKU reserves nothing', async () => {
    const { member } = await createShop();
    const lines = [...LAST_LARGE_TEE.lines, { sku: 'UNKNOWN', qty: 1 }];

    await expect(placeOrder(member, lines)).rejects.toMatchObject({ code: 'not_found' });
    expect(await getStock(member, 'TEE-L')).toBe(1);
  });
});

describe('stock', () => {
  test('of 3 pays one of two concurrent orders of 2, and reports 1 left to the other', async () => {
    const { club, member, otherMember } = await createShop();
    const lines = [{ sku: 'TEE-M', qty: 2 }];

    const results = await Promise.allSettled([
      placeOrder(member, lines),
      placeOrder(otherMember, lines),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'out_of_stock', message: 'Only 1 left' } },
    ]);
    expect(backend.processor.books(club.id).charged).toEqual([5000]);
  });

  test('is checked against the sum of repeated lines', async () => {
    const { member } = await createShop();
    const line = { sku: 'TEE-M', qty: 2 };

    await expect(placeOrder(member, [line, line])).rejects.toMatchObject({
      code: 'out_of_stock',
      details: { count: 3 },
    });
  });

  test('stays reserved through a declined card, and the retry makes one order', async () => {
    const { member } = await createShop();
    const { checkout } = await member.call('createOrder', LAST_LARGE_TEE);
    backend.processor.declineNext();
    await expect(member.pay(checkout)).rejects.toMatchObject({ code: 'declined' });
    expect(await getStock(member, 'TEE-L')).toBe(0);

    await member.pay(checkout);

    expect((await member.call('listOrders')).items).toMatchObject([{ status: 'paid' }]);
  });

  test('returns when the player releases the checkout', async () => {
    const { member } = await createShop();
    const { checkout } = await member.call('createOrder', LAST_LARGE_TEE);

    await member.call('releaseCheckout', { id: checkout.id });

    expect(await getStock(member, 'TEE-L')).toBe(1);
    expect((await member.call('listOrders')).items).toEqual([]);
  });

  test('returns after 5 minutes, before any sweep', async () => {
    const { member } = await createShop();
    await member.call('createOrder', LAST_LARGE_TEE);

    backend.clock.advance({ minutes: 5 });

    expect(await getStock(member, 'TEE-L')).toBe(1);
  });

  test('that is written off during a checkout gets the card refunded', async () => {
    const { club, member } = await createShop();
    const { checkout } = await member.call('createOrder', LAST_LARGE_TEE);
    await adjustStock(club.context(), 'TEE-L', -1);

    await expect(member.pay(checkout)).rejects.toMatchObject({ code: 'payment_refunded' });
    await backend.catchUp();

    expect(backend.processor.books(club.id)).toEqual({ charged: [2500], refunded: [2500] });
  });
});

describe('a shop that is switched off', () => {
  test('lists no products and refuses new orders', async () => {
    const { club, member } = await createShop();

    await club.change({ features: { shop: false } });

    expect((await member.call('listProducts')).items).toEqual([]);
    await expect(placeOrder(member)).rejects.toMatchObject({ code: 'feature_off' });
  });

  test('still lists earlier orders', async () => {
    const { club, member } = await createShop();
    const { id } = await placeOrder(member);

    await club.change({ features: { shop: false } });

    expect((await member.call('listOrders')).items).toMatchObject([{ id }]);
  });
});
