import { createClub } from '../../support/club';
import { checkScreen, getButton } from '../support/booking';
import { expect, test } from '../support/fixtures';

test('cancelling a 40.00 card booking 2 h ahead refunds 20.00', async ({ backend, openApp }) => {
  const club = await createClub(backend, { policy: { refundPercentLate: 50 } });
  const member = await club.addMember();
  const booking = await member.book({ at: '2027-03-01 11:00' });
  const page = await openApp(member, { path: `/bookings/${booking.id}` });

  await getButton(page, 'Cancel booking').click();
  const sheet = page.getByRole('dialog', { name: 'Cancel this booking?' });
  await expect(sheet).toContainText('Refund to your card$20.00');
  await checkScreen(page, 'cancel-sheet');
  await sheet.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('On its way to your card')).toBeVisible();
  await backend.catchUp();
  await expect(page.getByText('Back to your card')).toBeVisible();
  await checkScreen(page, 'booking-cancelled');
  expect(backend.processor.books(club.id).refunded).toEqual([2000]);
});
