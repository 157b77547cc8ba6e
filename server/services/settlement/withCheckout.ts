import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import { compileQuery, type Placeholders, type Scope } from '../../database/compileQuery';
import type { ClubContext, PlayerContext } from '../core/context';
import { lockSubject, transact, type Tx } from '../core/transaction';
import { selectCheckouts, type StoredCheckout } from '../payments/checkouts';

export type CheckoutKey = Pick<StoredCheckout, 'id' | 'userId'>;

const queryCheckout = compileQuery((scope: Scope, { id }: Placeholders<{ id: string }>) =>
  selectCheckouts(scope).where('id', '=', id),
);

export async function findOwnCheckout(ctx: PlayerContext, id: string): Promise<StoredCheckout> {
  const [checkout] = await queryCheckout(ctx, { id });
  const isOwn = checkout?.userId === ctx.userId && checkout.clubId === ctx.club.id;
  return isOwn ? checkout : refuse('not_found');
}

/** Runs `work` as the buyer, on the checkout as it stands once its subject is locked. */
export function withCheckout<Result>(
  ctx: ClubContext,
  { id, userId }: CheckoutKey,
  work: (tx: Tx<PlayerContext>, checkout: StoredCheckout) => Promise<Result>,
): Promise<Result> {
  return transact({ ...ctx, userId }, async (tx) => {
    await lockSubject(
      tx,
      sql`(select subject_id from checkouts where id = ${id} and user_id = ${userId})`,
    );
    return work(tx, await findOwnCheckout(tx, id));
  });
}
