import { sql, type RawBuilder } from 'kysely';
import type { Instant } from '@splitstep/shared/utils/instant';

export interface Check {
  /** Shown to the club's operator. */
  problem: string;
  /** Selects the club id and subject id of each violation. It can read the shared CTEs. */
  query: RawBuilder<unknown>;
}

/**
 * `sales` is every payment except unfulfilled ones that were refunded in full, with `net` as the
 * amount after refunds. `clock` has one row, whose `now` is the time of the audit.
 */
export const buildSharedCtes = (now: Instant) => sql`
  sales as not materialized (
    select payments.*, kind, subject_id, payments.amount - refunded as net
    from payments join checkouts on checkouts.id = checkout_id
    where not exists (select from refunds
      where payment_id = payments.id and reason = 'unfulfilled' and amount = payments.amount)
  ),
  clock as not materialized (select ${now}::timestamptz as now)`;
