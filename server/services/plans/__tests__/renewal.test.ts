import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPlan, CATALOG, COURT_PLAN } from '../../../../test/support/catalog';
import { createClub } from '../../../../test/support/club';
import { eraseAccount } from '../../departures/erasure';
import { updateSubscription } from '../autoRenew';
import { renewDueSubscriptions } from '../renewalSweep';

const backend = await backendForFile();
const { gateway } = backend.processor;

// The sweep covers every club, so a leftover subscription would consume the next test's declines.
afterEach(() => backend.db.updateTable('subscriptions').set({ status: 'cancelled' }).execute());

/** A member who buys the 29.00 monthly plan, by default on 1 March. */
async function createSubscriber({ method = 'card', credit = 0, plan = {}, boughtOn } = {}) {
  const club = await createClub(backend, { ...CATALOG, plans: [{ ...COURT_PLAN, ...plan }] });
  if (boughtOn) backend.clock.set(club.at(`${boughtOn} 09:00`));
  const member = await club.addMember({ credit });
  const id = await buyPlan(member, method);
  return {
    club,
    member,
    id,
    getSubscription: async () => (await member.call('getWallet')).subscriptions[0],
    getCardTotals: () => backend.processor.books(club.id),
    listNoticeKinds: async () => (await member.notices()).map(({ kind }) => kind),
    advanceToDate: (date) => backend.travel(club.at(`${date} 00:00`)),
  };
}

async function createPastDueSubscriber(options) {
  const subscriber = await createSubscriber(options);
  backend.processor.declineNext();
  await subscriber.advanceToDate('2027-04-01');
  return subscriber;
}

/** Runs the sweep at the start of 1 April with `chargeSavedCard` replaced. */
function runSweepWith(club, chargeSavedCard) {
  backend.clock.set(club.at('2027-04-01 00:00'));
  return renewDueSubscriptions({ ...backend.context(), gateway: { ...gateway, chargeSavedCard } });
}

/** Leaves the same state as a process that is killed after the processor has charged the card. */
async function chargeThenDisconnect(request) {
  await gateway.chargeSavedCard(request);
  throw new Error('Connection reset');
}

describe('automatic renewal', () => {
  test('charges nothing before the renewal date starts in the club', async () => {
    const { club, getCardTotals } = await createSubscriber();

    await backend.travel(club.at('2027-03-31 23:59'));

    expect(getCardTotals().charged).toEqual([2900]);
  });

  test('of a monthly plan from 31 January keeps the anniversary day', async () => {
    const { getSubscription, getCardTotals, advanceToDate } = await createSubscriber({
      boughtOn: '2027-01-31',
    });
    expect(await getSubscription()).toMatchObject({ renewsAt: '2027-02-28' });

    await advanceToDate('2027-02-28');
    expect(await getSubscription()).toMatchObject({ renewsAt: '2027-03-31' });
    await advanceToDate('2027-03-31');
    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-04-30' });
    expect(getCardTotals()).toEqual({ charged: [2900, 2900, 2900], refunded: [] });
  });

  test('of a yearly plan from 29 February is due on 28 February', async () => {
    const { getSubscription } = await createSubscriber({
      plan: { period: 'year' },
      boughtOn: '2028-02-29',
    });

    expect(await getSubscription()).toMatchObject({ renewsAt: '2029-02-28' });
  });

  test('uses credit when the plan was bought with credit and no card is saved', async () => {
    const { member, getSubscription, advanceToDate } = await createSubscriber({
      method: 'credit',
      credit: 6000,
    });

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
    expect(await member.credit()).toBe(200);
  });

  test('becomes past due when the credit is insufficient', async () => {
    const { member, getSubscription, advanceToDate } = await createSubscriber({
      method: 'credit',
      credit: 3000,
    });

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toMatchObject({ status: 'past_due' });
    expect(await member.credit()).toBe(100);
  });

  test('of a plan bought by card never takes credit, even without a processor', async () => {
    const { club, member, getSubscription } = await createSubscriber({ credit: 5000 });
    backend.clock.set(club.at('2027-04-01 00:00'));

    await renewDueSubscriptions({ ...backend.context(), gateway: undefined });

    expect(await getSubscription()).toMatchObject({ status: 'past_due' });
    expect(await member.credit()).toBe(5000);
  });

  test('of a free plan needs no processor', async () => {
    const { getSubscription, advanceToDate } = await createSubscriber({ plan: { price: 0 } });
    backend.processor.setDown(true);

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
  });

  test('charges one period after a server outage of several periods', async () => {
    const { getSubscription, getCardTotals, advanceToDate } = await createSubscriber();

    await advanceToDate('2027-05-10');
    await backend.catchUp();

    expect(await getSubscription()).toMatchObject({ renewsAt: '2027-06-01' });
    expect(getCardTotals().charged).toEqual([2900, 2900]);
  });

  test('stops when the club retires the plan', async () => {
    const { club, getSubscription, getCardTotals, advanceToDate } = await createSubscriber();
    await club.change({ plans: [] });

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toBeUndefined();
    expect(getCardTotals().charged).toEqual([2900]);
  });

  test('stops when every feature that the plan includes is switched off', async () => {
    const { club, getSubscription, getCardTotals, advanceToDate } = await createSubscriber({
      plan: { includes: ['ballMachine'] },
    });
    await club.change({ features: { ballMachine: false } });

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toBeUndefined();
    expect(getCardTotals().charged).toEqual([2900]);
  });

  test("waits for the renewal date in the club's new time zone", async () => {
    const { club, getCardTotals, advanceToDate } = await createSubscriber();
    await club.change({ timezone: 'America/Los_Angeles' });

    await backend.travel(club.at('2027-03-31 23:59'));
    expect(getCardTotals().charged).toEqual([2900]);
    await advanceToDate('2027-04-01');
    expect(getCardTotals().charged).toEqual([2900, 2900]);
  });

  test('is not switched on by a request that was authorized before the player left', async () => {
    const { club, member, id } = await createSubscriber();
    const authorizedContext = { ...club.context(), userId: member.id };
    await member.call('leaveClub');

    await expect(
      updateSubscription(authorizedContext, { clubId: club.id, id, autoRenew: true }),
    ).rejects.toMatchObject({ code: 'not_a_member' });
  });
});

