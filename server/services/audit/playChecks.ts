import { sql } from 'kysely';
import type { Check } from './check';

/** Time and places are sold once, and at their price. */
export const playChecks: Check[] = [
  {
    // A move adds a payment or a refund, and a share is refunded to the owner as it is paid.
    problem: 'What the club has kept for a confirmed booking differs from its price',
    faults: sql`select bookings.club_id, bookings.id
      from bookings left join sales on subject_id = bookings.id
      where status = 'confirmed' group by bookings.id
      having case when paid_with = 'pack'
        then count(*) filter (where method = 'pack' and refunded = 0) <> 1
        else sum(net) is distinct from price end`,
  },
  {
    problem: 'A program has more players than places',
    faults: sql`select programs.club_id, programs.id
      from programs join enrollments on program_id = programs.id and status = 'enrolled'
      group by programs.id having count(*) > capacity`,
  },
  {
    problem: "An enrolled player's payment was refunded, or was for something else",
    faults: sql`select enrollments.club_id, enrollments.id
      from enrollments join payments on payments.id = payment_id
        join checkouts on checkouts.id = checkout_id
      where enrollments.status = 'enrolled'
        and (refunded > 0 or subject_id <> program_id or payments.user_id <> enrollments.user_id)`,
  },
];
