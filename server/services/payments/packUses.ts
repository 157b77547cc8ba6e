import { refuse } from '@splitstep/shared/api/errors';
import type { Checkout } from '@splitstep/shared/api/types';
import { packCovers } from '@splitstep/shared/rules/paymentMethods';
import type { ClubContext, PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';

/** The named pack, or else the one that expires first, if it can pay the checkout. */
export async function lockPackFor(tx: Tx<PlayerContext>, checkout: Checkout, packId?: string) {
  const packs = await tx.db
    .selectFrom('packs')
    .select(['id', 'appliesTo', 'remaining', 'expiresAt', 'price', 'sessions'])
    .where('clubId', '=', tx.club.id)
    .where('userId', '=', tx.userId)
    .where('remaining', '>', 0)
    .orderBy('expiresAt')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const usable = packs.filter((pack) => packCovers(pack, checkout, tx.club.timezone));
  return usable.find((pack) => !packId || pack.id === packId) ?? refuse('pack_not_valid');
}

export async function recordPackUse(
  tx: Tx<ClubContext>,
  use: { packId: string; paymentId: string; change: -1 | 1 },
): Promise<void> {
  await tx.db
    .insertInto('packUses')
    .values({ ...use, clubId: tx.club.id, createdAt: tx.now })
    .execute();
  await tx.db
    .updateTable('packs')
    .set((eb) => ({ remaining: eb('remaining', '+', use.change) }))
    .where('id', '=', use.packId)
    .execute();
}

export async function returnPackSession(tx: Tx<ClubContext>, paymentId: string): Promise<void> {
  const { packId } = await tx.db
    .selectFrom('packUses')
    .select('packId')
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  await recordPackUse(tx, { packId, paymentId, change: 1 });
}
