import { createClub } from '../../support/club';
import { checkScreen, getButton, getOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/phone';

test('offline, Upcoming stays readable while Book, Reschedule and Cancel are disabled', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await member.book({ at: '2027-03-03 10:00' });
  const page = await openApp(member, { path: '/bookings' });
  const bookingRow = getButton(page, 'Padel 1, Wednesday, March 3, 10:00 AM');
  await expect(bookingRow).toBeVisible();

  await goOffline(page);

  await expect(page.getByText(/Offline — last updated 9:0\d AM/)).toBeVisible();
  await expect(getButton(page, 'Book a court')).toBeDisabled();
  await checkScreen(page, 'bookings-offline');
  await bookingRow.click();
  await expect(page.getByText('10:00–11:00 AM')).toBeVisible();
  await expect(getButton(page, 'Reschedule')).toBeDisabled();
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test('offline, Confirm is disabled in the slot sheet', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openApp(await club.addMember(), { path: '/book' });
  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await expect(getButton(page, 'Confirm · $40.00')).toBeEnabled();

  await goOffline(page);

  await expect(getButton(page, 'Confirm · $40.00')).toBeDisabled();
});
