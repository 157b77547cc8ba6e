import { sql } from 'kysely';
import type { Check } from './check';

/** Balances stay in range and equal their ledgers, and the ledgers equal the payments. */
export const ledgerChecks: Check[] = [
  {
    problem: 'Credit is below zero',
    query: sql`select club_id, user_id from credit_entries group by 1, 2 having sum(amount) < 0`,
  },
  {
    problem: 'Credit differs from the sum of its entries',
    query: sql`select club_id, user_id
      from club_memberships left join credit_entries using (club_id, user_id)
      group by club_id, user_id, credit having credit <> coalesce(sum(amount), 0)`,
  },
  {
    problem: 'Stock is below zero',
    query: sql`select club_id, sku from variants where stock < 0`,
  },
  {
    problem: 'A pack is below zero, or above the sessions that it was sold with',
    query: sql`select club_id, id from packs where remaining not between 0 and sessions`,
  },
  {
    problem: "A pack's remaining sessions differ from its uses",
    query: sql`select club_id, id from packs where remaining <> sessions +
      (select coalesce(sum(change), 0) from pack_uses where pack_id = packs.id)`,
  },
  {
    problem: 'Refunds exceed their payment',
    query: sql`select payments.club_id, payments.id
      from payments join refunds on payment_id = payments.id
      group by payments.id having sum(refunds.amount) > payments.amount`,
  },
  {
    problem: "A payment's refunded total differs from its refunds",
    query: sql`select payments.club_id, payments.id
      from payments left join refunds on payment_id = payments.id
      group by payments.id having coalesce(sum(refunds.amount), 0) <> refunded`,
  },
  {
    problem: "A payment's credit entries differ from what it bought, took and gave back",
    query: sql`select club_id, id from (
        select club_id, id, amount from sales where kind = 'topup'
        union all select club_id, id, -amount from payments where method = 'credit'
        union all select club_id, payment_id, amount from refunds where destination = 'credit'
        union all select club_id, payment_id, -amount from credit_entries where payment_id is not null
      ) as movements group by 1, 2 having sum(amount) <> 0`,
  },
  {
    problem: "A payment's pack uses differ from what it took and gave back",
    query: sql`select club_id, id from (
        select club_id, id, -1 as change from payments where method = 'pack'
        union all select club_id, payment_id, 1 from refunds where destination = 'pack'
        union all select club_id, payment_id, -change from pack_uses
      ) as movements group by 1, 2 having sum(change) <> 0`,
  },
];
