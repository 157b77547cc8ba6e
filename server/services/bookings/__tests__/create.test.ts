import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { EVERY_DAY } from '../../../../test/support/clubFile';

const backend = await backendForFile();

const coach = { key: 'head', name: 'Head Coach', sports: ['tennis', 'padel'], ratePerHour: 70 };

async function setUp(scenario?) {
  const club = await createClub(backend, scenario);
  const [ana, ben] = await club.addMembers(2, { credit: 200_00 });
  return { club, ana, ben, books: () => backend.processor.books(club.id) };
}

const listed = async (member, when) => (await member.call('listBookings', { when })).items;

describe('a booking', () => {
  test('is held, confirmed by its payment, listed, and completed once it has ended', async () => {
    const { club, ana, books } = await setUp();
    const { booking, checkout } = await ana.hold();
    const { id } = booking;

    expect(booking).toMatchObject({ status: 'pending', price: 40_00, courtName: 'Padel 1' });
    expect(checkout).toMatchObject({ amount: 40_00, expiresAt: club.at('2027-03-01 09:05') });
    expect(await ana.call('getBooking', { id })).toEqual({ ...booking, checkout, payments: [] });
    expect(await listed(ana, 'upcoming')).toEqual([]);

    const { payment } = await ana.pay(checkout);

    const confirmed = { ...booking, status: 'confirmed', paidWith: 'card', paymentId: payment.id };
    expect(await ana.call('getBooking', { id })).toEqual({
      ...confirmed,
      checkout: null,
      payments: [payment],
    });
    expect(books()).toEqual({ charged: [40_00], refunded: [] });
    await backend.travel(club.at('2027-03-03 10:59'));
    expect(await listed(ana, 'upcoming')).toEqual([confirmed]);
    await backend.travel(booking.end);
    expect(await listed(ana, 'upcoming')).toEqual([]);
    expect(await listed(ana, 'past')).toMatchObject([{ id, status: 'completed' }]);
  });

  test('may touch another on either side, but not overlap it', async () => {
    const { ana, ben } = await setUp();
    await ana.book();

    await expect(ben.hold({ at: '2027-03-03 10:30' })).rejects.toMatchObject({
      status: 409,
      message: 'Slot just taken',
    });
    const neighbours = ['09:00', '11:00'].map((time) => ben.book({ at: `2027-03-03 ${time}` }));
    expect(await outcomes(neighbours)).toEqual(['ok', 'ok']);
  });

  test('goes to one of 200 players who take it at once, and nobody else is charged', async () => {
    const { club, books } = await setUp();
    const players = await club.addMembers(200);

    const endings = await outcomes(players.map((player) => player.book()));

    expect(endings).toEqual(['ok', ...Array(199).fill('slot_taken')]);
    expect(books().charged).toEqual([40_00]);
    for (const table of ['bookings', 'checkouts', 'claims']) {
      const rows = backend.db.selectFrom(table).selectAll().where('clubId', '=', club.id);
      expect(await rows.execute()).toHaveLength(1);
    }
  });

  test('that the club does not offer is refused with its own reason', async () => {
    const mornings = [{ days: EVERY_DAY, from: '09:00', to: '12:00' }];
    const { club, ana } = await setUp({
      coaches: [{ ...coach, sports: ['tennis'], hours: mornings }],
    });
    const other = await createClub(backend, { coaches: [coach] });
    const lesson = { type: 'lesson', court: 'tennis-1', coachId: club.coachId('head') };
    const refusals = [
      ['unknown_court', { courtId: other.courtId('padel-1') }],
      ['start_in_past', { at: '2027-03-01 08:30' }],
      ['outside_hours', { at: '2027-03-03 03:00' }],
      ['start_off_grid', { at: '2027-03-03 10:10' }],
      ['duration_not_offered', { minutes: 45 }],
      ['too_far_ahead', { at: '2027-03-15 09:30' }],
      ['no_ball_machine', { type: 'ballMachine' }],
      ['unknown_coach', { ...lesson, coachId: other.coachId('head') }],
      ['coach_unavailable', { ...lesson, court: 'padel-1' }],
      ['coach_unavailable', { ...lesson, at: '2027-03-03 11:30' }],
      ['invalid_input', { ...lesson, coachId: undefined }],
      ['invalid_input', { ...lesson, type: 'court' }],
    ];

    for (const [code, request] of refusals) {
      await expect(ana.hold(request)).rejects.toMatchObject({ code });
    }
    // The limit is in calendar days, though the clocks change in between.
    const edges = ['2027-03-01 09:00', '2027-03-15 09:00'].map((at) => ana.hold({ at }));
    expect(await outcomes(edges)).toEqual(['ok', 'ok']);
  });

  test('past the limit is refused, until the first has ended or is cancelled', async () => {
    const { ana } = await setUp({ policy: { maxUpcomingBookings: 1 } });
    const racing = ['10:00', '12:00'].map((time) => ana.book({ at: `2027-03-02 ${time}` }));
    expect(await outcomes(racing)).toEqual(['booking_limit', 'ok']);
    await expect(ana.hold()).rejects.toThrow('This club allows 1 upcoming booking per player.');

    await backend.travel((await listed(ana, 'upcoming'))[0].end);
    const second = await ana.book();
    await ana.call('cancelBooking', { id: second.id });

    expect(await ana.book()).toMatchObject({ status: 'confirmed' });
  });

  test('keeps its price when the rate changes between the hold and the payment', async () => {
    const courts = [
      { key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 40 },
    ];
    const { club, ana } = await setUp({ courts });
    const { booking, checkout } = await ana.hold();

    await club.change({ courts: [{ ...courts[0], ratePerHour: 60 }] });
    await ana.pay(checkout);

    expect(await ana.call('getBooking', { id: booking.id })).toMatchObject({
      price: 40_00,
      payments: [{ amount: 40_00 }],
    });
  });

  test('whose payment fails with a 5xx after the charge is confirmed by a retry', async () => {
    const { ana, books } = await setUp();
    const { booking, checkout } = await ana.hold();
    const receipt = await ana.chargeCard(checkout);
    const sendReceipt = () =>
      ana.call('payCheckout', { id: checkout.id, method: 'card', receipt }, { key: 'payment-key' });
    backend.processor.setDown(true);
    await expect(sendReceipt()).rejects.toMatchObject({ status: 503 });

    backend.processor.setDown(false);
    await sendReceipt();

    expect(await ana.call('getBooking', { id: booking.id })).toMatchObject({
      status: 'confirmed',
      payments: [{ providerRef: receipt }],
    });
    expect(books()).toEqual({ charged: [40_00], refunded: [] });
  });

  test('sent twice with one key is made once', async () => {
    const { ana } = await setUp();
    const send = () => ana.hold({}, { key: 'the-same-key' });

    const [first, second] = await Promise.all([send(), send()]);

    expect([second, await send()]).toEqual([first, first]);
  });

  test('does not exist for anyone who is not on it, nor under another club', async () => {
    const { ana, ben } = await setUp();
    const { id, courtId, start, version } = await ana.book();
    const elsewhere = await (await createClub(backend)).admit(ana);
    const request = { id, courtId, start, version, minutes: 30 };

    const calls = ['getBooking', 'previewCancel', 'cancelBooking', 'rescheduleBooking'].flatMap(
      (name) => [ben.call(name, request), elsewhere.call(name, request)],
    );

    expect(await outcomes(calls)).toEqual(Array(8).fill('not_found'));
  });
});

