import { sql } from 'kysely';
import type { Check } from './check';

/** Bookings, shares and program places are sold at their price and within capacity. */
export const playChecks: Check[] = [
  {
    // A move adds a payment or a refund, and a share is refunded to the owner as it is paid.
    problem: 'What the club has kept for a confirmed booking differs from its price',
    query: sql`select bookings.club_id, bookings.id
      from bookings left join sales on subject_id = bookings.id
      where status = 'confirmed' group by bookings.id
      having case when paid_with = 'pack'
        then count(*) filter (where method = 'pack' and refunded = 0) <> 1
        else sum(net) is distinct from price end`,
  },
  {
    problem: "What the club has kept of a friend's payments differs from their share",
    query: sql`select club_id, booking_id from (
        select bookings.club_id, booking_id, user_id, price / coalesce(split_ways, 1) as amount
        from booking_guests join bookings on bookings.id = booking_id
        where share_paid and bookings.status = 'confirmed'
        union all
        select bookings.club_id, bookings.id, user_id, -net
        from sales join bookings on bookings.id = subject_id
        where kind = 'share' and bookings.status = 'confirmed'
      ) as shares group by club_id, booking_id, user_id having sum(amount) <> 0`,
  },
  {
    problem: 'A program has more players than places',
    query: sql`select programs.club_id, programs.id
      from programs join enrollments on program_id = programs.id and status = 'enrolled'
      group by programs.id having count(*) > capacity`,
  },
  {
    problem: "An enrolled player's payment was refunded, or was for something else",
    query: sql`select enrollments.club_id, enrollments.id
      from enrollments join payments on payments.id = payment_id
        join checkouts on checkouts.id = checkout_id
      where enrollments.status = 'enrolled'
        and (refunded > 0 or subject_id <> program_id or payments.user_id <> enrollments.user_id)`,
  },
];
