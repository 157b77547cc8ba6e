import { sql, type RawBuilder } from 'kysely';

export interface Check {
  problem: string;
  /** Selects the club's id and the id of each thing at fault. */
  faults: RawBuilder<unknown>;
}

/**
 * Every check can read `sales`: the payments that bought something, which leaves out charges that
 * came too late and went straight back. `net` is what the club still has of one.
 */
export const sales = sql`
  select payments.*, kind, subject_id, payments.amount - refunded as net
  from payments join checkouts on checkouts.id = checkout_id
  where not exists (select from refunds
    where payment_id = payments.id and reason = 'unfulfilled' and amount = payments.amount)`;
