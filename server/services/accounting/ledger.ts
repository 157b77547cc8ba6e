import { sql } from 'kysely';
import { getDayRange, type LocalDate } from '@splitstep/shared/utils/clubTime';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { ClubContext } from '../core/context';

export interface LedgerEntry {
  id: string;
  createdAt: Instant;
  type: 'payment' | 'refund' | 'desk credit';
  method: 'card' | 'credit' | 'pack' | 'desk';
  /** In minor units. Negative for a refund or a deduction. */
  amount: number;
  creditChange: number;
  status: string;
  memberName: string;
  checkoutKind: string | null;
  checkoutLabel: string | null;
  paymentId: string | null;
  providerRef: string | null;
}

/** Every non-zero payment, refund and desk credit, oldest first. `from` and `to` are inclusive. */
export async function listLedgerEntries(
  { db, club }: ClubContext,
  { from, to }: { from?: LocalDate; to?: LocalDate },
): Promise<LedgerEntry[]> {
  const start = from ? getDayRange(from, club.timezone).start : '-infinity';
  const end = to ? getDayRange(to, club.timezone).end : 'infinity';
  const { rows } = await sql<LedgerEntry>`
    with entries as (
      select payments.id, payments.seq, payments.club_id, payments.user_id,
        payments.id as payment_id, payments.created_at, 'payment' as type, method::text,
        payments.amount, coalesce(credit.amount, 0) as credit_change, 'succeeded' as status
      from payments left join credit_entries credit
        on credit.club_id = payments.club_id and payment_id = payments.id and reason <> 'refund'
      union all
      select refunds.id, refunds.seq, refunds.club_id, user_id,
        payment_id, refunds.created_at, 'refund', destination::text,
        -refunds.amount, case destination when 'credit' then refunds.amount else 0 end, status::text
      from refunds join payments on payments.id = payment_id
      union all
      select id, seq, club_id, user_id,
        null, created_at, 'desk credit', 'desk',
        amount, amount, 'succeeded'
      from credit_entries where payment_id is null
    )
    select entries.*, users.name as member_name, checkouts.kind as checkout_kind,
      checkouts.label as checkout_label, provider_ref
    from entries
      join users on users.id = entries.user_id
      left join payments on payments.id = entries.payment_id
      left join checkouts on checkouts.id = payments.checkout_id
    where entries.club_id = ${club.id} and entries.amount <> 0
      and entries.created_at >= ${start} and entries.created_at < ${end}
    order by entries.created_at, entries.type, entries.seq`.execute(db);
  return rows;
}
