import { createClub } from '../support/club';
import { checkScreen, getButton, getOpenSlot } from './support/booking';
import { expect, test } from './support/fixtures';
import { getTab } from './support/shell';

test('Home shows only the next three bookings', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  for (const day of ['02', '03', '04', '05']) await member.book({ at: `2027-03-${day} 10:00` });

  const page = await openApp(member);

  await expect(getButton(page, 'Tomorrow, 10:00 AM, Padel 1 · 60 min')).toBeVisible();
  await expect(getButton(page, 'Wednesday, March 3')).toBeVisible();
  await expect(getButton(page, 'Thursday, March 4')).toBeVisible();
  await expect(getButton(page, 'Friday, March 5')).toBeHidden();
  await checkScreen(page, 'home');
});

test('moving to a dearer slot charges the difference', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const booking = await member.book({ court: 'padel-1', at: '2027-03-03 18:00' });
  const page = await openApp(member, { path: `/bookings/${booking.id}` });

  await getButton(page, 'Reschedule').click();
  await expect(getButton(page, 'Padel 1, 6:00 PM, Current')).toBeInViewport();
  await checkScreen(page, 'reschedule-grid');
  await getOpenSlot(page, 'Padel 2, 7:00 PM').click();
  await expect(page.getByText('You pay $10.00 more')).toBeVisible();
  await checkScreen(page, 'reschedule-sheet');
  await getButton(page, 'Move booking · $10.00').click();

  await expect(page.getByText('Wed 3, 7:00 PM').filter({ visible: true })).toBeVisible();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  expect(backend.processor.books(club.id).charged).toEqual([4000, 1000]);
});

test('a refund that fell after the preview is shown before cancelling', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const booking = await member.book({ at: '2027-03-02 09:00' });
  const page = await openApp(member, { path: `/bookings/${booking.id}` });
  await getButton(page, 'Cancel booking').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('$40.00');

  await backend.travel({ minutes: 1 });
  await sheet.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(sheet.getByRole('alert')).toContainText('The refund has changed');
  await expect(sheet).toContainText('$20.00');
  expect(await member.call('getBooking', { id: booking.id })).toMatchObject({
    status: 'confirmed',
  });
});

test('a friend who is added later sees the invite live and accepts it', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const owner = await club.addMember({ name: 'Maya Chen' });
  const booking = await owner.book();
  const friendPage = await openApp(await club.addMember({ name: 'Jo Okafor' }));
  const ownerPage = await openApp(owner, { path: `/bookings/${booking.id}` });

  await getButton(ownerPage, 'Add friends').click();
  await getButton(ownerPage, 'Add Jo Okafor').click();
  await getButton(ownerPage, 'Send invite').click();
  await getButton(friendPage, 'Reply to Maya').click();
  await checkScreen(friendPage, 'reply-sheet');
  await getButton(friendPage, 'Accept').click();

  await expect(ownerPage.getByText('Playing', { exact: true })).toBeVisible();
  await checkScreen(ownerPage, 'booking-detail');
});

test('declining an invite removes the booking from Home', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const owner = await club.addMember({ name: 'Maya Chen' });
  const friend = await club.addMember({ name: 'Jo Okafor' });
  await owner.book({ guestIds: [friend.id] });
  const page = await openApp(friend);

  await getButton(page, 'Maya invited you').click();
  await getButton(page, 'Decline').click();

  await expect(page.getByText('No upcoming play — book a court')).toBeVisible();
});

test('the owner removes a friend', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const owner = await club.addMember();
  const friend = await club.addMember({ name: 'Jo Okafor' });
  const booking = await owner.book({ guestIds: [friend.id] });
  const page = await openApp(owner, { path: `/bookings/${booking.id}` });

  await getButton(page, 'Remove Jo Okafor').click();
  await checkScreen(page, 'remove-guest-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByRole('heading', { name: 'Players · 1 of 4' })).toBeVisible();
  expect((await friend.call('listBookings')).items).toEqual([]);
});

test('Add to calendar passes the booking to the calendar', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const { id, start, end } = await member.book();
  const page = await openApp(member, { path: `/bookings/${id}` });

  await getButton(page, 'Add to calendar').click();

  await expect
    .poll(() => page.evaluate(() => device.calendar.events))
    .toEqual([{ title: 'Padel 1 · Harbor Racket Club', start, end, timezone: 'America/New_York' }]);
});

test('Past lists a cancelled booking', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const { id } = await member.book({ at: '2027-03-03 10:00' });
  await member.call('cancelBooking', { id });
  const page = await openApp(member, { path: '/me' });

  await getButton(page, 'All bookings').click();
  await getTab(page, 'Past').click();

  await expect(getButton(page, 'Padel 1, Wednesday, March 3, 10:00 AM, Cancelled')).toBeVisible();
  await checkScreen(page, 'bookings-past');
});

test("Book again opens the cancelled booking's segment", async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const { id } = await member.book({ type: 'ballMachine', court: 'tennis-1' });
  await member.call('cancelBooking', { id });
  const page = await openApp(member, { path: `/bookings/${id}` });

  await getButton(page, 'Book again').click();

  await expect(getTab(page, 'Ball machine')).toHaveAttribute('aria-selected', 'true');
});
