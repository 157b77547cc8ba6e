import { markOrder } from '../../server/services/shop/desk';
import { CATALOG, placeOrder } from '../support/catalog';
import { createClub } from '../support/club';
import { checkScreen, getButton } from './support/booking';
import { expect, test } from './support/fixtures';
import { getTab, switchClub } from './support/shell';

async function selectTwoMediumTees(page) {
  await getButton(page, 'Club tee, $25.00').click();
  await page.getByRole('radio', { name: 'M / Green' }).click();
  await getButton(page, 'Increase Quantity').click();
}

test('an order ends in a receipt with its pickup code and live status', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, CATALOG);
  const member = await club.addMember();
  const page = await openApp(member, { path: '/shop' });

  await selectTwoMediumTees(page);
  await checkScreen(page, 'product');
  await getButton(page, 'Add to cart · $50.00').click();
  await expect(getButton(page, 'View cart')).toBeVisible();
  await checkScreen(page, 'shop');
  await getButton(page, 'View cart').click();
  await getButton(page, 'Checkout · $50.00').click();
  await checkScreen(page, 'checkout-sheet');
  await getButton(page, 'Confirm · $50.00').click();

  await expect(page.getByText("We'll tell you when it's ready.")).toBeVisible();
  const [order] = (await member.call('listOrders')).items;
  await expect(page.getByText(order.pickupCode, { exact: true })).toBeVisible();
  await markOrder(club.context(), order.pickupCode, 'ready');
  await expect(page.getByText('Ready for pickup.')).toBeVisible();
  await checkScreen(page, 'order');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Orders')).toBeVisible();
  await expect(getButton(page, 'View cart')).toHaveCount(0);
  await getButton(page, 'Orders').click();
  await expect(getButton(page, '$50.00, Ready')).toBeVisible();
  await checkScreen(page, 'orders');
});

test('a cart survives a restart and belongs to its club', async ({ backend, openApp }) => {
  const member = await (await createClub(backend, CATALOG)).addMember();
  const otherClub = await createClub(backend, { ...CATALOG, name: 'Riverside Padel' });
  await otherClub.admit(member);
  const page = await openApp(member, { path: '/shop' });
  await selectTwoMediumTees(page);
  await getButton(page, 'Add to cart').click();
  await expect(getButton(page, 'View cart')).toBeVisible();

  await page.goto('/shop');
  await expect(getButton(page, 'View cart · 2 items · $50.00')).toBeVisible();
  await switchClub(page, otherClub.name);
  await getTab(page, 'Shop').click();

  await expect(getButton(page, 'Club tee')).toBeVisible();
  await expect(getButton(page, 'View cart')).toHaveCount(0);
});

test('a cart says "Only 1 left" when another member buys the rest', async ({
  backend,
  openApp,
}) => {
  const [member, otherMember] = await (await createClub(backend, CATALOG)).addMembers(2);
  const page = await openApp(member, { path: '/shop' });
  await selectTwoMediumTees(page);
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'View cart').click();

  await placeOrder(otherMember, [{ sku: 'TEE-M', qty: 2 }]);

  await expect(page.getByText('Only 1 left')).toBeVisible();
  await expect(getButton(page, 'Checkout')).toBeDisabled();
  await checkScreen(page, 'cart');
  await getButton(page, 'Decrease Club tee').click();
  await expect(getButton(page, 'Checkout · $25.00')).toBeEnabled();
});
