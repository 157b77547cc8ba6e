import type { DeletionEffect } from '@splitstep/shared/api/types';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import { compileQuery, type UserScope } from '../../database/compileQuery';
import { listPaidShares } from '../bookings/shares';
import { previewUpcomingCancellations } from '../bookings/upcoming';
import { clubAtRevision } from '../clubs/setup';
import type { ClubSetup, Context, PlayerContext } from '../core/context';
import { revokeSockets } from '../core/signals';
import type { Tx } from '../core/transaction';
import { listEnrollments } from '../programs/withdraw';
import { getWallet } from '../wallet/wallet';
import { cancelCommitments } from './commitments';

const queryJoinedClubs = compileQuery(({ db, userId }: UserScope) =>
  db
    .selectFrom('clubMemberships')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubId', 'revision'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .orderBy('name'),
);

/** Includes clubs that the user has left, where credit and packs may remain. */
async function listJoinedClubs(ctx: Context, userId: string): Promise<ClubSetup[]> {
  const rows = await queryJoinedClubs({ ...ctx, userId });
  const clubs: ClubSetup[] = [];
  for (const { clubId, revision } of rows) clubs.push(await clubAtRevision(ctx, clubId, revision));
  return clubs;
}

async function getDeletionEffect(ctx: PlayerContext): Promise<DeletionEffect> {
  const { club } = ctx;
  const cancellations = await previewUpcomingCancellations(ctx, 'owner');
  const shares = await listPaidShares(ctx);
  const enrollments = await listEnrollments(ctx);
  const { credit, packs, subscriptions } = await getWallet(ctx);
  const today = dateAt(ctx.now, club.timezone);
  return {
    club: { id: club.id, name: club.name, timezone: club.timezone, currency: club.policy.currency },
    bookings: cancellations.map(({ booking: { id, courtName, start }, refund }) => ({
      id,
      title: courtName,
      start,
      refund,
    })),
    shares: shares.map(({ booking: { id, courtName, start }, amount }) => ({
      id,
      title: courtName,
      start,
      amount,
    })),
    programs: enrollments.map(({ programId, title, refund }) => ({ id: programId, title, refund })),
    plans: subscriptions.filter(({ autoRenew }) => autoRenew).map(({ id, name }) => ({ id, name })),
    packs: packs
      .filter(({ remaining, expiresAt }) => remaining > 0 && expiresAt >= today)
      .map(({ id, name, remaining }) => ({ id, name, remaining })),
    credit,
  };
}

const hasEffect = ({ bookings, shares, programs, plans, packs, credit }: DeletionEffect): boolean =>
  credit > 0 || [bookings, shares, programs, plans, packs].some((items) => items.length > 0);

/** Lists what `closeAccount` would cancel or leave unsettled. Unaffected clubs are omitted. */
export async function listDeletionEffects(ctx: Context, userId: string): Promise<DeletionEffect[]> {
  const effects: DeletionEffect[] = [];
  for (const club of await listJoinedClubs(ctx, userId)) {
    effects.push(await getDeletionEffect({ ...ctx, club, userId }));
  }
  return effects.filter(hasEffect);
}

/** Marks the account for deletion, cancels its commitments at every club and ends its sessions. */
export async function closeAccount(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: tx.now })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  revokeSockets(tx, { userId });
  for (const club of await listJoinedClubs(tx, userId)) {
    await cancelCommitments({ ...tx, club, userId }, 'player');
  }
}
