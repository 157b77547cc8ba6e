import { createClub } from '../support/club';
import { EVERY_DAY } from '../support/clubFile';
import { checkScreen, getButton, getConfirmationHeading } from './support/booking';
import { expect, test } from './support/fixtures';

test('the owner splits the cost, a friend pays a share, and both see who has paid', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, {
    courts: [{ key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 40.01 }],
  });
  const owner = await club.addMember();
  const friend = await club.addMember({ name: 'Jo Okafor', credit: 2500 });
  const booking = await owner.book({ guestIds: [friend.id] });
  const ownerPage = await openApp(owner, { path: `/bookings/${booking.id}` });
  const friendPage = await openApp(friend, { path: `/bookings/${booking.id}` });

  await getButton(ownerPage, 'Split the cost').click();
  await getButton(ownerPage, 'Increase Players paying').click();
  await getButton(ownerPage, 'Increase Players paying').click();
  await expect(ownerPage.getByRole('dialog')).toContainText('Your part$10.01');
  await checkScreen(ownerPage, 'split-sheet');
  await getButton(ownerPage, 'Split 4 ways').click();

  await getButton(friendPage, 'Accept').click();
  await getButton(friendPage, 'Pay your share · $10.00').click();
  await expect(friendPage.getByRole('dialog')).toContainText('If you leave after paying');
  await checkScreen(friendPage, 'pay-share-sheet');
  await getButton(friendPage, 'Confirm · $10.00').click();

  await expect(friendPage.getByText('Share paid')).toBeVisible();
  await expect(ownerPage.getByText('$10.00 each · 1 of 3 paid')).toBeVisible();
  await checkScreen(ownerPage, 'booking-split');
  expect(await owner.credit()).toBe(1000);
});

test('a member sees an open game on Home live and joins in two taps', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const owner = await club.addMember({ name: 'Maya Chen' });
  const booking = await owner.book();
  await owner.call('splitCost', { id: booking.id, ways: 4 });
  const memberPage = await openApp(await club.addMember({ name: 'Jo Okafor' }));
  const ownerPage = await openApp(owner, { path: `/bookings/${booking.id}` });

  await getButton(ownerPage, 'Open to the club').click();
  await ownerPage.getByRole('radio', { name: 'Intermediate' }).click();
  await ownerPage.getByRole('textbox', { name: 'Note' }).fill('Friendly doubles');
  await checkScreen(ownerPage, 'open-game-sheet');
  await getButton(ownerPage, 'Open to the club').click();

  await getButton(memberPage, "Join Maya Chen's game").click();
  await expect(memberPage.getByRole('dialog')).toContainText('Friendly doubles');
  await checkScreen(memberPage, 'join-game-sheet');
  await getButton(memberPage, 'Confirm · $10.00').click();

  await expect(memberPage.getByText('Jo Okafor (you)')).toBeVisible();
  await expect(ownerPage.getByText('Jo Okafor')).toBeVisible();
  expect(backend.processor.books(club.id).charged).toEqual([4000, 1000]);
});

test('a member joins a free game from the list and leaves it again', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const owner = await club.addMember({ name: 'Maya Chen' });
  const { id } = await owner.book();
  await owner.call('openGame', { id, level: 'any', note: '' });
  const page = await openApp(await club.addMember({ name: 'Jo Okafor' }));
  await getButton(page, 'See all open games').click();
  await checkScreen(page, 'open-games');
  await getButton(page, "Join Maya Chen's game").click();
  await getButton(page, 'Confirm').click();

  await getButton(page, 'Leave game').click();
  await checkScreen(page, 'leave-game-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave game' }).click();

  await expect(getButton(page, "Join Maya Chen's game")).toBeVisible();
  expect((await owner.call('getBooking', { id })).guests).toMatchObject([{ status: 'declined' }]);
});

test("a slot alert's notification opens the sheet of the freed slot", async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, {
    hours: [{ days: EVERY_DAY, from: '18:00', to: '19:00' }],
    courts: [{ key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 40 }],
  });
  const owner = await club.addMember();
  const booking = await owner.book({ at: '2027-03-01 18:00' });
  const page = await openApp(await club.addMember({ name: 'Jo Okafor' }), { path: '/book' });

  await expect(page.getByText('Every court is taken on this day.')).toBeVisible();
  await checkScreen(page, 'grid-full');
  await getButton(page, 'Tell me if a court frees up').click();
  await checkScreen(page, 'slot-alert-sheet');
  await getButton(page, 'Set alert').click();
  await expect(page.getByText('Alert set')).toBeVisible();
  await owner.call('cancelBooking', { id: booking.id });
  await backend.catchUp();

  await getButton(page, 'Inbox').click();
  await getButton(page, 'A court came free').click();
  await expect(page.getByRole('dialog', { name: 'Padel 1 · Today' })).toContainText('6:00–7:00 PM');
  await getButton(page, 'Confirm · $40.00').click();
  await expect(getConfirmationHeading(page)).toBeVisible();
});

test('a slot alert is listed and can be removed', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await member.call('createSlotAlert', {
    sport: 'padel',
    start: club.at('2027-03-03 18:00'),
    end: club.at('2027-03-03 20:00'),
  });
  const page = await openApp(member, { path: '/me' });
  await getButton(page, 'Slot alerts').click();
  await expect(page.getByText('6:00–8:00 PM')).toBeVisible();
  await checkScreen(page, 'slot-alerts');

  await getButton(page, 'Remove alert').click();

  await expect(page.getByRole('heading', { name: 'No slot alerts' })).toBeVisible();
});
