import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { CreditEntry } from '@splitstep/shared/api/types';
import type { PlayerContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';

interface CreditChange extends Pick<CreditEntry, 'amount' | 'reason'> {
  /** Null for credit added or taken at the desk. */
  paymentId: string | null;
}

/** Adds a ledger entry, whose amount is signed and not 0, and returns the new balance. */
export async function changeCredit(
  tx: Tx<PlayerContext>,
  { amount, reason, paymentId }: CreditChange,
): Promise<number> {
  const { rows } = await sql<{ credit: number }>`
    with member as (
      update club_memberships set credit = credit + ${amount}
      where club_id = ${tx.club.id} and user_id = ${tx.userId} and credit + ${amount} >= 0
      returning club_id, user_id, credit
    ), entry as (
      insert into credit_entries (club_id, user_id, amount, reason, payment_id, created_at)
      select club_id, user_id, ${amount}, ${reason}, ${paymentId}, ${tx.now} from member
    )
    select credit from member`.execute(tx.db);
  tellPlayers(tx, tx.club.id, [tx.userId], 'wallet');
  return rows[0]?.credit ?? refuse('not_enough_credit');
}
