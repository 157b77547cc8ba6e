import { createClub } from '../../support/club';
import { checkScreen, getButton } from '../support/booking';
import { expect, test } from '../support/fixtures';

test('rescheduling 1 h before the start is blocked with the club policy', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, { policy: { rescheduleHours: 12 } });
  const member = await club.addMember();
  const booking = await member.book({ at: '2027-03-01 10:00' });
  const page = await openApp(member, { path: `/bookings/${booking.id}` });

  await getButton(page, 'Reschedule').click();

  await expect(page.getByRole('alert')).toContainText(
    'Club policy: bookings can be rescheduled up to 12 h before they start.',
  );
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await checkScreen(page, 'reschedule-blocked');
});
