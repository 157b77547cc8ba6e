import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { goOffline, goOnline, untilStored } from './support/phone';

const getBalance = (page, amount) => page.getByText(amount, { exact: true });

async function topUpCredit(member, amount) {
  const { checkout } = await member.call('createTopUp', { amount });
  await member.pay(checkout);
}

test('a dropped socket shows "Reconnecting…" and refetches missed changes', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend)).addMember({ credit: 4250 });
  const page = await openApp(member, { path: '/wallet' });
  let socket;
  let isRejectingSockets = false;
  await page.routeWebSocket(/live$/, (route) => {
    socket = route;
    return isRejectingSockets ? route.close() : route.connectToServer();
  });
  await page.reload();
  await expect(getBalance(page, '$42.50')).toBeVisible();
  await expect.poll(() => socket).toBeDefined();

  isRejectingSockets = true;
  await socket.close();
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  // Expires the access token, so that reconnecting requires a refresh.
  await backend.travel({ hours: 2 });
  await topUpCredit(member, 1000);
  isRejectingSockets = false;
  await expect(getBalance(page, '$52.50')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('an offline cold start shows cached data until the connection returns', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend)).addMember({ credit: 4250 });
  const page = await openApp(member, { path: '/wallet' });
  await untilStored(page, '"credit":4250');

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline — last updated 9:00 AM')).toBeVisible();
  await expect(getBalance(page, '$42.50')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'offline');

  await topUpCredit(member, 1000);
  await goOnline(page);
  await expect(getBalance(page, '$52.50')).toBeVisible();
  await expect(page.getByText('Offline —')).toBeHidden();
});
