import { buyPlan, CATALOG, openPackCheckout } from '../support/catalog';
import { createClub } from '../support/club';
import { createLocalBilling } from '../standIns/localBilling';
import { checkScreen, getButton } from './support/booking';
import { expect, test } from './support/fixtures';

test('a top-up adds credit and has a receipt', async ({ backend, openApp }) => {
  const member = await (await createClub(backend, CATALOG)).addMember();
  const page = await openApp(member, { path: '/wallet' });

  await getButton(page, 'Top up').click();
  await page.getByRole('textbox', { name: 'Another amount' }).fill('42.50');
  await checkScreen(page, 'top-up');
  await getButton(page, 'Top up · $42.50').click();

  await expect(page.getByText('+$42.50')).toBeVisible();
  expect(await member.credit()).toBe(4250);
  await getButton(page, 'Payments').click();
  await expect(getButton(page, 'Top-up')).toBeVisible();
  await checkScreen(page, 'payments');
  await getButton(page, 'Top-up').click();
  await expect(page.getByRole('dialog')).toContainText('Paid$42.50');
  await checkScreen(page, 'receipt');
});

test('the activity screen lists credit added at the desk', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember({ credit: 5000 });

  const page = await openApp(member, { path: '/wallet/activity' });

  await expect(page.getByText('Added at the desk')).toBeVisible();
  await checkScreen(page, 'activity');
});

test('a pack that is bought appears in the wallet', async ({ backend, openApp }) => {
  const club = await createClub(backend, CATALOG);
  const page = await openApp(await club.addMember(), { path: '/wallet' });

  await getButton(page, 'Buy a pack').click();
  await expect(getButton(page, 'Buy · $280.00')).toBeVisible();
  await checkScreen(page, 'packs-on-sale');
  await getButton(page, 'Buy · $280.00').click();
  await getButton(page, 'Confirm · $280.00').click();

  await expect(getButton(page, 'Court 10-pack, 10 left, Valid until Apr 30')).toBeVisible();
  expect(backend.processor.books(club.id).charged).toEqual([28_000]);
});

test('a declined card shows the reason, and a retry charges once', async ({ backend, openApp }) => {
  const club = await createClub(backend, CATALOG);
  const page = await openApp(await club.addMember(), { path: '/wallet/packs' });
  backend.processor.declineNext('Insufficient funds');

  await getButton(page, 'Buy · $280.00').click();
  await getButton(page, 'Confirm · $280.00').click();
  await expect(page.getByText('Card declined: Insufficient funds')).toBeVisible();
  await checkScreen(page, 'pack-declined');
  await getButton(page, 'Confirm · $280.00').click();

  await expect(getButton(page, 'Court 10-pack, 10 left')).toBeVisible();
  expect(backend.processor.books(club.id).charged).toEqual([28_000]);
});

test('a charge whose receipt was never sent is granted at start-up', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend, CATALOG)).addMember();
  const { id } = await openPackCheckout(member);
  const { productId } = await member.call('announceCheckout', { id });
  await createLocalBilling(backend.processorUrl).purchase(productId);

  const page = await openApp(member, { path: '/wallet' });

  await expect(getButton(page, 'Court 10-pack, 10 left')).toBeVisible();
});

test('a membership that is bought shows its renewal date', async ({ backend, openApp }) => {
  const club = await createClub(backend, CATALOG);
  const page = await openApp(await club.addMember({ credit: 5000 }), { path: '/wallet' });

  await getButton(page, 'Buy a membership').click();
  await expect(page.getByText('Court bookings included')).toBeVisible();
  await checkScreen(page, 'plans');
  await getButton(page, 'Join · $29.00').click();
  await checkScreen(page, 'join-plan-sheet');
  await getButton(page, 'Confirm · $29.00').click();

  await expect(page.getByRole('switch', { name: 'Renews Apr 1' })).toBeChecked();
  await expect(page.getByText('−$29.00')).toBeVisible();
  await checkScreen(page, 'wallet');
});

test('switching auto-renew off first lists the affected bookings', async ({ backend, openApp }) => {
  const club = await createClub(backend, { ...CATALOG, policy: { maxAdvanceDays: 60 } });
  const member = await club.addMember();
  await buyPlan(member);
  await member.book({ at: '2027-04-02 10:00' }, 'membership');
  const page = await openApp(member, { path: '/wallet' });

  await page.getByRole('switch', { name: 'Auto-renew' }).click();
  await expect(page.getByRole('dialog')).toContainText('This free booking will be cancelled');
  await expect(page.getByRole('dialog')).toContainText('Padel 1');
  await checkScreen(page, 'stop-renewal');
  await getButton(page, 'Switch off').click();

  await expect(page.getByRole('switch', { name: 'Valid until Mar 31' })).not.toBeChecked();
});

test('a past-due membership can be paid in the wallet', async ({ backend, openApp }) => {
  const club = await createClub(backend, CATALOG);
  const member = await club.addMember({ credit: 2900 });
  await buyPlan(member, 'credit');
  await backend.travel(club.at('2027-04-01 09:00'));
  const page = await openApp(member, { path: '/wallet' });

  await expect(page.getByText('Pay $29.00 by Apr 7 to keep it.')).toBeVisible();
  await checkScreen(page, 'wallet-past-due');
  await getButton(page, 'Pay now').click();
  await checkScreen(page, 'renewal-sheet');
  await getButton(page, 'Confirm · $29.00').click();

  await expect(page.getByRole('switch', { name: 'Renews May 1' })).toBeChecked();
});

test('without a processor, credit from the desk is the way to pay', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, CATALOG);
  const member = await club.addMember({ credit: 8000 });
  const server = await backend.addServer({ gateway: undefined });
  const page = await openApp(member, { path: '/wallet', card: false, apiUrl: server.url });

  await expect(page.getByText('Credit is sold at the desk')).toBeVisible();
  await expect(getButton(page, 'Top up')).toHaveCount(0);
  await getButton(page, 'Buy a pack').click();
  await getButton(page, 'Buy · $280.00').click();
  await expect(page.getByRole('dialog')).toContainText('add $200.00 or more');
  await expect(page.getByRole('radio', { name: 'Card' })).toHaveCount(0);
  await checkScreen(page, 'desk-credit');

  await club.admit(member, { credit: 20_000 });
  await getButton(page, 'Confirm · $280.00').click();

  await expect(getButton(page, 'Court 10-pack, 10 left')).toBeVisible();
  await server.close();
});
