import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { waitForBlockedQueries } from '../../../../test/support/locks';
import { listDayBookings } from '../../bookings/desk';
import { claimTime, lockResources } from '../../claims/claims';
import { transact } from '../../core/transaction';
import { closeCourts, previewClosure } from '../close';
import { listClosures, reopenCourts } from '../closures';

const backend = await backendForFile();

const DAY = '2027-03-03';

async function setUp(scenario?) {
  const club = await createClub(backend, scenario);
  const [ana, ben, cal] = await club.addMembers(3, { credit: 100_00 });
  const rain = (from, to, courts = ['padel-1']) => ({
    courtIds: courts.map(club.courtId),
    start: club.at(`${DAY} ${from}`),
    end: club.at(`${DAY} ${to}`),
  });
  /** The court's half hours from 09:00 to 14:00. */
  async function cells(court = 'padel-1') {
    const { taken } = await ana.call('getAvailability', { date: DAY });
    return taken[club.courtId(court)].slice(4, 14);
  }
  const close = (...time) => closeCourts(club.context(), rain(...time));
  return { club, ana, ben, cal, rain, close, cells };
}

test('closing refunds in full and tells everyone, also during play, and leaves what was played', async () => {
  const { club, ana, ben, cal, rain, close, cells } = await setUp();
  const played = await ana.book({ at: `${DAY} 09:00` });
  const playing = await ana.book({ guestIds: [cal.id] });
  const later = await ben.book({ at: `${DAY} 11:30` }, 'credit');
  const indoors = await ben.book({ court: 'padel-2' });
  backend.clock.set(club.at(`${DAY} 10:20`));

  const preview = await previewClosure(club.context(), rain('07:00', '12:00'));
  const { cancelled } = await close('07:00', '12:00');
  await backend.catchUp();

  expect(preview.bookings).toMatchObject([{ id: playing.id }, { id: later.id }]);
  expect(cancelled).toMatchObject([
    { booking: { id: playing.id, status: 'cancelled' }, refund: { toCard: 40_00 } },
    { booking: { id: later.id, status: 'cancelled' }, refund: { toCredit: 40_00 } },
  ]);
  expect([backend.processor.books(club.id).refunded, await ben.credit()]).toEqual([
    [40_00],
    100_00,
  ]);
  const told = { kind: 'bookingCancelledByClub', subjectId: playing.id };
  expect(await ana.notices()).toMatchObject([{ ...told, amount: 40_00 }]);
  expect(await cal.notices()).toMatchObject([{ kind: 'invited' }, told]);
  expect(await cells()).toBe('bbcccc....');
  expect(await listDayBookings(club.context(), DAY)).toMatchObject([
    { id: played.id, ownerName: ana.name, status: 'completed' },
    { id: indoors.id, ownerName: ben.name },
  ]);
});

test('closing voids holds and moves into it, and a booking that was moving stays', async () => {
  const { club, ana, ben, close, cells } = await setUp();
  const hold = await ana.hold();
  const receipt = await ana.chargeCard(hold.checkout);
  const booking = await ben.book({ court: 'tennis-1', at: `${DAY} 11:00` }, 'credit');
  const { id, start, version } = booking;
  const move = await ben.call('rescheduleBooking', {
    id,
    start,
    version,
    minutes: 90,
    courtId: club.courtId('padel-1'),
  });

  await close('10:30', '12:00');

  const payments = [
    ana.call('payCheckout', { id: hold.checkout.id, method: 'card', receipt }),
    ben.pay(move.checkout, 'credit'),
  ];
  expect(await outcomes(payments)).toEqual(['hold_expired', 'payment_refunded']);
  expect(await ben.call('getBooking', { id })).toEqual(booking);
  expect(await cells()).toBe('...ccc....');
});

test('closing a court stops play on the ground that it shares', async () => {
  const court = (key, sport, covers?) => ({
    key,
    name: key,
    sport,
    capacity: 4,
    ratePerHour: 20,
    covers,
  });
  const { ana, close, cells } = await setUp({
    courts: [
      court('left', 'pickleball'),
      court('right', 'pickleball'),
      court('whole', 'tennis', ['left', 'right']),
    ],
  });
  await ana.book({ court: 'whole' });
  await ana.book({ court: 'right', at: `${DAY} 11:00` });

  const small = await close('10:00', '12:00', ['left']);
  const large = await close('11:00', '13:00', ['whole']);

  expect(small.cancelled).toMatchObject([{ booking: { courtName: 'whole' } }]);
  expect(large.cancelled).toMatchObject([{ booking: { courtName: 'right' } }]);
  expect([await cells('left'), await cells('right')]).toEqual(['..cccccc..', '....cccc..']);
});

test("a program's session is reported, and the closure takes the time around it", async () => {
  const { club, rain, close, cells } = await setUp();
  const { courtIds: resourceIds, start, end } = rain('11:00', '12:00');
  await transact(club.context(), (tx) =>
    claimTime(tx, {
      resourceIds,
      start,
      end,
      holderId: randomUUID(),
      kind: 'program',
      expiresAt: null,
    }),
  );

  const { sessions } = await close('10:00', '13:00');

  expect(sessions).toMatchObject([{ courtId: club.courtId('padel-1'), start, end }]);
  expect(await cells()).toBe('..ccppcc..');
});

test('reopening frees only the time that no other closure covers', async () => {
  const { club, ana, close, cells } = await setUp();
  const first = (await close('10:00', '12:00')).closure;
  const second = (await close('11:00', '13:00')).closure;
  expect(await listClosures(club.context())).toEqual([first, second]);
  await expect(ana.hold()).rejects.toMatchObject({ code: 'slot_taken' });
  const otherClub = (await createClub(backend)).context();
  await expect(reopenCourts(otherClub, first.id)).rejects.toMatchObject({ code: 'not_found' });

  await reopenCourts(club.context(), first.id);
  await ana.book();

  expect(await listClosures(club.context())).toEqual([second]);
  expect(await cells()).toBe('..bbcccc..');
});

test('a court that is reopened while another is being closed stays open', async () => {
  const { club, close, cells } = await setUp();
  const { closure } = await close('10:00', '12:00');

  const commands = await transact(club.context(), async (tx) => {
    await lockResources(tx, closure.courtIds);
    const reopening = reopenCourts(club.context(), closure.id);
    await waitForBlockedQueries(backend, 1);
    const closing = close('10:00', '12:00', ['padel-2']);
    await waitForBlockedQueries(backend, 2);
    return [reopening, closing];
  });
  await Promise.all(commands);

  expect(await cells()).toBe('..........');
});

test('players who book while the desk closes end with no booking and all their credit', async () => {
  const { ana, ben, cal, close, cells } = await setUp();
  const players = [ana, ben, cal];

  const attempts = players.map((player, at) =>
    player.book({ at: `${DAY} ${10 + at}:00` }, 'credit'),
  );
  await Promise.all([outcomes(attempts), close('10:00', '13:00')]);

  expect(await cells()).toBe('..cccccc..');
  for (const player of players) {
    expect([(await player.call('listBookings')).items, await player.credit()]).toEqual([
      [],
      100_00,
    ]);
  }
});
