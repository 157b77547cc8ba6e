import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Checkout, CheckoutKind } from '@splitstep/shared/api/types';
import { HOLD_MINUTES, MAX_AMOUNT } from '@splitstep/shared/api/values';
import { addMinutes } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Placeholders,
  type PlayerScope,
  type Scope,
} from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import { lockMember } from '../clubs/membership';
import type { Context, PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';

const MAX_HOLDS = 3;

/** The kinds that keep something from other players while they are unpaid. */
const HOLDING_KINDS: CheckoutKind[] = ['booking', 'move', 'share', 'enrollment', 'order'];

const columns = [
  'id',
  'clubId',
  'kind',
  'subjectId',
  'label',
  'playAt',
  'amount',
  'currency',
  'status',
  'expiresAt',
  'packType',
  'included',
] as const;

export interface StoredCheckout extends Checkout {
  userId: string;
  details: unknown;
}

interface Sale
  extends
    Pick<Checkout, 'kind' | 'subjectId' | 'label' | 'amount'>,
    Partial<Pick<Checkout, 'playAt' | 'packType' | 'included' | 'expiresAt'>> {
  /** Handed back to the seller when the checkout is paid or released. No personal data. */
  details?: object;
}

type NewCheckout = Omit<Checkout, 'id' | 'clubId' | 'status'> & { details: string };

const insertCheckout = compileQuery(
  ({ db, club, userId, now }: PlayerScope, checkout: Placeholders<NewCheckout>) =>
    db
      .insertInto('checkouts')
      .values({ ...checkout, clubId: club.id, userId, createdAt: now })
      .returning(columns)
      .returning(
        sql<number>`(select count(*) from checkouts
          where user_id = ${userId} and club_id = ${club.id} and status = 'open'
            and expires_at > ${now} and kind = any(${HOLDING_KINDS}))`.as('earlierHolds'),
      ),
);

/** Locks the member. The caller then reserves what it sells until the checkout's `expiresAt`. */
export async function openCheckout(tx: Tx<PlayerContext>, sale: Sale): Promise<Checkout> {
  if (sale.amount > MAX_AMOUNT) refuse('too_large');
  await lockMember(tx);
  const { earlierHolds, ...checkout } = getOnlyRow(
    await insertCheckout(tx, {
      kind: sale.kind,
      subjectId: sale.subjectId,
      label: sale.label,
      amount: sale.amount,
      currency: tx.club.policy.currency,
      playAt: sale.playAt ?? null,
      packType: sale.packType ?? null,
      included: sale.included ?? false,
      details: JSON.stringify(sale.details),
      expiresAt: sale.expiresAt ?? addMinutes(tx.now, HOLD_MINUTES),
    }),
  );
  if (HOLDING_KINDS.includes(sale.kind) && earlierHolds >= MAX_HOLDS) {
    refuse('too_many_holds', { limit: MAX_HOLDS });
  }
  return checkout;
}

export const selectCheckouts = ({ db }: Scope) =>
  db.selectFrom('checkouts').select(columns).select(['userId', 'details']);

export const describeCheckout = ({ userId, details, ...checkout }: StoredCheckout): Checkout =>
  checkout;

/** The subject's checkouts that can still be paid. */
export const listOpenCheckouts = (ctx: Context, subjectId: string): Promise<StoredCheckout[]> =>
  selectCheckouts(ctx)
    .where('subjectId', '=', subjectId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', ctx.now)
    .execute();

/**
 * For a seller that withdraws what it had on sale and frees it itself, under the subject's lock.
 * A card payment that still arrives is refunded.
 */
export async function voidCheckouts(
  tx: Tx,
  match: { subjectId: string; kind?: CheckoutKind; userId?: string },
): Promise<void> {
  await tx.db
    .updateTable('checkouts')
    .set({ status: 'released' })
    .where((eb) => eb.and({ ...match, status: 'open' }))
    .execute();
}

export async function closeCheckout(
  tx: Tx,
  checkout: StoredCheckout,
  status: 'paid' | 'released',
): Promise<StoredCheckout> {
  await tx.db.updateTable('checkouts').set({ status }).where('id', '=', checkout.id).execute();
  return { ...checkout, status };
}
