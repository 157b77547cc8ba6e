import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

async function setUp(scenario?) {
  const club = await createClub(backend, {
    packs: [
      { key: 'ten', name: 'Ten', sessions: 10, appliesTo: 'court', price: 280, validDays: 120 },
    ],
    ...scenario,
  });
  const [ana, ben] = await club.addMembers(2, { credit: 100_00 });
  async function refunded() {
    await backend.catchUp();
    return backend.processor.books(club.id).refunded;
  }
  return { club, ana, ben, refunded };
}

async function buyPack(member) {
  const [product] = (await member.call('listPackProducts')).items;
  await member.pay((await member.call('buyPack', { packProductId: product.id })).checkout);
  return async () => (await member.call('getWallet')).packs[0].remaining;
}

test('cancelling exactly cancelHours ahead refunds in full, frees the slot and tells friends', async () => {
  const { club, ana, ben, refunded } = await setUp();
  const { id } = await ana.book({ guestIds: [ben.id] });
  const refunds = async () => (await ana.call('getBooking', { id })).payments[0].refunds;
  backend.clock.set(club.at('2027-03-02 10:00'));

  const { booking, refund } = await ana.call('cancelBooking', { id, expectedRefund: 40_00 });

  expect(refund).toMatchObject({ toCard: 40_00, toCredit: 0, percent: 100 });
  expect(await refunds()).toMatchObject([{ status: 'pending' }]);
  expect(await refunded()).toEqual([40_00]);
  expect(await refunds()).toMatchObject([{ status: 'succeeded', reason: 'cancelled' }]);
  expect(booking.status).toBe('cancelled');
  for (const member of [ana, ben]) {
    expect((await member.call('listBookings')).items).toEqual([]);
    expect((await member.call('listBookings', { when: 'past' })).items).toEqual([booking]);
  }
  expect(await ben.notices()).toMatchObject([{ kind: 'invited' }, { kind: 'bookingCancelled' }]);
  expect(await ana.notices()).toEqual([]);
  expect(await ben.book()).toMatchObject({ status: 'confirmed' });
});

test('90 minutes at 25.55 cost 38.33, and a 50% refund is 19.17, as previewed', async () => {
  const { club, ana, refunded } = await setUp({
    courts: [{ key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 25.55 }],
  });
  const { id, price } = await ana.book({ minutes: 90 });
  backend.clock.set(club.at('2027-03-03 08:00'));

  const preview = await ana.call('previewCancel', { id });
  const { refund } = await ana.call('cancelBooking', { id, expectedRefund: preview.amount });

  expect([price, preview.amount]).toEqual([38_33, 19_17]);
  expect(refund).toEqual(preview);
  expect(await refunded()).toEqual([19_17]);
});

test('two early cancels at once refund once, and a pack gains exactly 1', async () => {
  const { ana, refunded } = await setUp();
  const remaining = await buyPack(ana);
  await ana.book({ court: 'tennis-1' }, 'pack');
  const bookings = [await ana.book(), await ana.book({ court: 'padel-2' }, 'pack')];

  for (const { id } of bookings) {
    const cancel = () => ana.call('cancelBooking', { id });
    expect(await outcomes([cancel(), cancel()])).toEqual(['booking_not_active', 'ok']);
  }

  expect(await refunded()).toEqual([40_00]);
  expect([await remaining(), await ana.credit()]).toEqual([9, 100_00]);
});

test("a late cancel of a pack booking credits that part of a session's value", async () => {
  const { ana } = await setUp();
  const remaining = await buyPack(ana);
  const { id, packUseId } = await ana.book({ at: '2027-03-01 11:00' }, 'pack');

  await ana.call('cancelBooking', { id });

  expect(packUseId).not.toBeNull();
  expect([await remaining(), await ana.credit()]).toEqual([9, 114_00]);
});

test('a cancel previewed before the start and confirmed after it is refused', async () => {
  const { club, ana, refunded } = await setUp();
  const { id } = await ana.book({ at: '2027-03-01 18:00' });
  backend.clock.set(club.at('2027-03-01 17:59'));
  const { amount } = await ana.call('previewCancel', { id });
  backend.clock.advance({ seconds: 61 });

  await expect(ana.call('cancelBooking', { id, expectedRefund: amount })).rejects.toMatchObject({
    code: 'already_started',
  });

  expect(await ana.call('getBooking', { id })).toMatchObject({ status: 'confirmed' });
  expect(await refunded()).toEqual([]);
});

test('a refund that has fallen since the preview is shown before anything happens', async () => {
  const { club, ana } = await setUp();
  const booking = await ana.book({}, 'credit');
  const { id } = booking;
  backend.clock.set(club.at('2027-03-02 10:01'));

  await expect(ana.call('cancelBooking', { id, expectedRefund: 40_00 })).rejects.toMatchObject({
    code: 'refund_changed',
    details: { amount: 20_00 },
  });

  expect(await ana.call('getBooking', { id })).toEqual(booking);
  expect(await ana.credit()).toBe(60_00);
});

test('a booking keeps the policy it was made under', async () => {
  const { club, ana } = await setUp();
  const { id } = await ana.book({}, 'credit');
  await club.change({ policy: { cancelHours: 72, refundPercentLate: 0 } });

  await ana.call('cancelBooking', { id });

  expect(await ana.credit()).toBe(100_00);
});