describe('a renewal is charged exactly once', () => {
  test('when two processes sweep concurrently', async () => {
    const { club, getSubscription, getCardTotals } = await createSubscriber();
    const secondServer = await backend.addServer();
    backend.clock.set(club.at('2027-04-01 00:00'));

    await Promise.all([
      renewDueSubscriptions(backend.context()),
      renewDueSubscriptions(secondServer.context()),
    ]);
    await secondServer.close();

    expect(await getSubscription()).toMatchObject({ renewsAt: '2027-05-01' });
    expect(getCardTotals()).toEqual({ charged: [2900, 2900], refunded: [] });
  });

  test('when the process stops after the charge and restarts days later', async () => {
    const { club, getSubscription, getCardTotals, advanceToDate } = await createSubscriber();
    await runSweepWith(club, chargeThenDisconnect);

    await advanceToDate('2027-04-10');

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
    expect(getCardTotals()).toEqual({ charged: [2900, 2900], refunded: [] });
  });

  test('when a second process resumes a charge that has timed out in the first', async () => {
    const { club, getSubscription, getCardTotals } = await createSubscriber();

    await runSweepWith(club, async (request) => {
      await backend.travel({ minutes: 5 });
      return gateway.chargeSavedCard(request);
    });

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
    expect(getCardTotals()).toEqual({ charged: [2900, 2900], refunded: [] });
  });

  test('when the daily retry comes due during a manual payment', async () => {
    const { club, member, id, getCardTotals } = await createPastDueSubscriber();
    backend.clock.set(club.at('2027-04-01 23:59'));
    const { checkout } = await member.call('renewSubscription', { id });

    await backend.travel({ minutes: 2 });
    await member.pay(checkout);
    await backend.travel({ minutes: 10 });

    expect(getCardTotals()).toEqual({ charged: [2900, 2900], refunded: [] });
  });
});

