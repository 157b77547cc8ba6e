import { createClub } from '../../support/club';
import { checkScreen, getButton, getConfirmationHeading, getOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { getTab } from '../support/shell';

test('a slot paid by card is confirmed, leaves the grid and appears under Upcoming', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const page = await openApp(member);

  await getTab(page, 'Book').click();
  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await checkScreen(page, 'slot-sheet');
  await getButton(page, 'Confirm · $40.00').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  await expect(page.getByText('Paid by card')).toBeVisible();
  await checkScreen(page, 'booking-confirmed');
  expect((await member.call('listBookings')).items).toMatchObject([{ status: 'confirmed' }]);
  expect(backend.processor.books(club.id).charged).toEqual([4000]);

  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Padel 1, 10:00–11:00 AM, You')).toBeVisible();
  await expect(getOpenSlot(page, 'Padel 1, 10:00 AM')).toBeHidden();
  await checkScreen(page, 'grid');

  await getTab(page, 'Me').click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await expect(getButton(page, 'Padel 1, Monday, March 1, 10:00 AM')).toBeVisible();
});
