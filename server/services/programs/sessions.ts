import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Instant } from '@splitstep/shared/utils/instant';
import { isAnyOf } from '../../database/expressions';
import { describeTime } from '../../i18n/describeTime';
import { claimTime, listClaims, lockResources, releaseTime } from '../claims/claims';
import type { ClubContext, Context } from '../core/context';
import type { Tx } from '../core/transaction';
import type { DatedSession } from './schedule';

export interface Session extends DatedSession {
  id: string;
  publishedAt: Instant;
}

export const listSessions = ({ db }: Context, programId: string): Promise<Session[]> =>
  db
    .selectFrom('programSessions')
    .select(['id', 'startsAt as start', 'endsAt as end', 'publishedAt'])
    .select(['courtIds', 'coachId', 'resourceIds'])
    .where('programId', '=', programId)
    .orderBy('startsAt')
    .orderBy('seq')
    .execute();

/** A session is known by its time. One that is over keeps the courts that it was played on. */
export function compareSessions(stored: Session[], wanted: DatedSession[], now: Instant) {
  const unmatched = new Set(stored);
  const added: Session[] = [];
  const relocated: Session[] = [];
  for (const session of wanted) {
    const match = stored.find(
      (one) => one.start === session.start && one.end === session.end && unmatched.has(one),
    );
    if (!match) {
      added.push({ ...session, id: randomUUID(), publishedAt: now });
      continue;
    }
    unmatched.delete(match);
    const updated = { ...match, ...session };
    if (match.end > now && !isDeepStrictEqual(match, updated)) relocated.push(updated);
  }
  return { added, relocated, removed: [...unmatched] };
}

export async function removeSessions(tx: Tx<ClubContext>, sessions: Session[]): Promise<void> {
  const ids = sessions.map(({ id }) => id);
  for (const id of ids) await releaseTime(tx, id, 'all');
  await tx.db.deleteFrom('programSessions').where(isAnyOf('id', ids)).execute();
}

export async function saveSession(
  tx: Tx<ClubContext>,
  programId: string,
  { start, end, ...session }: Session,
): Promise<void> {
  const { courtIds, coachId, resourceIds } = session;
  await tx.db
    .insertInto('programSessions')
    .values({ ...session, clubId: tx.club.id, programId, startsAt: start, endsAt: end })
    .onConflict((on) => on.column('id').doUpdateSet({ courtIds, coachId, resourceIds }))
    .execute();
}

const inTheWay = { booking: 'a booking', program: 'another session', closure: 'a closure' };

/** Claims the session's courts and coach if it is still ahead, or says what is in its way. */
export async function claimSession(
  tx: Tx<ClubContext>,
  session: Session,
): Promise<string | undefined> {
  if (session.end <= tx.now || session.resourceIds.length === 0) return undefined;
  await lockResources(tx, session.resourceIds);
  const [other] = await listClaims(tx, session);
  if (!other) {
    await claimTime(tx, { ...session, holderId: session.id, kind: 'program', expiresAt: null });
    return undefined;
  }
  const resource = [...tx.club.courts, ...tx.club.coaches].find(
    ({ id }) => id === other.resourceId,
  );
  return (
    `its session on ${describeTime(session, tx.club.timezone)} needs ${resource?.name}, ` +
    `which has ${inTheWay[other.kind]} on ${describeTime(other, tx.club.timezone)}`
  );
}
