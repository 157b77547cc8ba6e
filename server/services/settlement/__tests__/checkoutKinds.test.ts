import { afterEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import {
  buyPlan,
  CATALOG,
  openPackCheckout,
  openPlanCheckout,
} from '../../../../test/support/catalog';
import { createClinic } from '../../../../test/support/programs';
import { auditBooks } from '../../audit/audit';
import { sellers } from '../sellers';

const backend = await backendForFile();

const INITIAL_CREDIT = 50_000;

// The renewal sweep covers every club, so a leftover subscription would consume a later decline.
afterEach(() => backend.db.updateTable('subscriptions').set({ status: 'cancelled' }).execute());

/** Each returns `{ checkout }`, unpaid, for `member`. */
const checkoutFactories = {
  booking: ({ member }) => member.hold(),
  enrollment: ({ member, clinic }) => member.call('enroll', { id: clinic.id }),
  order: ({ member }) => member.call('createOrder', { lines: [{ sku: 'TEE-M', qty: 1 }] }),
  pack: async ({ member }) => ({ checkout: await openPackCheckout(member) }),
  subscription: async ({ member }) => ({ checkout: await openPlanCheckout(member) }),
  topup: ({ member }) => member.call('createTopUp', { amount: 4000 }),
  async move({ club, member }) {
    const { id, start, version } = await member.book();
    const courtId = club.courtId('padel-2');
    return member.call('rescheduleBooking', { id, courtId, start, minutes: 60, version });
  },
  async share({ club, member }) {
    const owner = await club.addMember({ credit: 4000 });
    const { id } = await owner.book({ guestIds: [member.id] }, 'credit');
    await owner.call('splitCost', { id, ways: 2 });
    return member.call('takeShare', { id });
  },
  async renewal({ club, member }) {
    const id = await buyPlan(member);
    backend.processor.declineNext();
    await backend.travel(club.at('2027-04-01 09:00'));
    return member.call('renewSubscription', { id });
  },
};

async function createCheckout(kind) {
  const { club, clinic } = await createClinic(backend, {}, CATALOG);
  const member = await club.addMember({ credit: INITIAL_CREDIT });
  const { checkout } = await checkoutFactories[kind]({ club, clinic, member });
  const listPayments = () =>
    backend.db
      .selectFrom('payments')
      .select(['amount', 'refunded'])
      .where('checkoutId', '=', checkout.id)
      .execute();
  return { club, member, checkout, listPayments };
}

const KINDS = Object.keys(sellers);

describe.each(KINDS)('a checkout of kind %s', (kind) => {
  test('paid by card twice concurrently is recorded and fulfilled once', async () => {
    const { member, checkout, listPayments } = await createCheckout(kind);
    const request = { id: checkout.id, method: 'card', receipt: await member.chargeCard(checkout) };

    await Promise.all([member.call('payCheckout', request), member.call('payCheckout', request)]);

    expect(await listPayments()).toEqual([{ amount: checkout.amount, refunded: 0 }]);
    expect(await auditBooks(backend.context())).toEqual([]);
  });

  test('is fulfilled by a receipt that is restored before it expires', async () => {
    const { member, checkout, listPayments } = await createCheckout(kind);
    const receipts = [await member.chargeCard(checkout)];
    await backend.travel({ minutes: 4 });

    await member.call('restoreReceipts', { receipts });

    expect(await listPayments()).toEqual([{ amount: checkout.amount, refunded: 0 }]);
    expect(await auditBooks(backend.context())).toEqual([]);
  });

  test('is refunded once for a receipt that is restored after it expires', async () => {
    const { club, member, checkout } = await createCheckout(kind);
    const receipts = [await member.chargeCard(checkout)];
    await backend.travel({ minutes: 5 });

    await member.call('restoreReceipts', { receipts });
    await member.call('restoreReceipts', { receipts });
    await backend.catchUp();

    expect(backend.processor.books(club.id).refunded).toEqual([checkout.amount]);
    expect(await auditBooks(backend.context())).toEqual([]);
  });
});

test.each(KINDS.filter((kind) => kind !== 'topup'))(
  'a checkout of kind %s paid with credit twice concurrently is debited once',
  async (kind) => {
    const { member, checkout } = await createCheckout(kind);

    await Promise.all([member.pay(checkout, 'credit'), member.pay(checkout, 'credit')]);

    expect(await member.credit()).toBe(INITIAL_CREDIT - checkout.amount);
  },
);

test('a card charge for a checkout that credit has paid is refunded', async () => {
  const { club, member, checkout } = await createCheckout('booking');
  const receipts = [await member.chargeCard(checkout)];
  await member.pay(checkout, 'credit');

  await member.call('restoreReceipts', { receipts });
  await backend.catchUp();

  expect(backend.processor.books(club.id)).toEqual({ charged: [4000], refunded: [4000] });
  expect(await member.call('getBooking', { id: checkout.subjectId })).toMatchObject({
    status: 'confirmed',
    paidWith: 'credit',
  });
});
