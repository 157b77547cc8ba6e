import { refuse } from '@splitstep/shared/api/errors';
import { resourcesOf } from '@splitstep/shared/rules/slots';
import type { TimeRange } from '@splitstep/shared/utils/instant';
import { rangesAround } from '@splitstep/shared/utils/ranges';
import { claimTime, listClaims, lockResources, releaseTime } from '../claims/claims';
import type { ClubContext, ClubSetup } from '../core/context';
import { transact, type Tx } from '../core/transaction';

export interface Closure extends TimeRange {
  id: string;
  courtIds: string[];
  /** A note for the desk. Players never see it. */
  reason: string;
}

export const closureFields = [
  'id',
  'courtIds',
  'startsAt as start',
  'endsAt as end',
  'reason',
] as const;

/** These courts, and every court lined on one of them. */
export function groundOf(club: ClubSetup, courtIds: string[]): string[] {
  const ground = courtIds.flatMap((courtId) =>
    resourcesOf(club.courts.find(({ id }) => id === courtId) ?? refuse('unknown_court')),
  );
  return [...new Set(ground)];
}

const selectClosures = ({ db, club, now }: ClubContext) =>
  db
    .selectFrom('closures')
    .select(closureFields)
    .where('clubId', '=', club.id)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .orderBy('id');

/** Those that have not ended, soonest first. */
export const listClosures = (ctx: ClubContext): Promise<Closure[]> => selectClosures(ctx).execute();

/**
 * Has every closure claim whatever of its time is free. Whoever frees a program's or a closure's
 * time calls it, so that a closed court never opens through a hole.
 */
export async function sealClosures(tx: Tx<ClubContext>): Promise<void> {
  // The row lock excludes a closure that `reopenCourts` is deleting: nothing could free its claims.
  const closures = await selectClosures(tx).forShare().execute();
  for (const { id, courtIds, start, end } of closures) {
    const resourceIds = groundOf(tx.club, courtIds);
    await lockResources(tx, resourceIds);
    const claims = await listClaims(tx, { resourceIds, start, end });
    for (const resourceId of resourceIds) {
      const taken = claims.filter((claim) => claim.resourceId === resourceId);
      for (const gap of rangesAround({ start, end }, taken)) {
        await claimTime(tx, {
          ...gap,
          resourceIds: [resourceId],
          holderId: id,
          kind: 'closure',
          expiresAt: null,
        });
      }
    }
  }
}

/** Ends a closure. The bookings that it cancelled stay cancelled. */
export function reopenCourts(ctx: ClubContext, closureId: string): Promise<Closure> {
  return transact(ctx, async (tx) => {
    const closure = await tx.db
      .deleteFrom('closures')
      .where('id', '=', closureId)
      .where('clubId', '=', tx.club.id)
      .returning(closureFields)
      .executeTakeFirst();
    if (!closure) refuse('not_found');
    await lockResources(tx, groundOf(tx.club, closure.courtIds));
    await releaseTime(tx, closureId, 'all');
    await sealClosures(tx);
    return closure;
  });
}