describe('a hold', () => {
  test('frees its slot after 5 minutes, and a late receipt is refunded once', async () => {
    const { ana, ben, books } = await setUp();
    const { booking, checkout } = await ana.hold();
    const receipt = await ana.chargeCard(checkout);
    backend.clock.advance({ minutes: 5 });
    expect(await ana.call('getBooking', { id: booking.id })).toMatchObject({ status: 'cancelled' });
    const bens = await ben.book({}, 'credit');

    const late = () => ana.call('payCheckout', { id: checkout.id, method: 'card', receipt });
    expect(await outcomes([late(), late()])).toEqual(Array(2).fill('payment_refunded'));
    await backend.catchUp();

    expect(books()).toEqual({ charged: [40_00], refunded: [40_00] });
    expect(await ana.notices()).toMatchObject([{ kind: 'paymentRefunded', amount: 40_00 }]);
    expect(await listed(ana, 'past')).toEqual([]);
    expect(await listed(ben, 'upcoming')).toMatchObject([{ id: bens.id }]);
    await expect(ana.hold()).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test('outlasts a declined card, and can be paid another way', async () => {
    const { ana, ben } = await setUp();
    const { checkout } = await ana.hold();
    backend.processor.declineNext();

    await expect(ana.pay(checkout)).rejects.toThrow('Insufficient funds');
    await expect(ben.hold()).rejects.toMatchObject({ code: 'slot_taken' });
    await ana.pay(checkout, 'credit');

    expect(await listed(ana, 'upcoming')).toMatchObject([{ paidWith: 'credit' }]);
    expect(await ana.credit()).toBe(160_00);
  });

  test('is one of at most 3, and giving one up frees its slot', async () => {
    const { ana, ben } = await setUp();
    const holdAt = (hour) => ana.hold({ at: `2027-03-03 ${hour}:00` });
    const [first, second] = [await holdAt(10), await holdAt(11)];
    expect(await outcomes([holdAt(12), holdAt(13)])).toEqual(['ok', 'too_many_holds']);

    await ana.call('releaseCheckout', { id: first.checkout.id });
    const { refund } = await ana.call('cancelBooking', { id: second.booking.id });

    expect(refund.amount).toBe(0);
    await expect(ana.pay(second.checkout, 'credit')).rejects.toMatchObject({
      code: 'hold_expired',
    });
    expect(await outcomes([ben.hold({ minutes: 90 }), holdAt(14)])).toEqual(['ok', 'ok']);
  });

  test.each(['card', 'credit'])('paid twice at once by %s is charged once', async (method) => {
    const { ana, books } = await setUp();
    const { booking, checkout } = await ana.hold();
    const receipt = method === 'card' ? await ana.chargeCard(checkout) : undefined;
    const pay = () => ana.call('payCheckout', { id: checkout.id, method, receipt });

    await Promise.all([pay(), pay()]);

    expect((await ana.call('getBooking', { id: booking.id })).payments).toMatchObject([
      { method, refunds: [] },
    ]);
    expect([books().charged, await ana.credit()]).toEqual(
      method === 'card' ? [[40_00], 200_00] : [[], 160_00],
    );
  });
});

describe('kinds of play', () => {
  test("a lesson takes its coach and a court, at the coach's rate alone", async () => {
    const { club, ana, ben } = await setUp({ coaches: [coach] });
    const lesson = { type: 'lesson', coachId: club.coachId('head') };

    expect(await ana.book({ ...lesson, minutes: 90 })).toMatchObject({
      price: 105_00,
      coachName: 'Head Coach',
    });
    expect(await outcomes([ben.hold(), ben.hold({ ...lesson, court: 'tennis-1' })])).toEqual(
      Array(2).fill('slot_taken'),
    );
    expect(await ben.book({ court: 'tennis-1' })).toMatchObject({ status: 'confirmed' });
  });

  test('a ball machine is solo, adds its fee, and can be cancelled once switched off', async () => {
    const { club, ana, ben } = await setUp();
    const machine = { type: 'ballMachine', court: 'tennis-1' };
    await expect(ana.hold({ ...machine, guestIds: [ben.id] })).rejects.toMatchObject({
      code: 'booking_full',
    });
    const { id } = await ana.book(machine);

    await club.change({ features: { ballMachine: false } });

    expect((await ana.call('cancelBooking', { id })).refund.amount).toBe(38_00);
    await expect(ana.hold(machine)).rejects.toMatchObject({ code: 'feature_off' });
  });

  test('a membership makes the types it includes free', async () => {
    const { ana } = await setUp({
      plans: [{ key: 'pass', name: 'Pass', price: 29, period: 'month', includes: ['ballMachine'] }],
    });
    const [plan] = (await ana.call('listPlans')).items;
    await ana.pay((await ana.call('subscribe', { planId: plan.id })).checkout);

    const booking = await ana.book({ type: 'ballMachine', court: 'tennis-1' }, 'membership');

    expect(booking).toMatchObject({ status: 'confirmed', price: 0, paidWith: 'membership' });
    await expect(ana.book({}, 'membership')).rejects.toMatchObject({ code: 'not_included' });
  });
});

test('own and invited bookings are paged together, soonest or newest first', async () => {
  const { club, ana, ben } = await setUp();
  const ids = [];
  for (let index = 0; index < 33; index += 1) {
    const at = `2027-03-0${3 + Math.floor(index / 11)} ${10 + (index % 11)}:00`;
    const booked = index % 3 ? ana.book({ at }) : ben.book({ at, guestIds: [ana.id] });
    ids.push((await booked).id);
  }
  async function pages(when) {
    const first = await ana.call('listBookings', { when });
    const second = await ana.call('listBookings', { when, cursor: first.nextCursor });
    expect([first.items.length, second.nextCursor]).toEqual([30, undefined]);
    return [...first.items, ...second.items].map(({ id }) => id);
  }

  expect(await pages('upcoming')).toEqual(ids);
  backend.clock.set(club.at('2027-03-06 10:00'));
  expect(await pages('past')).toEqual(ids.toReversed());
});
