import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Database } from '../../database/connection';
import { clubAtRevision } from '../clubs/setup';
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

type SessionLoader = DataLoader<SessionKey, SessionState | undefined>;

async function querySessions(db: Database, keys: readonly SessionKey[]) {
  const sessionIds = keys.map((key) => key.sessionId);
  const clubIds = keys.map((key) => key.clubId);
  const { rows } = await sql<SessionState & { keyNumber: number }>`
    select key_number, received_generation,
      (select deletion_requested_at is not null from users
       where id = sessions.user_id) as is_deletion_requested,
      (select (select revision from clubs where id = keys.club_id) from club_memberships
       where club_id = keys.club_id and user_id = sessions.user_id and status = 'active') as revision
    from unnest(${sessionIds}::uuid[], ${clubIds}::uuid[])
      with ordinality as keys (session_id, club_id, key_number),
      lateral (select * from sessions where id = session_id limit 1) as sessions`.execute(db);
  const rowsByIndex = new Map(rows.map((row) => [row.keyNumber - 1, row]));
  return keys.map((_key, index) => rowsByIndex.get(index));
}

const sessionLoaders = new WeakMap<Database, SessionLoader>();

/** Requests that arrive in one event loop iteration share one query. No result is cached. */
function loadSession(db: Database, key: SessionKey): Promise<SessionState | undefined> {
  let loader = sessionLoaders.get(db);
  if (!loader) {
    loader = new DataLoader((keys) => querySessions(db, keys), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
    sessionLoaders.set(db, loader);
  }
  return loader.load(key);
}

/** Checks that the session still exists, and returns the user's state at `clubId`. */
export async function authorizeDevice(
  ctx: Context,
  bearer: Bearer,
  clubId: string | null = null,
): Promise<SessionState> {
  const session = await loadSession(ctx.db, { sessionId: bearer.sessionId, clubId });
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
