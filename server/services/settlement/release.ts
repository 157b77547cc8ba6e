import { sql } from 'kysely';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { loadClub } from '../clubs/setup';
import type { Context, PlayerContext } from '../core/context';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import type { Tx } from '../core/transaction';
import {
  closeCheckout,
  describeCheckout,
  selectCheckouts,
  type StoredCheckout,
} from '../payments/checkouts';
import { sellers } from './sellers';
import { findOwnCheckout, withCheckout } from './withCheckout';

/** The caller holds the subject's lock. */
export async function releaseIfOpen(
  tx: Tx<PlayerContext>,
  checkout: StoredCheckout,
): Promise<StoredCheckout> {
  if (checkout.status !== 'open') return checkout;
  const released = await closeCheckout(tx, checkout, 'released');
  await sellers[checkout.kind].release?.(tx, released);
  return released;
}

export async function releaseCheckout(
  ctx: PlayerContext,
  { id }: Input<'releaseCheckout'>,
): Promise<Reply<'releaseCheckout'>> {
  const checkout = await withCheckout(ctx, await findOwnCheckout(ctx, id), releaseIfOpen);
  return { checkout: describeCheckout(checkout) };
}

export async function releaseLapsedCheckouts(ctx: Context): Promise<void> {
  const lapsed = await selectCheckouts(ctx)
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '<=', ctx.now)
    .orderBy('expiresAt')
    .limit(SWEEP_BATCH)
    .execute();
  await sweepEach(ctx, lapsed, async (checkout) =>
    withCheckout({ ...ctx, club: await loadClub(ctx, checkout.clubId) }, checkout, releaseIfOpen),
  );
}
