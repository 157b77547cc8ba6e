import { sql, type SqlBool } from 'kysely';
import { describeTime } from '../../i18n/describeTime';
import type { ClubContext, ClubSetup } from '../core/context';

/** Each stretch of time that a booking, a hold, a pending move or a closure still has ahead. */
export async function listTakenTime({ db, club, now }: ClubContext) {
  const rows = await db
    .selectFrom('claims')
    .leftJoin('bookings', 'bookings.id', 'holderId')
    .leftJoin('users', 'users.id', 'ownerId')
    .select(['holderId', 'kind', 'claims.startsAt as start', 'claims.endsAt as end'])
    .select(['claims.expiresAt', 'bookings.type', 'coachId', 'users.name as ownerName'])
    .select([
      sql<string[]>`array_agg(resource_id)`.as('resourceIds'),
      sql<number>`1 + (select count(*) from booking_guests
        where booking_id = bookings.id and status <> 'declined')`.as('players'),
    ])
    .where('claims.clubId', '=', club.id)
    .where('kind', '<>', 'program')
    .where('claims.endsAt', '>', now)
    .where(sql<SqlBool>`(claims.expires_at is null or claims.expires_at > ${now})`)
    .groupBy(['holderId', 'kind', 'claims.startsAt', 'claims.endsAt', 'claims.expiresAt'])
    .groupBy(['bookings.id', 'users.id'])
    .orderBy('claims.startsAt')
    .execute();
  return rows.map((row) => ({ ...row, courts: outermostCourts(club, row.resourceIds) }));
}

export type TakenTime = Awaited<ReturnType<typeof listTakenTime>>[number];

/** The courts that were asked for, without those that came with them by being lined on them. */
function outermostCourts(club: ClubSetup, resourceIds: string[]) {
  const taken = club.courts.filter(({ id }) => resourceIds.includes(id));
  return taken.filter(({ id }) => !taken.some((outer) => outer.covers.includes(id)));
}

export function describeTakenTime(taken: TakenTime, zone: string): string {
  const what =
    taken.kind === 'closure' ? 'the closure' : `${taken.ownerName || 'a player'}'s booking`;
  const courts = taken.courts.map(({ name }) => name).join(', ');
  return `${what} of ${courts} on ${describeTime(taken, zone)}`;
}
