// Players retry every request until it is answered, so each table must equal what they were told:
// a missing row is a lost write, and an unexpected row is a duplicate.
import { sql, type RawBuilder } from 'kysely';
import { sum } from '@splitstep/shared/utils/money';
import type { ExpectedState } from '../players/expectedState';
import { VARIANTS } from '../scenario';
import type { Check } from './check';
import { diffRows } from './diffRows';

/** `query` selects `user_id` and the fields of the rows that `listExpectedRows` returns. */
const createTableCheck =
  (query: RawBuilder<object>, listExpectedRows: (expected: ExpectedState) => object[]): Check =>
  async ({ backend, players }) => {
    const expectedRows = players.flatMap(({ id: userId, expected }) =>
      listExpectedRows(expected).map((row) => ({ ...row, userId })),
    );
    return diffRows(expectedRows, (await query.execute(backend.db)).rows);
  };

const toStatusRows = (statuses: Map<string, string>) =>
  [...statuses].map(([id, status]) => ({ id, status }));

export const checkBookings = createTableCheck(
  sql`select owner_id as user_id, id, status, court_id, starts_at as start, ends_at as "end", price
    from bookings`,
  ({ bookings }) =>
    [...bookings.values()].map(({ id, status, courtId, start, end, price }) => ({
      id,
      status,
      courtId,
      start,
      end,
      price,
    })),
);

export const checkEnrollments = createTableCheck(
  sql`select user_id, id,
      case when status in ('waitlisted', 'offered') then 'queued' else status::text end as status
    from enrollments`,
  ({ enrollmentStatuses }) => toStatusRows(enrollmentStatuses),
);

export const checkOrders = createTableCheck(
  sql`select user_id, id, status, total from orders`,
  ({ orders }) => [...orders.values()].map(({ id, status, total }) => ({ id, status, total })),
);

export const checkCheckouts = createTableCheck(
  sql`select user_id, id, status from checkouts`,
  ({ checkoutStatuses }) => toStatusRows(checkoutStatuses),
);

export const checkPayments = createTableCheck(
  sql`select user_id, checkout_id, method, amount from payments`,
  ({ payments }) => payments,
);

export const checkBalances = createTableCheck(
  sql`select user_id, credit,
      (select coalesce(sum(remaining), 0) from packs where user_id = member.user_id) as pack_sessions,
      (select coalesce(sum(refunds.amount), 0) from refunds join payments on payments.id = payment_id
        where user_id = member.user_id and destination = 'card') as refunded_to_card
    from club_memberships as member`,
  ({ credit, packSessions, refundedToCard }) => [{ credit, packSessions, refundedToCard }],
);

export const checkStock: Check = async ({ backend, players }) => {
  const soldLines = players
    .flatMap(({ expected }) => [...expected.orders.values()])
    .filter(({ status }) => status === 'paid')
    .flatMap(({ lines }) => lines);
  const expectedRows = VARIANTS.map(({ sku, stock }) => ({
    sku,
    stock: stock - sum(soldLines.filter((line) => line.sku === sku).map(({ qty }) => qty)),
  }));
  const actualRows = await backend.db.selectFrom('variants').select(['sku', 'stock']).execute();
  return diffRows(expectedRows, actualRows);
};
