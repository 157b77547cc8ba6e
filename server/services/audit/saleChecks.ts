import { sql } from 'kysely';
import type { Check } from './check';

/** Whatever a player holds was paid for, and whatever was paid for is held. */
export const saleChecks: Check[] = [
  {
    problem: 'A paid checkout lacks its one payment of the right amount',
    query: sql`select checkouts.club_id, checkouts.id
      from checkouts left join sales on checkout_id = checkouts.id
      where status = 'paid' group by checkouts.id
      having count(sales.id) <> 1 or bool_or(method <> 'pack' and sales.amount <> checkouts.amount)`,
  },
  {
    problem: 'A payment has nothing to show for it',
    query: sql`select sales.club_id, sales.id from sales join checkouts on checkouts.id = checkout_id
      where status <> 'paid' or not case
        when sales.kind in ('booking', 'move', 'share') then
          exists (select from bookings where id = sales.subject_id and payment_id is not null)
        when sales.kind in ('subscription', 'renewal') then
          exists (select from subscriptions where id = sales.subject_id)
        when sales.kind = 'pack' then exists (select from packs where id = sales.subject_id)
        when sales.kind = 'order' then exists (select from orders
          where id = sales.subject_id and payment_id = sales.id and (status <> 'refunded' or net = 0))
        when sales.kind = 'enrollment' then
          exists (select from enrollments where program_id = sales.subject_id and payment_id = sales.id)
        else sales.kind = 'topup' end`,
  },
  {
    problem: 'A pack is unpaid',
    query: sql`select club_id, id from packs
      where not exists (select from sales where subject_id = packs.id and net = price)`,
  },
  {
    problem: 'A membership is unpaid',
    query: sql`select club_id, id from subscriptions where not exists
      (select from sales where subject_id = subscriptions.id and kind = 'subscription')`,
  },
  {
    problem: 'An order is unpaid',
    query: sql`select club_id, id from orders where status in ('paid', 'ready', 'collected')
      and not exists (select from sales where subject_id = orders.id and net = total)`,
  },
];
