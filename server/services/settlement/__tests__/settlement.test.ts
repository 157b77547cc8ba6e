import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { call, outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

// A top-up is the plainest purchase, so it stands here for every kind.
async function startTopUp() {
  const club = await createClub(backend);
  const member = await club.addMember();
  const { checkout } = await member.call('createTopUp', { amount: 4000 });
  const send = (receipt, { id } = checkout) =>
    member.call('payCheckout', { id, method: 'card', receipt });
  return { club, member, checkout, send, books: () => backend.processor.books(club.id) };
}

describe('a card payment', () => {
  test('sent twice at once is recorded and granted once', async () => {
    const { member, checkout, send, books } = await startTopUp();
    const receipt = await member.chargeCard(checkout);

    const [first, second] = await Promise.all([send(receipt), send(receipt)]);

    expect(first).toMatchObject({
      checkout: { status: 'paid' },
      payment: { amount: 4000, providerRef: receipt },
    });
    expect(second).toEqual(first);
    expect(await member.credit()).toBe(4000);
    expect(books()).toEqual({ charged: [4000], refunded: [] });
  });

  test('with a made-up receipt, one for another checkout or one already used grants nothing', async () => {
    const { member, checkout, send } = await startTopUp();
    const { checkout: other } = await member.call('createTopUp', { amount: 4000 });
    const receipt = await member.chargeCard(checkout);

    expect(
      await outcomes([send('made-up', other), send(undefined, other), send(receipt, other)]),
    ).toEqual(Array(3).fill('receipt_not_valid'));
    await send(receipt);
    await expect(send(receipt, other)).rejects.toMatchObject({ code: 'receipt_not_valid' });

    expect(await member.credit()).toBe(4000);
  });

  test('that arrives too late is refunded once, through a processor outage, and the player is told', async () => {
    const { member, checkout, send, books } = await startTopUp();
    const receipt = await member.chargeCard(checkout);
    backend.clock.advance({ minutes: 5 });

    expect(await outcomes([send(receipt), send(receipt)])).toEqual([
      'payment_refunded',
      'payment_refunded',
    ]);
    backend.processor.setDown(true);
    await backend.catchUp();
    expect(books().refunded).toEqual([]);
    backend.processor.setDown(false);
    await backend.catchUp();

    expect(books()).toEqual({ charged: [4000], refunded: [4000] });
    expect(await member.credit()).toBe(0);
    expect(await member.notices()).toMatchObject([{ kind: 'paymentRefunded', amount: 4000 }]);
  });

  test('can be sent again after the processor failed to verify it', async () => {
    const { member, checkout, send } = await startTopUp();
    const receipt = await member.chargeCard(checkout);
    backend.processor.setDown(true);
    await expect(send(receipt)).rejects.toMatchObject({ status: 503 });
    backend.processor.setDown(false);

    await send(receipt);

    expect(await member.credit()).toBe(4000);
  });

  test('that a killed app never sent is settled at the next start, for its payer alone', async () => {
    const { club, member, checkout } = await startTopUp();
    const receipts = [await member.chargeCard(checkout), 'made-up'];

    expect((await (await club.addMember()).call('restoreReceipts', { receipts })).items).toEqual(
      [],
    );
    expect((await member.call('restoreReceipts', { receipts })).items).toMatchObject([
      { status: 'succeeded' },
    ]);
    expect((await member.call('restoreReceipts', { receipts })).items).toEqual([]);
    expect(await member.credit()).toBe(4000);
  });

  test('is refused by a server that has no processor', async () => {
    const { club, member, checkout } = await startTopUp();
    const { url } = await backend.addServer({ gateway: undefined });
    const request = {
      clubId: club.id,
      id: checkout.id,
      method: 'card',
      receipt: await member.chargeCard(checkout),
    };

    await expect(
      call(url, 'payCheckout', request, { token: member.token() }),
    ).rejects.toMatchObject({ code: 'card_not_accepted' });
  });
});

test('credit cannot buy credit, and nor can a pack or a membership', async () => {
  const member = await (await createClub(backend)).addMember({ credit: 9000 });
  const { checkout } = await member.call('createTopUp', { amount: 4000 });

  const tries = ['credit', 'pack', 'membership'].map((method) => member.pay(checkout, method));

  expect(await outcomes(tries)).toEqual([
    'method_not_allowed',
    'method_not_allowed',
    'not_included',
  ]);
  expect(await member.credit()).toBe(9000);
});

describe('an Idempotency-Key', () => {
  test('makes repeats, even at once, return the first reply and add nothing', async () => {
    const member = await (await createClub(backend)).addMember();
    const topUp = () => member.call('createTopUp', { amount: 500 }, { key: 'one' });

    const replies = [...(await Promise.all([topUp(), topUp()])), await topUp()];

    const stored = await backend.db
      .selectFrom('checkouts')
      .select('id')
      .where('userId', '=', member.id)
      .execute();
    expect(stored).toHaveLength(1);
    expect(replies).toMatchObject(Array(3).fill({ checkout: stored[0] }));
  });

  test('keeps a refused move refused when a delayed attempt finds the slot free', async () => {
    const [member, rival] = await (await createClub(backend)).addMembers(2);
    const { id, courtId, version } = await member.book();
    const rivalBooking = await rival.book({ at: '2027-03-03 14:00' });
    const request = { id, courtId, start: rivalBooking.start, minutes: 60, version };
    const requestMove = () => member.call('rescheduleBooking', request, { key: 'one' });
    await expect(requestMove()).rejects.toMatchObject({ code: 'slot_taken' });

    await rival.call('cancelBooking', { id: rivalBooking.id });

    await expect(requestMove()).rejects.toMatchObject({ code: 'slot_taken' });
    expect(await member.call('getBooking', { id })).toMatchObject({ version });
  });

  test('belongs to one player and one request', async () => {
    const [first, second] = await (await createClub(backend)).addMembers(2);
    const topUp = (member, amount) => member.call('createTopUp', { amount }, { key: 'one' });
    const { checkout } = await topUp(first, 500);

    expect((await topUp(second, 500)).checkout.id).not.toBe(checkout.id);
    await expect(topUp(first, 900)).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});
