import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import { clubAtRevision } from '../clubs/setup';
import { batchQuery } from '../core/batchQuery';
import type { ClubSetup, Context } from '../core/context';
import type { Bearer } from './accessTokens';

interface SessionKey {
  sessionId: string;
  clubId: string | null;
}

interface SessionState {
  receivedGeneration: number;
  isDeletionRequested: boolean;
  /** The club's revision, or null if the user is not an active member. */
  revision: string | null;
}

const querySession = batchQuery<SessionKey, SessionState>({
  keyColumns: sql`"sessionId" uuid, "clubId" uuid`,
  buildQuery: () => sql`
    select received_generation, deletion_requested_at is not null as is_deletion_requested,
      (select revision from club_memberships join clubs on clubs.id = club_id
       where club_id = key."clubId" and user_id = users.id and status = 'active')
    from sessions join users on users.id = user_id
    where sessions.id = key."sessionId"`,
});

/** Checks that the session still exists, and returns the user's state at `clubId`. */
export async function authorizeDevice(
  ctx: Context,
  bearer: Bearer,
  clubId: string | null = null,
): Promise<SessionState> {
  const [session] = await querySession(ctx, { sessionId: bearer.sessionId, clubId });
  if (!session) refuse('unauthenticated');
  if (bearer.generation > session.receivedGeneration) {
    // The new tokens arrived, so from now on the old refresh token can only be a stolen copy.
    await ctx.db
      .updateTable('sessions')
      .set({ receivedGeneration: bearer.generation })
      .where('id', '=', bearer.sessionId)
      .where('receivedGeneration', '<', bearer.generation)
      .execute();
  }
  return session;
}

export async function authorizeMember(
  ctx: Context,
  bearer: Bearer,
  clubId: string,
): Promise<ClubSetup> {
  const { isDeletionRequested, revision } = await authorizeDevice(ctx, bearer, clubId);
  if (isDeletionRequested) refuse('deletion_requested');
  return clubAtRevision(ctx, clubId, revision ?? refuse('not_a_member'));
}
