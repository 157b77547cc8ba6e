import { describe, expect, test } from 'vitest';
import { MAX_AMOUNT, PAGE_SIZE } from '@splitstep/shared/api/values';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPack, buyPlan, CATALOG, placeOrder } from '../../../../test/support/catalog';
import { call, outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

const createMember = async (options) => (await createClub(backend, CATALOG)).addMember(options);

async function buyCredit(member, amount) {
  const { checkout } = await member.call('createTopUp', { amount });
  await member.pay(checkout);
}

describe('the credit ledger', () => {
  test('names what each entry was for, newest first', async () => {
    const member = await createMember({ credit: 1000 });
    await buyCredit(member, 6000);
    const booking = await member.book({}, 'credit');
    await member.call('cancelBooking', { id: booking.id });
    await placeOrder(member, [{ sku: 'TEE-M', qty: 1 }], 'credit');

    expect((await member.call('listCreditEntries')).items).toMatchObject([
      { amount: -2500, reason: 'purchase', purchase: { label: 'Club tee' } },
      { amount: 4000, reason: 'refund', purchase: { subjectId: booking.id } },
      { amount: -4000, reason: 'booking', purchase: { label: 'Padel 1', playAt: booking.start } },
      { amount: 6000, reason: 'topup', purchase: { kind: 'topup' } },
      { amount: 1000, reason: 'topup', purchase: null },
    ]);
  });

  test('pages without a duplicate when an entry is added between pages', async () => {
    const member = await createMember();
    for (let amount = 1; amount <= PAGE_SIZE + 1; amount += 1) await buyCredit(member, amount);
    const firstPage = await member.call('listCreditEntries');
    await buyCredit(member, 500);

    const secondPage = await member.call('listCreditEntries', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(PAGE_SIZE);
    expect(secondPage).toEqual({ items: [expect.objectContaining({ amount: 1 })] });
  });
});

test('credit for one booking pays for only one of two concurrent bookings', async () => {
  const member = await createMember({ credit: 5000 });

  const results = await outcomes([
    member.book({ at: '2027-03-03 10:00' }, 'credit'),
    member.book({ at: '2027-03-03 12:00' }, 'credit'),
  ]);

  expect(results).toEqual(['not_enough_credit', 'ok']);
  expect(await member.credit()).toBe(1000);
});

test('the payment history shows 38.33 for 90 minutes at 25.55, and its 50% refund of 19.17', async () => {
  const court = { key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4 };
  const club = await createClub(backend, { courts: [{ ...court, ratePerHour: 25.55 }] });
  const member = await club.addMember();
  const { id } = await member.book({ at: '2027-03-01 12:00', minutes: 90 });
  const preview = await member.call('previewCancel', { id });

  await member.call('cancelBooking', { id });
  await backend.catchUp();

  expect(preview.amount).toBe(1917);
  expect((await member.call('listPayments')).items).toMatchObject([
    { amount: 3833, refunds: [{ amount: 1917, destination: 'card', status: 'succeeded' }] },
  ]);
});

describe('a top-up', () => {
  test.each([0, -100, 10.5, MAX_AMOUNT + 1])('of %d minor units is refused', async (amount) => {
    const member = await createMember();

    await expect(buyCredit(member, amount)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('is refused by a server without a processor', async () => {
    const member = await createMember();
    const { url } = await backend.addServer({ gateway: undefined });

    await expect(
      call(url, 'createTopUp', { clubId: member.clubId, amount: 500 }, { token: member.token() }),
    ).rejects.toMatchObject({ code: 'card_not_accepted' });
  });
});

describe('at a second club', () => {
  /** A player with credit, a pack and a plan at the first club. */
  async function createMemberOfTwoClubs() {
    const atFirstClub = await createMember({ credit: 10_000 });
    const packId = await buyPack(atFirstClub);
    await buyPlan(atFirstClub);
    const atSecondClub = await (await createClub(backend, CATALOG)).admit(atFirstClub);
    return { atFirstClub, atSecondClub, packId };
  }

  test('the wallet is empty', async () => {
    const { atSecondClub } = await createMemberOfTwoClubs();

    expect(await atSecondClub.call('getWallet')).toEqual({
      credit: 0,
      packs: [],
      subscriptions: [],
    });
  });

  test.each([
    ['credit', 'not_enough_credit'],
    ['pack', 'pack_not_valid'],
    ['membership', 'not_included'],
  ])("the first club's %s does not pay for a booking", async (method, expectedCode) => {
    const { atSecondClub, packId } = await createMemberOfTwoClubs();
    const { checkout } = await atSecondClub.hold();

    await expect(
      atSecondClub.call('payCheckout', { id: checkout.id, method, packId }),
    ).rejects.toMatchObject({ code: expectedCode });
  });

  test("a checkout cannot be paid through the first club's path", async () => {
    const { atFirstClub, atSecondClub } = await createMemberOfTwoClubs();
    const { checkout } = await atSecondClub.hold();

    await expect(atFirstClub.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'not_found' });
  });
});
