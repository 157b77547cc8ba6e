import { afterEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { auditBooks } from '../../audit/audit';
import { closeCourts } from '../../closures/close';
import { barMember } from '../../departures/leaving';

const backend = await backendForFile();

afterEach(async () => expect(await auditBooks(backend.context())).toEqual([]));

/** A 40.01 booking with three guests, split `ways` ways. `outsider` is not on it. */
async function createSplitBooking({ ways = 4, method = 'card' } = {}) {
  const club = await createClub(backend, {
    courts: [
      { key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 40.01 },
      { key: 'padel-2', name: 'Padel 2', sport: 'padel', capacity: 4, ratePerHour: 60 },
    ],
  });
  const [owner, outsider, ...guests] = await club.addMembers(5, { credit: 100_00 });
  const { id } = await owner.book({ guestIds: guests.map((guest) => guest.id) }, method);
  const booking = await owner.call('splitCost', { id, ways });

  const takeShare = async (member) => (await member.call('takeShare', { id })).checkout;
  return {
    club,
    id,
    owner,
    guests,
    outsider,
    takeShare,
    payShare: async (member, shareMethod?) => member.pay(await takeShare(member), shareMethod),
    decline: (member) => member.call('replyToInvite', { id, status: 'declined' }),
    requestMove: () =>
      owner.call('rescheduleBooking', {
        id,
        courtId: club.courtId('padel-2'),
        start: booking.start,
        minutes: 60,
        version: booking.version,
      }),
    async listRefunds(member, reason) {
      const { items } = await member.call('listPayments');
      return items
        .flatMap((payment) => payment.refunds)
        .filter((refund) => refund.reason === reason)
        .map(({ amount, destination }) => ({ amount, destination }));
    },
    async getCardLedger() {
      await backend.catchUp();
      return backend.processor.books(club.id);
    },
  };
}

const listNotices = async (member, kind) =>
  (await member.notices()).filter((notice) => notice.kind === kind);

describe('splitting', () => {
  test('40.01 four ways leaves 10.01 with the owner and charges each guest 10.00', async () => {
    const { guests, payShare, getCardLedger } = await createSplitBooking();

    for (const guest of guests) await payShare(guest);

    expect(await getCardLedger()).toEqual({
      charged: [40_01, 10_00, 10_00, 10_00],
      refunded: [10_00, 10_00, 10_00],
    });
  });

  test('requests a share from each guest once, even if repeated', async () => {
    const { id, owner, guests } = await createSplitBooking();

    await owner.call('splitCost', { id, ways: 4 });

    for (const guest of guests) {
      expect(await listNotices(guest, 'shareRequested')).toMatchObject([{ amount: 10_00 }]);
    }
  });

  test('requests a share from a guest who is added later', async () => {
    const { id, owner, guests, outsider, decline } = await createSplitBooking();
    await decline(guests[0]);

    await owner.call('addGuests', { id, guestIds: [outsider.id] });

    expect(await listNotices(outsider, 'shareRequested')).toMatchObject([{ amount: 10_00 }]);
  });

  test('is refused for a guest', async () => {
    const { id, guests } = await createSplitBooking();

    await expect(guests[0].call('splitCost', { id, ways: 2 })).rejects.toMatchObject({
      code: 'not_the_owner',
    });
  });

  test("is refused beyond the court's capacity", async () => {
    const { id, owner } = await createSplitBooking();

    await expect(owner.call('splitCost', { id, ways: 5 })).rejects.toMatchObject({
      code: 'cannot_split',
    });
  });

  test('is refused for a lesson, a pack booking and an unpaid hold', async () => {
    const club = await createClub(backend, {
      coaches: [{ key: 'head', name: 'Head Coach', sports: ['padel'], ratePerHour: 70 }],
      packs: [
        { key: 'ten', name: 'Ten', sessions: 10, appliesTo: 'court', price: 280, validDays: 90 },
      ],
    });
    const owner = await club.addMember();
    const [product] = (await owner.call('listPackProducts')).items;
    await owner.pay((await owner.call('buyPack', { packProductId: product.id })).checkout);
    const lesson = await owner.book({ type: 'lesson', coachId: club.coachId('head') });
    const packBooking = await owner.book({ court: 'padel-2' }, 'pack');
    const { booking: hold } = await owner.hold({ court: 'tennis-1' });
    const splitInHalf = ({ id }) => owner.call('splitCost', { id, ways: 2 });

    await expect(splitInHalf(lesson)).rejects.toMatchObject({ code: 'cannot_split' });
    await expect(splitInHalf(packBooking)).rejects.toMatchObject({ code: 'cannot_split' });
    await expect(splitInHalf(hold)).rejects.toMatchObject({ code: 'booking_not_active' });
  });

  test('differently refunds a card payment for the previous share', async () => {
    const { id, owner, guests, takeShare, getCardLedger } = await createSplitBooking();
    const checkout = await takeShare(guests[0]);
    const receipt = await guests[0].chargeCard(checkout);

    await owner.call('splitCost', { id, ways: 2 });

    await expect(
      guests[0].call('payCheckout', { id: checkout.id, method: 'card', receipt }),
    ).rejects.toMatchObject({ code: 'payment_refunded' });
    expect(await getCardLedger()).toEqual({ charged: [40_01, 10_00], refunded: [10_00] });
    expect(await takeShare(guests[0])).toMatchObject({ amount: 20_00 });
  });

  test('can be undone while no share is paid', async () => {
    const { id, owner, guests, takeShare } = await createSplitBooking();

    await owner.call('splitCost', { id, ways: null });

    await expect(takeShare(guests[0])).rejects.toMatchObject({ code: 'no_share_due' });
  });
});

describe('paying a share', () => {
  test.each([
    ['card', 'card', 'card'],
    ['card', 'credit', 'credit'],
    ['credit', 'card', 'credit'],
    ['credit', 'credit', 'credit'],
  ])('of a %s booking by %s refunds the owner to %s', async (method, shareMethod, destination) => {
    const { owner, guests, payShare, listRefunds } = await createSplitBooking({ method });

    await payShare(guests[0], shareMethod);

    expect(await listRefunds(owner, 'share')).toEqual([{ amount: 10_00, destination }]);
    expect(await owner.notices()).toMatchObject([{ kind: 'sharePaid', amount: 10_00 }]);
  });

  test('accepts the invite and is visible to everyone on the booking, live', async () => {
    const { id, owner, guests, payShare } = await createSplitBooking();
    const { events } = await guests[1].watch();

    await payShare(guests[0]);

    for (const member of [owner, ...guests]) {
      expect((await member.call('getBooking', { id })).guests).toMatchObject([
        { userId: guests[0].id, status: 'accepted', sharePaid: true },
        { sharePaid: false },
        { sharePaid: false },
      ]);
    }
    await expect.poll(() => events.flatMap((event) => event.topics)).toContain('bookings');
  });

  test('twice concurrently charges once', async () => {
    const { owner, guests, takeShare } = await createSplitBooking();
    const [guest] = guests;
    const checkouts = await Promise.all([takeShare(guest), takeShare(guest)]);

    await Promise.all(checkouts.map((checkout) => guest.pay(checkout, 'credit')));

    expect([await guest.credit(), await owner.credit()]).toEqual([90_00, 110_00]);
    await expect(takeShare(guest)).rejects.toMatchObject({ code: 'no_share_due' });
  });

  test('charges one of three guests who race for the only share', async () => {
    const { guests, payShare, getCardLedger } = await createSplitBooking({ ways: 2 });

    const results = await outcomes(guests.map((guest) => payShare(guest)));

    expect(results).toEqual(['no_share_due', 'no_share_due', 'ok']);
    expect(await getCardLedger()).toEqual({ charged: [40_01, 20_00], refunded: [20_00] });
  });

  test('is possible after the booking has ended', async () => {
    const { club, owner, guests, payShare } = await createSplitBooking();
    backend.clock.set(club.at('2027-03-03 12:00'));

    await payShare(guests[0], 'credit');

    expect(await owner.credit()).toBe(110_00);
  });

  test('is refused for the owner and for a member who is not on the booking', async () => {
    const { owner, outsider, takeShare } = await createSplitBooking();

    await expect(takeShare(owner)).rejects.toMatchObject({ code: 'no_share_due' });
    await expect(takeShare(outsider)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a paid share', () => {
  test('blocks moving, removing that guest and changing the split', async () => {
    const { id, owner, guests, payShare, requestMove } = await createSplitBooking();
    await payShare(guests[0]);

    const results = await outcomes([
      requestMove(),
      owner.call('removeGuest', { id, userId: guests[0].id }),
      owner.call('splitCost', { id, ways: null }),
    ]);

    expect(results).toEqual(['share_paid', 'share_paid', 'share_paid']);
  });

  test('voids a move that awaits payment and frees its slot', async () => {
    const { owner, guests, outsider, payShare, requestMove } = await createSplitBooking();
    const { checkout } = await requestMove();

    await payShare(guests[0]);

    await expect(owner.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'hold_expired' });
    expect(await outsider.book({ court: 'padel-2' })).toMatchObject({ status: 'confirmed' });
  });

  test('follows the new price after a move', async () => {
    const { owner, guests, takeShare, payShare, requestMove } = await createSplitBooking();
    const staleCheckout = await takeShare(guests[0]);

    await owner.pay((await requestMove()).checkout);

    await expect(guests[0].pay(staleCheckout)).rejects.toMatchObject({ code: 'hold_expired' });
    expect((await payShare(guests[0])).payment.amount).toBe(15_00);
  });
});

describe('cancelling a split booking', () => {
  test('at 50% after two of three guests paid refunds 5.00, 5.00 and 10.01', async () => {
    const { club, id, owner, guests, payShare, listRefunds } = await createSplitBooking();
    await payShare(guests[0], 'card');
    await payShare(guests[1], 'credit');
    backend.clock.set(club.at('2027-03-03 08:00'));
    const preview = await owner.call('previewCancel', { id });

    await owner.call('cancelBooking', { id, expectedRefund: preview.amount });

    const refunds = [...guests, owner].map((member) => listRefunds(member, 'cancelled'));
    expect(await Promise.all(refunds)).toEqual([
      [{ amount: 5_00, destination: 'card' }],
      [{ amount: 5_00, destination: 'credit' }],
      [],
      [{ amount: 10_01, destination: 'card' }],
    ]);
    expect(preview.amount).toBe(10_01);
    expect(await listNotices(guests[0], 'bookingCancelled')).toMatchObject([{ amount: 5_00 }]);
  });

  test('by a late closure refunds each payer in full', async () => {
    const { club, owner, guests, payShare } = await createSplitBooking({ method: 'credit' });
    await payShare(guests[0], 'credit');
    backend.clock.set(club.at('2027-03-03 08:00'));

    await closeCourts(club.context(), {
      courtIds: [club.courtId('padel-1')],
      start: club.at('2027-03-03 10:00'),
      end: club.at('2027-03-03 11:00'),
    });

    expect([await owner.credit(), await guests[0].credit()]).toEqual([100_00, 100_00]);
  });

  test('by barring the owner late refunds the guest in full', async () => {
    const { club, owner, guests, payShare } = await createSplitBooking();
    await payShare(guests[0], 'credit');
    backend.clock.set(club.at('2027-03-03 08:00'));

    await barMember({ ...club.context(), userId: owner.id });

    expect(await guests[0].credit()).toBe(100_00);
  });

  test('refunds a guest who paid and declined', async () => {
    const { id, owner, guests, payShare, decline } = await createSplitBooking();
    await payShare(guests[0], 'credit');
    await decline(guests[0]);

    await owner.call('cancelBooking', { id });

    expect(await guests[0].credit()).toBe(100_00);
  });

  test("concurrently with a share's receipt refunds every charge in full", async () => {
    const { id, owner, guests, takeShare, getCardLedger } = await createSplitBooking();
    const checkout = await takeShare(guests[0]);
    const receipt = await guests[0].chargeCard(checkout);

    await outcomes([
      guests[0].call('payCheckout', { id: checkout.id, method: 'card', receipt }),
      owner.call('cancelBooking', { id }),
    ]);

    const { refunded } = await getCardLedger();
    expect(refunded.reduce((total, amount) => total + amount)).toBe(50_01);
  });
});

describe('a guest who declines after paying', () => {
  test('is not refunded when another guest pays their own share', async () => {
    const { owner, guests, payShare, decline } = await createSplitBooking();
    await payShare(guests[0], 'credit');
    await decline(guests[0]);

    await payShare(guests[1], 'credit');

    expect([await guests[0].credit(), await owner.credit()]).toEqual([90_00, 120_00]);
  });

  test('is refunded when a replacement pays that share', async () => {
    const { id, owner, guests, outsider, payShare, decline, listRefunds } =
      await createSplitBooking();
    await payShare(guests[0]);
    await decline(guests[0]);
    await owner.call('addGuests', { id, guestIds: [outsider.id] });

    await payShare(outsider);

    expect(await listRefunds(guests[0], 'share')).toEqual([{ amount: 10_00, destination: 'card' }]);
    expect(await listRefunds(owner, 'share')).toHaveLength(1);
    expect(await listNotices(guests[0], 'shareRefunded')).toMatchObject([{ amount: 10_00 }]);
  });

  test('is refunded by an existing guest once the owner is fully reimbursed', async () => {
    const { owner, guests, payShare, decline } = await createSplitBooking({ ways: 2 });
    await payShare(guests[0], 'credit');
    await decline(guests[0]);

    await payShare(guests[1], 'credit');

    expect([await guests[0].credit(), await owner.credit()]).toEqual([100_00, 120_00]);
  });

  test('owes nothing when invited again', async () => {
    const { id, owner, guests, takeShare, payShare, decline } = await createSplitBooking();
    await payShare(guests[0]);
    await decline(guests[0]);

    await owner.call('addGuests', { id, guestIds: [guests[0].id] });

    await expect(takeShare(guests[0])).rejects.toMatchObject({ code: 'no_share_due' });
  });
});
