import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import { clubAtRevision } from '../clubs/setup';
import type { ClubSetup, Context } from '../core/context';
import type { Bearer } from './accessTokens';

interface Standing {
  receivedGeneration: number;
  isLeaving: boolean;
  revision: string | null;
}

/** One query: the device is still signed in, and how its player stands with the club. */
export async function authorizeDevice(
  ctx: Context,
  bearer: Bearer,
  clubId: string | null = null,
): Promise<Standing> {
  const { rows } = await sql<Standing>`
    select received_generation, deletion_requested_at is not null as is_leaving,
      (select revision from club_memberships join clubs on clubs.id = club_id
       where club_id = ${clubId} and user_id = users.id and status = 'active')
    from sessions join users on users.id = user_id
    where sessions.id = ${bearer.sessionId}`.execute(ctx.db);
  const standing = rows[0] ?? refuse('unauthenticated');
  if (bearer.generation > standing.receivedGeneration) {
    // The new tokens arrived, so from now on the old refresh token can only be a stolen copy.
    await ctx.db
      .updateTable('sessions')
      .set({ receivedGeneration: bearer.generation })
      .where('id', '=', bearer.sessionId)
      .where('receivedGeneration', '<', bearer.generation)
      .execute();
  }
  return standing;
}

export async function authorizeMember(
  ctx: Context,
  bearer: Bearer,
  clubId: string,
): Promise<ClubSetup> {
  const { isLeaving, revision } = await authorizeDevice(ctx, bearer, clubId);
  if (isLeaving) refuse('deletion_requested');
  return clubAtRevision(ctx, clubId, revision ?? refuse('not_a_member'));
}