describe('during the call to the processor', () => {
  test('no transaction is open', async () => {
    const { club } = await createSubscriber();
    let openTransactions;

    await runSweepWith(club, async (request) => {
      openTransactions = await sql`select pid from pg_stat_activity
        where datname = current_database() and state = 'idle in transaction'`.execute(backend.db);
      return gateway.chargeSavedCard(request);
    });

    expect(openTransactions.rows).toEqual([]);
  });

  test('an outage does not make the subscription past due', async () => {
    const { getSubscription, listNoticeKinds, advanceToDate } = await createSubscriber();
    backend.processor.setDown(true);

    await advanceToDate('2027-04-01');

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-04-01' });
    expect(await listNoticeKinds()).toEqual([]);
  });

  test('a manual payment is refused', async () => {
    const { member, id, advanceToDate } = await createPastDueSubscriber();
    backend.processor.setDown(true);
    await advanceToDate('2027-04-02');

    await expect(member.call('renewSubscription', { id })).rejects.toMatchObject({
      code: 'renewal_under_way',
    });
  });

  test('switching auto-renew off refunds the charge and ends the plan', async () => {
    const { club, member, id, getSubscription, getCardTotals } = await createSubscriber();

    await runSweepWith(club, async (request) => {
      await member.call('updateSubscription', { id, autoRenew: false });
      return gateway.chargeSavedCard(request);
    });
    await backend.catchUp();

    expect(await getSubscription()).toBeUndefined();
    expect(getCardTotals()).toEqual({ charged: [2900, 2900], refunded: [2900] });
  });
});

describe('a declined renewal', () => {
  test('makes the subscription past due and notifies the player', async () => {
    const { member, getSubscription } = await createPastDueSubscriber();

    expect(await getSubscription()).toMatchObject({ status: 'past_due', renewsAt: '2027-04-01' });
    expect(await member.notices()).toMatchObject([
      { kind: 'renewalFailed', title: COURT_PLAN.name },
    ]);
  });

  test('is retried on the next day, and not before', async () => {
    const { club, getSubscription, advanceToDate } = await createPastDueSubscriber();

    await backend.travel(club.at('2027-04-01 23:59'));
    expect(await getSubscription()).toMatchObject({ status: 'past_due' });
    await advanceToDate('2027-04-02');
    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
  });

  test('cannot be paid manually while every feature that it includes is switched off', async () => {
    const { club, member, id } = await createPastDueSubscriber({
      plan: { includes: ['ballMachine'] },
    });
    await club.change({ features: { ballMachine: false } });

    await expect(member.call('renewSubscription', { id })).rejects.toMatchObject({
      code: 'feature_off',
    });
  });

  test('can be paid manually with credit', async () => {
    const { member, id, getSubscription } = await createPastDueSubscriber({ credit: 2900 });
    const { checkout } = await member.call('renewSubscription', { id });

    await member.pay(checkout, 'credit');

    expect(await getSubscription()).toMatchObject({ status: 'active', renewsAt: '2027-05-01' });
    expect(await member.credit()).toBe(0);
  });

  test('cancels the subscription after 7 days, with one notice of the failure', async () => {
    const { getSubscription, getCardTotals, listNoticeKinds, advanceToDate } =
      await createPastDueSubscriber();
    for (const day of ['02', '03', '04', '05', '06', '07']) {
      backend.processor.declineNext();
      await advanceToDate(`2027-04-${day}`);
    }
    expect(await getSubscription()).toMatchObject({ status: 'past_due' });

    await advanceToDate('2027-04-08');

    expect(await getSubscription()).toBeUndefined();
    expect(await listNoticeKinds()).toEqual(['renewalFailed', 'planEnded']);
    expect(getCardTotals().charged).toEqual([2900]);
  });

  test('ends the subscription immediately when auto-renew is switched off', async () => {
    const { member, id, getSubscription, getCardTotals } = await createPastDueSubscriber();

    await member.call('updateSubscription', { id, autoRenew: false });
    await backend.catchUp();

    expect(await getSubscription()).toBeUndefined();
    expect(getCardTotals().charged).toEqual([2900]);
  });
});

test('a renewal charge that settles after erasure does not save the card again', async () => {
  const { club, member } = await createSubscriber();
  await runSweepWith(club, chargeThenDisconnect);
  await eraseAccount(backend.context(), member.id);

  await backend.travel({ minutes: 5 });

  const memberships = await backend.db
    .selectFrom('clubMemberships')
    .select('savedCard')
    .where('userId', '=', member.id)
    .execute();
  expect(memberships).toEqual([{ savedCard: null }]);
});
