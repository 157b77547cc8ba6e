import type { Page, Route } from '@playwright/test';
import { createClub } from '../../support/club';
import { getButton, getConfirmationHeading, getOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';

const SLOT_LABEL = 'Padel 1, 10:00 AM';

/** Taps the slot and Confirm, and returns the intercepted `createBooking` request. */
async function confirmAndIntercept(page: Page) {
  const routes: Route[] = [];
  await page.route('**/bookings', (route) => void routes.push(route));
  await getOpenSlot(page, SLOT_LABEL).click();
  await getButton(page, 'Confirm · $40.00').click();
  await expect.poll(() => routes.length).toBe(1);
  return routes[0]!;
}

test('of two devices that pay for one slot, the second sees "Slot just taken"', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const firstPage = await openApp(await club.addMember(), { path: '/book' });
  const secondPage = await openApp(await club.addMember(), { path: '/book' });
  const secondRequest = await confirmAndIntercept(secondPage);
  const firstRequest = await confirmAndIntercept(firstPage);

  await firstRequest.fulfill({ response: await firstRequest.fetch() });
  await secondRequest.continue();

  await expect(getConfirmationHeading(firstPage)).toBeVisible();
  await expect(secondPage.getByRole('alert')).toContainText('Slot just taken');
  await getButton(secondPage, 'Pick another time').click();
  await expect(
    secondPage.getByRole('img', { name: 'Padel 1, 10:00–11:00 AM, Booked' }),
  ).toBeVisible();
  expect(backend.processor.books(club.id).charged).toEqual([4000]);
});

test('a third device sees the slot go, with no tap and no request', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const booker = await club.addMember();
  const page = await openApp(await club.addMember(), { path: '/book' });
  await expect(getOpenSlot(page, SLOT_LABEL)).toBeVisible();
  // The app refetches when its socket connects. This booking's event shows that it has connected.
  await booker.book({ court: 'padel-2', at: '2027-03-01 10:00' });
  await expect(getOpenSlot(page, 'Padel 2, 10:00 AM')).toBeHidden();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await booker.book({ at: '2027-03-01 10:00' });

  await expect(page.getByRole('img', { name: 'Padel 1, 10:00–11:00 AM, Booked' })).toBeVisible();
  await expect(getOpenSlot(page, SLOT_LABEL)).toBeHidden();
  expect(requestUrls.filter((url) => url.includes('/availability'))).toEqual([]);
});
