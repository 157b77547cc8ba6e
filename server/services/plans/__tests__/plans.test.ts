import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPlan, COURT_PLAN, openPlanCheckout } from '../../../../test/support/catalog';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

const createPlanClub = () =>
  createClub(backend, {
    plans: [COURT_PLAN, { ...COURT_PLAN, key: 'annual', name: 'Annual', period: 'year' }],
    policy: { maxAdvanceDays: 60 },
  });

/** A member who spends all their credit on the monthly plan on 1 March. */
async function createSubscriber() {
  const club = await createPlanClub();
  const member = await club.addMember({ credit: 2900 });
  const id = await buyPlan(member, 'credit');
  return {
    club,
    member,
    id,
    bookFree: (at) => member.book({ at }, 'membership'),
    setAutoRenew: (autoRenew) => member.call('updateSubscription', { id, autoRenew }),
    getBookingStatus: async (booking) =>
      (await member.call('getBooking', { id: booking.id })).status,
    listAffectedIds: async () =>
      (await member.call('previewPlanEnd', { id })).items.map((booking) => booking.id),
  };
}

describe('buying a plan', () => {
  test('activates it until the same day of the next month', async () => {
    const { member, id } = await createSubscriber();

    expect(await member.call('getWallet')).toMatchObject({
      credit: 0,
      subscriptions: [{ id, status: 'active', renewsAt: '2027-04-01', autoRenew: true }],
    });
  });

  test('is refused while the player already has it', async () => {
    const { member } = await createSubscriber();

    await expect(openPlanCheckout(member)).rejects.toMatchObject({ code: 'already_subscribed' });
  });

  test('on two devices concurrently refunds the second charge', async () => {
    const club = await createPlanClub();
    const member = await club.addMember();
    const checkouts = [await openPlanCheckout(member), await openPlanCheckout(member)];

    const results = await outcomes(checkouts.map((checkout) => member.pay(checkout)));
    await backend.catchUp();

    expect(results).toEqual(['ok', 'payment_refunded']);
    expect(backend.processor.books(club.id)).toEqual({ charged: [2900, 2900], refunded: [2900] });
  });
});

describe('a plan', () => {
  test('makes the booking types that it includes free', async () => {
    const { bookFree } = await createSubscriber();

    expect(await bookFree('2027-03-20 10:00')).toMatchObject({
      status: 'confirmed',
      price: 0,
      paidWith: 'membership',
    });
  });

  test('leaves other booking types at their price', async () => {
    const { member } = await createSubscriber();

    const { checkout } = await member.hold({ type: 'ballMachine', court: 'tennis-1' });

    expect(checkout).toMatchObject({ amount: 3800, included: false });
  });

  test('cannot be renewed manually while it is paid up', async () => {
    const { member, id } = await createSubscriber();

    await expect(member.call('renewSubscription', { id })).rejects.toMatchObject({
      code: 'nothing_to_renew',
    });
  });

  test.each(['previewPlanEnd', 'renewSubscription', 'updateSubscription'])(
    'is not found by another member through %s',
    async (routeName) => {
      const { club, id } = await createSubscriber();
      const otherMember = await club.addMember();
      const body = routeName === 'updateSubscription' ? { autoRenew: false } : {};

      await expect(otherMember.call(routeName, { id, ...body })).rejects.toMatchObject({
        code: 'not_found',
      });
    },
  );
});

describe('with auto-renew off', () => {
  test('play is included until the renewal date and priced from then on', async () => {
    const { member, setAutoRenew } = await createSubscriber();
    await setAutoRenew(false);

    expect((await member.hold({ at: '2027-03-20 10:00' })).checkout.amount).toBe(0);
    expect((await member.hold({ at: '2027-04-02 10:00' })).checkout.amount).toBe(4000);
  });

  test('the plan ends on its renewal date with no charge, and is never past due', async () => {
    const { club, member, setAutoRenew } = await createSubscriber();
    await setAutoRenew(false);

    await backend.travel(club.at('2027-04-01 00:00'));

    expect((await member.call('getWallet')).subscriptions).toEqual([]);
    expect((await member.call('listPayments')).items).toHaveLength(1);
    expect(await member.notices()).toMatchObject([{ kind: 'planEnded' }]);
  });

  test('a free hold beyond the renewal date can no longer be confirmed', async () => {
    const { member, setAutoRenew } = await createSubscriber();
    const { checkout } = await member.hold({ at: '2027-04-02 10:00' });
    await setAutoRenew(false);

    await expect(member.pay(checkout, 'membership')).rejects.toMatchObject({
      code: 'not_included',
    });
  });
});

describe('free bookings beyond the end of a plan', () => {
  test('are the only ones in the preview', async () => {
    const { member, bookFree, listAffectedIds } = await createSubscriber();
    await bookFree('2027-03-31 21:00');
    await member.book({ at: '2027-04-02 12:00', type: 'ballMachine', court: 'tennis-1' });
    const laterBooking = await bookFree('2027-04-02 10:00');

    expect(await listAffectedIds()).toEqual([laterBooking.id]);
  });

  test('are cancelled when the plan ends, and the player is notified', async () => {
    const { club, member, bookFree, setAutoRenew, getBookingStatus } = await createSubscriber();
    const booking = await bookFree('2027-04-02 10:00');
    await setAutoRenew(false);
    await backend.travel(club.at('2027-03-31 23:59'));
    expect(await getBookingStatus(booking)).toBe('confirmed');

    await backend.travel(club.at('2027-04-01 00:00'));

    expect(await getBookingStatus(booking)).toBe('cancelled');
    expect(await member.notices()).toMatchObject([
      { kind: 'planEnded' },
      { kind: 'bookingCancelledWithPlan', subjectId: booking.id },
    ]);
  });

  test('are cancelled when the plan ends unpaid', async () => {
    const { club, bookFree, getBookingStatus } = await createSubscriber();
    const booking = await bookFree('2027-04-09 10:00');
    await backend.travel(club.at('2027-04-01 00:00'));
    expect(await getBookingStatus(booking)).toBe('confirmed');

    await backend.travel(club.at('2027-04-08 00:00'));

    expect(await getBookingStatus(booking)).toBe('cancelled');
  });

  test('are kept when another plan includes them', async () => {
    const { club, member, bookFree, setAutoRenew, getBookingStatus, listAffectedIds } =
      await createSubscriber();
    await member.pay(await openPlanCheckout(member, 1));
    const booking = await bookFree('2027-04-02 10:00');
    expect(await listAffectedIds()).toEqual([]);
    await setAutoRenew(false);

    await backend.travel(club.at('2027-04-01 00:00'));

    expect(await getBookingStatus(booking)).toBe('confirmed');
  });
});
