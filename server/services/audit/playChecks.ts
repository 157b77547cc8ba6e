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
];
