import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPack, buyPlan, CATALOG, placeOrder } from '../../../../test/support/catalog';
import { createClinic } from '../../../../test/support/programs';
import { auditBooks, auditChecks } from '../audit';

const backend = await backendForFile();

// One club with one purchase of each kind. Every fault is rolled back, so the tests share it.
const { club, clinic } = await createClinic(backend, { capacity: 2 }, CATALOG);
const [owner, friend] = await club.addMembers(2, { credit: 10_000 });
await clinic.join(owner);
await clinic.join(friend);
const enrollment = await clinic.enrollmentOf(owner);
const packId = await buyPack(owner);
const subscriptionId = await buyPlan(friend);
const order = await placeOrder(owner, [{ sku: 'TEE-M', qty: 1 }], 'credit');
const packBooking = await owner.book({ at: '2027-03-03 12:00' }, 'pack');
const cancelledBooking = await owner.book({ at: '2027-03-03 14:00' });
await owner.call('cancelBooking', { id: cancelledBooking.id });
const splitBooking = await owner.book({ at: '2027-03-03 10:00', guestIds: [friend.id] });
await owner.call('splitCost', { id: splitBooking.id, ways: 2 });
const { checkout: shareCheckout } = await friend.call('takeShare', { id: splitBooking.id });
await friend.pay(shareCheckout);

const { paymentId: enrollmentPaymentId } = await backend.db
  .selectFrom('enrollments')
  .select('paymentId')
  .where('id', '=', enrollment.id)
  .executeTakeFirstOrThrow();

const FAULTS = [
  {
    problem: 'Credit is below zero',
    subject: owner.id,
    statements: [sql`update credit_entries set amount = -1 where user_id = ${owner.id}`],
  },
  {
    problem: 'Credit differs from the sum of its entries',
    subject: owner.id,
    statements: [sql`update club_memberships set credit = credit + 1 where user_id = ${owner.id}`],
  },
  {
    problem: 'Stock is below zero',
    subject: 'TEE-M',
    statements: [
      sql`alter table variants drop constraint variants_stock_check`,
      sql`update variants set stock = -1 where sku = 'TEE-M'`,
    ],
  },
  {
    problem: 'A pack is below zero, or above the sessions that it was sold with',
    subject: packId,
    statements: [
      sql`alter table packs drop constraint packs_check`,
      sql`update packs set remaining = -1`,
    ],
  },
  {
    problem: "A pack's remaining sessions differ from its uses",
    subject: packId,
    statements: [sql`update packs set remaining = sessions`],
  },
  {
    problem: 'Refunds exceed their payment',
    subject: cancelledBooking.paymentId,
    statements: [sql`update refunds set amount = amount + 1 where reason = 'cancelled'`],
  },
  {
    problem: "A payment's refunded total differs from its refunds",
    subject: cancelledBooking.paymentId,
    statements: [sql`delete from refunds where reason = 'cancelled'`],
  },
  {
    problem: "A payment's credit entries differ from what it bought, took and gave back",
    subject: order.paymentId,
    statements: [sql`delete from credit_entries where payment_id = ${order.paymentId}`],
  },
  {
    problem: "A payment's pack uses differ from what it took and gave back",
    subject: packBooking.paymentId,
    statements: [sql`delete from pack_uses`],
  },
  {
    problem: 'A paid checkout lacks its one payment of the right amount',
    subject: shareCheckout.id,
    statements: [sql`update checkouts set amount = amount + 1 where id = ${shareCheckout.id}`],
  },
  {
    problem: 'A payment has nothing to show for it',
    subject: order.paymentId,
    statements: [sql`delete from orders`],
  },
  {
    problem: 'A payment has nothing to show for it',
    subject: enrollmentPaymentId,
    statements: [sql`delete from enrollments where id = ${enrollment.id}`],
  },
  {
    problem: 'A pack is unpaid',
    subject: packId,
    statements: [sql`update checkouts set subject_id = gen_random_uuid() where kind = 'pack'`],
  },
  {
    problem: 'A membership is unpaid',
    subject: subscriptionId,
    statements: [
      sql`update checkouts set subject_id = gen_random_uuid() where kind = 'subscription'`,
    ],
  },
  {
    problem: 'An order is unpaid',
    subject: order.id,
    statements: [sql`update payments set refunded = amount where id = ${order.paymentId}`],
  },
  {
    problem: 'What the club has kept for a confirmed booking differs from its price',
    subject: cancelledBooking.id,
    statements: [sql`update bookings set status = 'confirmed' where id = ${cancelledBooking.id}`],
  },
  {
    problem: "What the club has kept of a friend's payments differs from their share",
    subject: splitBooking.id,
    statements: [sql`update booking_guests set share_paid = false`],
  },
  {
    problem: 'A program has more players than places',
    subject: clinic.id,
    statements: [sql`update programs set capacity = 1`],
  },
  {
    problem: "An enrolled player's payment was refunded, or was for something else",
    subject: enrollment.id,
    statements: [sql`update payments set refunded = amount where id = ${enrollmentPaymentId}`],
  },
  {
    problem: 'A confirmed booking overlaps another on its court or with its coach',
    subject: packBooking.id,
    statements: [
      sql`update bookings set starts_at = ${club.at('2027-03-03 10:30')}
        where id = ${packBooking.id}`,
    ],
  },
  {
    problem: "A confirmed booking's time is not reserved for it",
    subject: packBooking.id,
    statements: [sql`delete from claims where holder_id = ${packBooking.id}`],
  },
  {
    problem: "A program session's time is not reserved for it",
    subject: clinic.id,
    statements: [sql`delete from claims where kind = 'program'`],
  },
];

async function runAuditAfter(statements) {
  const transaction = await backend.db.startTransaction().execute();
  try {
    for (const statement of statements) await statement.execute(transaction);
    return await auditBooks({ ...backend.context(), db: transaction });
  } finally {
    await transaction.rollback().execute();
  }
}

test('reports nothing for consistent data', async () => {
  expect(await auditBooks(backend.context())).toEqual([]);
});

test.each(FAULTS)('reports $problem', async ({ problem, subject, statements }) => {
  const findings = await runAuditAfter(statements);

  expect(findings.filter((finding) => finding.problem === problem)).toEqual([
    { club: club.slug, problem, subject },
  ]);
});

test('every check has a fault in this file', () => {
  const listProblems = (items) => new Set(items.map(({ problem }) => problem));

  expect(listProblems(FAULTS)).toEqual(listProblems(auditChecks));
});
