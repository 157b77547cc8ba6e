import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);

async function createClubWithOrder() {
  const variants = [{ sku: 'TEE-M', label: 'M', stock: 5 }];
  const products = [{ key: 'tee', name: 'Tee', category: 'Apparel', price: 25, variants }];
  const club = await createClub(backend, { products });
  const ana = await club.addMember({ name: 'Ana', credit: 5000 });
  const { order, checkout } = await ana.call('createOrder', { lines: [{ sku: 'TEE-M', qty: 2 }] });
  await ana.pay(checkout, 'credit');
  return { club, ana, order };
}

test("day lists that day's orders", async () => {
  const { club, order } = await createClubWithOrder();

  const { stdout } = await runCommand(['day', club.slug]);

  expect(stdout).toContain(order.pickupCode);
  expect(stdout).toMatch(/paid +Ana +\$50\.00 +2 × Tee \(M\)/);
});

test.each([
  ['ready', 0],
  ['collected', 0],
  ['refunded', 5000],
])('an order is marked %s', async (status, expectedCredit) => {
  const { club, ana, order } = await createClubWithOrder();

  const { stdout } = await runCommand(['order', club.slug, order.pickupCode.toLowerCase(), status]);

  expect(stdout).toBe(`Order ${order.pickupCode} ($50.00) is ${status}.`);
  expect(await ana.call('getOrder', { id: order.id })).toMatchObject({ status });
  expect(await ana.credit()).toBe(expectedCredit);
});

test('stock lists the units that unpaid checkouts reserve', async () => {
  const { club, ana } = await createClubWithOrder();
  await ana.call('createOrder', { lines: [{ sku: 'TEE-M', qty: 1 }] });

  expect((await runCommand(['stock', club.slug])).stdout).toMatch(/TEE-M +Tee \(M\) +3 +1$/);
});

test.each([
  ['+12', 15],
  ['-1', 2],
])('a stock change of %s leaves %i', async (delta, expectedStock) => {
  const { club, ana } = await createClubWithOrder();

  const { stdout } = await runCommand(['stock', club.slug, 'tee-m', delta]);

  expect(stdout).toBe(`TEE-M: 3 → ${expectedStock} in stock.`);
  expect((await ana.call('listProducts')).items[0].variants[0].stock).toBe(expectedStock);
});

test.each([
  ['order', ['NOPE', 'ready'], 'has no order with the code "NOPE"'],
  ['order', ['NOPE', 'lost'], 'The status must be ready, collected or refunded, not "lost".'],
  ['stock', ['TEE-X', '1'], 'No variant on sale has the SKU "TEE-X".'],
  ['stock', ['TEE-M', '-4'], 'Only 3 left'],
  ['stock', ['TEE-M', '1.5'], 'The change must be a whole number'],
])('%s %j is rejected', async (command, args, expectedMessage) => {
  const { club } = await createClubWithOrder();

  const result = await runCommand([command, club.slug, ...args]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});
