import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { CATALOG, getStock, placeOrder } from '../../../../test/support/catalog';
import { createClub } from '../../../../test/support/club';
import { adjustStock, listOrdersOn, listStock, markOrder } from '../desk';

const backend = await backendForFile();

/** One of three medium tees, paid for by card. */
async function createPaidOrder() {
  const club = await createClub(backend, CATALOG);
  const member = await club.addMember();
  const order = await placeOrder(member);
  const setStatus = (status) => markOrder(club.context(), order.pickupCode, status);
  return { club, member, order, setStatus };
}

describe('marking an order', () => {
  test('as ready twice notifies the player once', async () => {
    const { member, order, setStatus } = await createPaidOrder();

    await setStatus('ready');
    await setStatus('ready');

    expect(await member.notices()).toMatchObject([{ kind: 'orderReady', title: order.pickupCode }]);
  });

  test('ignores the case and surrounding spaces of the pickup code', async () => {
    const { club, member, order } = await createPaidOrder();

    await markOrder(club.context(), ` ${order.pickupCode.toLowerCase()} `, 'collected');

    expect(await member.call('getOrder', { id: order.id })).toMatchObject({ status: 'collected' });
  });

  test('with an earlier status is refused', async () => {
    const { setStatus } = await createPaidOrder();
    await setStatus('refunded');

    await expect(setStatus('collected')).rejects.toMatchObject({ code: 'order_closed' });
  });

  test('of another club is refused', async () => {
    const { order } = await createPaidOrder();
    const otherClub = await createClub(backend, CATALOG);

    await expect(markOrder(otherClub.context(), order.pickupCode, 'ready')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('refunding an order', () => {
  test('twice concurrently returns the money and the stock once', async () => {
    const { club, member, setStatus } = await createPaidOrder();

    await Promise.all([setStatus('refunded'), setStatus('refunded')]);
    await backend.catchUp();

    expect(backend.processor.books(club.id).refunded).toEqual([2500]);
    expect(await getStock(member, 'TEE-M')).toBe(3);
    expect(await member.notices()).toMatchObject([{ kind: 'orderRefunded', amount: 2500 }]);
  });

  test('after collection does not restock it', async () => {
    const { member, setStatus } = await createPaidOrder();
    await setStatus('collected');

    await setStatus('refunded');

    expect(await getStock(member, 'TEE-M')).toBe(2);
  });
});

test("a day's orders are the paid ones of that date in the club's zone", async () => {
  const { club, member, order } = await createPaidOrder();
  await member.call('createOrder', { lines: [{ sku: 'TEE-L', qty: 1 }] });
  backend.clock.set(club.at('2027-03-01 23:59'));
  const lateOrder = await placeOrder(member);
  backend.clock.set(club.at('2027-03-02 00:00'));
  await placeOrder(member);

  expect(await listOrdersOn(club.context(), '2027-03-01')).toMatchObject([
    { id: order.id, playerName: member.name },
    { id: lateOrder.id },
  ]);
});

describe('stock at the desk', () => {
  test('distinguishes unsold items from unreserved ones', async () => {
    const { club, member } = await createPaidOrder();
    await member.call('createOrder', { lines: [{ sku: 'TEE-L', qty: 1 }] });

    expect(await listStock(club.context())).toMatchObject([
      { sku: 'TEE-M', stock: 2, free: 2 },
      { sku: 'TEE-L', stock: 1, free: 0 },
    ]);
  });

  test('increases by a delivery', async () => {
    const { club, member } = await createPaidOrder();

    expect(await adjustStock(club.context(), 'TEE-M', 10)).toBe(12);
    expect(await getStock(member, 'TEE-M')).toBe(12);
  });

  test('cannot be written off below zero', async () => {
    const { club } = await createPaidOrder();

    await expect(adjustStock(club.context(), 'TEE-M', -3)).rejects.toMatchObject({
      code: 'out_of_stock',
    });
  });
});
