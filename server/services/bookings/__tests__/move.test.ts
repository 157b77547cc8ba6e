import { afterEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { auditBooks } from '../../audit/audit';

const backend = await backendForFile();

afterEach(async () => expect(await auditBooks(backend.context())).toEqual([]));

async function setUp(scenario?) {
  const club = await createClub(backend, scenario);
  const [ana, ben] = await club.addMembers(2, { credit: 100_00 });
  const move = (
    member,
    { id, version },
    { court = 'padel-1', at = '2027-03-04 10:00', minutes = 60 } = {},
  ) =>
    member.call('rescheduleBooking', {
      id,
      version,
      minutes,
      courtId: club.courtId(court),
      start: club.at(at),
    });
  async function books() {
    await backend.catchUp();
    return backend.processor.books(club.id);
  }
  return { club, ana, ben, move, books };
}

const reread = (member, { id }) => member.call('getBooking', { id });
const dearer = { court: 'padel-2', at: '2027-03-04 10:00' };

describe('a move to a dearer slot', () => {
  test('keeps the old slot while the card is declined, then charges the difference', async () => {
    const { club, ana, ben, move, books } = await setUp();
    const booking = await ana.book();
    const { checkout } = await move(ana, booking, dearer);
    backend.processor.declineNext();

    await expect(ana.pay(checkout)).rejects.toMatchObject({ code: 'declined' });
    expect(await reread(ana, booking)).toEqual({ ...booking, checkout });
    expect(await outcomes([ben.hold(), ben.hold(dearer)])).toEqual(Array(2).fill('slot_taken'));
    await ana.pay(checkout);

    await backend.travel({ minutes: 5 });
    expect(await reread(ana, booking)).toMatchObject({
      courtName: 'Padel 2',
      start: club.at(dearer.at),
      price: 50_00,
      version: 2,
    });
    expect(await books()).toEqual({ charged: [40_00, 10_00], refunded: [] });
    expect(await ben.book()).toMatchObject({ status: 'confirmed' });
    await expect(ben.hold(dearer)).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test('is refused at payment if guests added meanwhile exceed the new capacity', async () => {
    const { club, ana, move } = await setUp({
      courts: [
        { key: 'padel-1', name: 'Doubles', sport: 'padel', capacity: 4, ratePerHour: 40 },
        { key: 'padel-2', name: 'Singles', sport: 'padel', capacity: 2, ratePerHour: 50 },
      ],
    });
    const booking = await ana.book();
    const { checkout } = await move(ana, booking, dearer);
    const guestIds = (await club.addMembers(2)).map(({ id }) => id);
    await ana.call('addGuests', { id: booking.id, guestIds });

    await expect(ana.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'booking_full' });

    expect(await reread(ana, booking)).toMatchObject({ courtName: 'Doubles' });
    expect(await ana.credit()).toBe(100_00);
  });

  test('that lapses, or is replaced by another, frees the slot it held', async () => {
    const { ana, ben, move } = await setUp();
    const booking = await ana.book();
    const { checkout } = await move(ana, booking, dearer);
    await move(ana, booking, { at: '2027-03-03 10:00', minutes: 90 });

    await expect(ana.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'hold_expired' });
    await ben.book(dearer);
    await backend.travel({ minutes: 5 });
    await ben.book({ at: '2027-03-03 11:00' });

    expect(await reread(ana, booking)).toEqual(booking);
    await expect(ben.hold()).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test.each(['card', 'credit'])('paid twice at once by %s is charged once', async (method) => {
    const { ana, move, books } = await setUp();
    const booking = await ana.book({}, 'credit');
    const { checkout } = await move(ana, booking, dearer);
    const receipt = method === 'card' ? await ana.chargeCard(checkout) : undefined;
    const pay = () => ana.call('payCheckout', { id: checkout.id, method, receipt });

    await Promise.all([pay(), pay()]);

    expect(await reread(ana, booking)).toMatchObject({
      version: 2,
      payments: [{ amount: 40_00 }, { amount: 10_00, method }],
    });
    expect([(await books()).charged, await ana.credit()]).toEqual(
      method === 'card' ? [[10_00], 60_00] : [[], 50_00],
    );
  });
});

describe('a move', () => {
  test('to a cheaper slot credits the difference, and a cancel then refunds the rest', async () => {
    const { ana, move, books } = await setUp();
    const booking = await ana.book({ court: 'padel-2' });

    const moved = await move(ana, booking);
    await ana.call('cancelBooking', { id: booking.id });

    expect([moved.booking.price, moved.checkout]).toEqual([40_00, undefined]);
    expect(await ana.credit()).toBe(110_00);
    expect(await books()).toEqual({ charged: [50_00], refunded: [40_00] });
  });

  test('that is refused leaves time, price, version and ledger unchanged', async () => {
    const { ana, ben, move } = await setUp();
    const booking = await ana.book({ court: 'padel-2' }, 'credit');
    await ben.book({ at: '2027-03-04 10:00' });

    const refused = [
      move(ana, booking),
      move(ana, booking, { at: '2027-03-04 21:30' }),
      move(ana, booking, { at: '2027-03-16 10:00' }),
      move(ana, { ...booking, version: 0 }, dearer),
    ];

    expect(await outcomes(refused)).toEqual([
      'outside_hours',
      'slot_taken',
      'stale_version',
      'too_far_ahead',
    ]);
    expect(await reread(ana, booking)).toEqual(booking);
    expect(await ana.credit()).toBe(50_00);
  });

  test('is in time exactly rescheduleHours ahead, and later quotes the policy', async () => {
    const { ana, move } = await setUp();
    const inTime = await ana.book({ at: '2027-03-01 21:00' });
    const tooLate = await ana.book({ at: '2027-03-01 10:00' });

    await expect(move(ana, tooLate)).rejects.toMatchObject({
      code: 'reschedule_too_late',
      details: { hours: 12 },
    });
    expect((await move(ana, inTime)).booking.version).toBe(2);
  });

  test('by half an hour keeps 3 friends, who get one notice and no cancellation', async () => {
    const { club, ana, ben, move } = await setUp();
    const friends = await club.addMembers(3);
    const before = await ana.book({ guestIds: friends.map(({ id }) => id) });

    const { booking } = await move(ana, before, { at: '2027-03-03 10:30' });

    expect(booking.guests).toEqual(before.guests);
    for (const friend of friends) {
      expect((await friend.call('listBookings')).items).toEqual([booking]);
      expect(await friend.notices()).toMatchObject([
        { kind: 'invited' },
        { kind: 'bookingMoved', at: club.at('2027-03-03 10:30') },
      ]);
    }
    await expect(ben.hold()).rejects.toMatchObject({ code: 'slot_taken' });
    expect(await ben.book({ minutes: 30 })).toMatchObject({ status: 'confirmed' });
  });

  test("of a pack booking takes no money, and stays within the pack's last day", async () => {
    const { ana, move } = await setUp({
      packs: [
        { key: 'week', name: 'Week', sessions: 5, appliesTo: 'court', price: 90, validDays: 7 },
      ],
    });
    const [product] = (await ana.call('listPackProducts')).items;
    await ana.pay((await ana.call('buyPack', { packProductId: product.id })).checkout);

    const up = await move(ana, await ana.book({}, 'pack'), dearer);
    const down = await move(ana, up.booking, { minutes: 30 });

    expect([up.checkout, down.booking.version]).toEqual([undefined, 3]);
    expect(await ana.call('getWallet')).toMatchObject({
      credit: 100_00,
      packs: [{ remaining: 4 }],
    });
    await expect(move(ana, down.booking, { at: '2027-03-10 10:00' })).rejects.toMatchObject({
      code: 'pack_not_valid',
    });
  });

  test('of an included booking is free within its cover, and paid beyond it', async () => {
    const { ana, move } = await setUp({
      policy: { maxAdvanceDays: 60 },
      plans: [{ key: 'all', name: 'All', price: 99, period: 'month', includes: ['court'] }],
    });
    const [plan] = (await ana.call('listPlans')).items;
    await ana.pay((await ana.call('subscribe', { planId: plan.id })).checkout);
    const [{ id }] = (await ana.call('getWallet')).subscriptions;
    await ana.call('updateSubscription', { id, autoRenew: false });

    const within = await move(ana, await ana.book({}, 'membership'), dearer);
    const beyond = await move(ana, within.booking, { at: '2027-04-02 10:00' });
    await ana.pay(beyond.checkout, 'credit');

    expect(within).toEqual({
      booking: expect.objectContaining({ price: 0, paidWith: 'membership' }),
    });
    const paid = await reread(ana, within.booking);
    expect([paid.price, paid.paidWith, await ana.credit()]).toEqual([40_00, 'credit', 60_00]);
    const back = (await move(ana, paid)).booking;
    expect([back.price, back.paidWith, await ana.credit()]).toEqual([0, 'membership', 100_00]);
  });
});

describe('at the same moment', () => {
  test('of two moves into one slot, one happens', async () => {
    const { club, ana, ben, move } = await setUp();
    const [hers, his] = [await ana.book(), await ben.book({ at: '2027-03-03 12:00' })];

    expect(await outcomes([move(ana, hers), move(ben, his)])).toEqual(['ok', 'slot_taken']);

    const after = [await reread(ana, hers), await reread(ben, his)];
    expect(after.filter(({ start }) => start === club.at('2027-03-04 10:00'))).toHaveLength(1);
  });

  test('two bookings that swap both stay', async () => {
    const { ana, ben, move } = await setUp();
    const [hers, his] = [await ana.book(), await ben.book(dearer)];

    const swap = [move(ana, hers, dearer), move(ben, his, { at: '2027-03-03 10:00' })];

    expect(await outcomes(swap)).toEqual(Array(2).fill('slot_taken'));
    expect([await reread(ana, hers), await reread(ben, his)]).toEqual([hers, his]);
  });

  test('a move and a cancel leave it cancelled, refunded once, with both slots free', async () => {
    const { ana, ben, move } = await setUp();
    const booking = await ana.book(dearer, 'credit');

    const endings = await outcomes([
      move(ana, booking),
      ana.call('cancelBooking', { id: booking.id }),
    ]);

    expect(endings).toEqual([expect.stringMatching(/^(ok|booking_not_active)$/), 'ok']);
    expect([(await reread(ana, booking)).status, await ana.credit()]).toEqual([
      'cancelled',
      100_00,
    ]);
    expect(await outcomes([ben.hold(dearer), ben.hold({ at: dearer.at })])).toEqual(['ok', 'ok']);
  });

  test("a move's receipt and a cancel give every cent back", async () => {
    const { ana, ben, move, books } = await setUp();
    const booking = await ana.book();
    const { checkout } = await move(ana, booking, dearer);
    const receipt = await ana.chargeCard(checkout);

    const endings = await outcomes([
      ana.call('payCheckout', { id: checkout.id, method: 'card', receipt }),
      ana.call('cancelBooking', { id: booking.id }),
    ]);

    expect(endings).toEqual(['ok', expect.stringMatching(/^(ok|payment_refunded)$/)]);
    expect((await books()).refunded.toSorted()).toEqual([10_00, 40_00]);
    expect(await outcomes([ben.hold(), ben.hold(dearer)])).toEqual(['ok', 'ok']);
  });
});
