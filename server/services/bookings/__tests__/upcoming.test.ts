import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { transact } from '../../core/transaction';
import {
  cancelUpcomingBookings,
  hasUpcomingBookings,
  previewUpcomingCancellations,
} from '../upcoming';

const backend = await backendForFile();

async function createScenario() {
  const club = await createClub(backend);
  const [ana, ben] = await club.addMembers(2, { credit: 200_00 });
  return { club, ana, ben, getAnaContext: () => ({ ...club.context(), userId: ana.id }) };
}

describe('hasUpcomingBookings', () => {
  test('counts a hold until it expires', async () => {
    const { ana, getAnaContext } = await createScenario();
    await ana.hold();
    expect(await hasUpcomingBookings(getAnaContext())).toBe(true);

    backend.clock.advance({ minutes: 5 });
    expect(await hasUpcomingBookings(getAnaContext())).toBe(false);
  });

  test('counts a booking until it ends', async () => {
    const { ana, getAnaContext } = await createScenario();
    const { start, end } = await ana.book();
    backend.clock.set(start);
    expect(await hasUpcomingBookings(getAnaContext())).toBe(true);

    backend.clock.set(end);
    expect(await hasUpcomingBookings(getAnaContext())).toBe(false);
  });

  test('counts an invite until it is declined', async () => {
    const { ana, ben, getAnaContext } = await createScenario();
    const { id } = await ben.book({ guestIds: [ana.id] });
    expect(await hasUpcomingBookings(getAnaContext())).toBe(true);

    await ana.call('replyToInvite', { id, status: 'declined' });
    expect(await hasUpcomingBookings(getAnaContext())).toBe(false);
  });
});

test.each([
  { cause: 'owner', expectedRefunds: [20_00, 40_00], expectedCredit: 140_00 },
  { cause: 'club', expectedRefunds: [40_00, 40_00], expectedCredit: 160_00 },
])(
  'cancelUpcomingBookings with cause $cause refunds as previewed and keeps a started booking',
  async ({ cause, expectedRefunds, expectedCredit }) => {
    const { club, ana, ben, getAnaContext } = await createScenario();
    const started = await ana.book({ at: '2027-03-01 09:00' }, 'credit');
    await ana.book({ at: '2027-03-01 18:00' }, 'credit');
    await ana.book({ at: '2027-03-05 18:00' }, 'credit');
    await ben.book({ guestIds: [ana.id] });
    const { booking: hold } = await ana.hold({ court: 'padel-2' });
    backend.clock.set(club.at('2027-03-01 09:01'));

    const preview = await previewUpcomingCancellations(getAnaContext(), cause);
    await transact(getAnaContext(), (tx) => cancelUpcomingBookings(tx, cause));

    expect(preview.map(({ refund }) => refund.amount)).toEqual(expectedRefunds);
    expect(await ana.credit()).toBe(expectedCredit);
    expect((await ana.call('listBookings')).items).toMatchObject([{ id: started.id }]);
    expect(await ana.call('getBooking', { id: hold.id })).toMatchObject({ status: 'cancelled' });
  },
);
