import { hash, randomBytes } from 'node:crypto';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Tokens } from '@splitstep/shared/api/types';
import { addHours, addMinutes } from '@splitstep/shared/utils/instant';
import type { Context, ServerContext } from '../core/context';
import { revokeSockets } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { signAccessToken, type Bearer } from './accessTokens';
import { digest } from './digest';

const IDLE_DAYS = 180;
// A retry may still be on its way when the first reply lands.
const IN_FLIGHT_MINUTES = 1;
// How far back a reused token is still recognised as this device's.
const KEPT_GENERATIONS = 100;

const hashOf = (token: string) => hash('sha256', token, 'base64url');

async function issueTokens(
  tx: Tx<ServerContext>,
  bearer: Bearer,
  refreshToken: string,
): Promise<Tokens> {
  await tx.db
    .insertInto('refreshTokens')
    .values({
      tokenHash: hashOf(refreshToken),
      sessionId: bearer.sessionId,
      generation: bearer.generation,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { accessToken: signAccessToken(tx, bearer), refreshToken };
}

export async function startSession(tx: Tx<ServerContext>, userId: string): Promise<Tokens> {
  const bearer = await tx.db
    .insertInto('sessions')
    .values({ userId, rotatedAt: tx.now })
    .returning(['id as sessionId', 'userId', 'generation'])
    .executeTakeFirstOrThrow();
  return issueTokens(tx, bearer, randomBytes(32).toString('base64url'));
}

const lockSession = (tx: Tx, refreshToken: string) =>
  tx.db
    .selectFrom('sessions')
    .innerJoin('refreshTokens', 'sessionId', 'sessions.id')
    .select(['sessionId', 'userId', 'rotatedAt', 'receivedGeneration'])
    .select(['sessions.generation as latest', 'refreshTokens.generation as presented'])
    .where('tokenHash', '=', hashOf(refreshToken))
    .forUpdate('sessions')
    .executeTakeFirst();

async function endSession(
  tx: Tx,
  { userId, sessionId }: Omit<Bearer, 'generation'>,
): Promise<void> {
  await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  revokeSockets(tx, { userId, sessionId });
}

async function rotate(tx: Tx, { sessionId, generation }: Bearer): Promise<void> {
  await tx.db
    .updateTable('sessions')
    .set({ generation, rotatedAt: tx.now })
    .where('id', '=', sessionId)
    .execute();
  await tx.db
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .where('generation', '<', generation - KEPT_GENERATIONS)
    .execute();
}

/** A token's successor is derived from it, so a device whose reply was lost gets the same again. */
export async function refreshTokens(
  ctx: ServerContext,
  { refreshToken }: Input<'refreshTokens'>,
): Promise<Tokens> {
  const tokens = await transact(ctx, async (tx) => {
    const session = await lockSession(tx, refreshToken);
    if (!session) return undefined;
    const { latest, presented, receivedGeneration, rotatedAt } = session;
    const bearer = { ...session, generation: presented + 1 };
    const replyMayBeLost =
      receivedGeneration < latest || tx.now < addMinutes(rotatedAt, IN_FLIGHT_MINUTES);

    if (presented === latest) {
      await rotate(tx, bearer);
    } else if (bearer.generation !== latest || !replyMayBeLost) {
      await endSession(tx, session);
      return undefined;
    }
    return issueTokens(tx, bearer, digest(tx, 'refresh', refreshToken));
  });
  return tokens ?? refuse('unauthenticated');
}

export function signOut(ctx: Context, { refreshToken }: Input<'signOut'>) {
  return transact(ctx, async (tx) => {
    const session = await lockSession(tx, refreshToken);
    if (session) await endSession(tx, session);
    return {};
  });
}

export async function endIdleSessions({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('rotatedAt', '<', addHours(now, -24 * IDLE_DAYS))
    .execute();
}
