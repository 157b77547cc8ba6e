import { sql, type SqlBool } from 'kysely';
import type { ClubContext, ClubSetup } from '../core/context';
import type { Objection } from './mistakes';
import { pathTo } from './stranded';

const listPaidProgramsOnCourt = ({ db, club, now }: ClubContext, courtId: string) =>
  db
    .selectFrom('programs')
    .innerJoin('programSessions', 'programSessions.programId', 'programs.id')
    .innerJoin('enrollments', 'enrollments.programId', 'programs.id')
    .select(['title', 'sport'])
    .distinct()
    .where('programs.clubId', '=', club.id)
    .where('enrollments.status', '=', 'enrolled')
    .where('programSessions.endsAt', '>', now)
    .where(sql<SqlBool>`${courtId} = any(court_ids)`)
    .execute();

/** Finds paid programs with an upcoming session on a court that changes to another sport. */
export async function findProgramConflicts(
  ctx: ClubContext,
  previousSetup: ClubSetup,
): Promise<Objection[]> {
  const changedCourts = ctx.club.courts.filter((court) =>
    previousSetup.courts.some(({ id, sport }) => id === court.id && sport !== court.sport),
  );
  const conflicts: Objection[] = [];
  for (const court of changedCourts) {
    const programs = await listPaidProgramsOnCourt(ctx, court.id);
    for (const { title } of programs.filter(({ sport }) => sport !== court.sport)) {
      conflicts.push({
        path: [...pathTo(ctx.club, 'courts', court.id), 'sport'],
        cause: `this sport would strand the paid places in ${title}`,
      });
    }
  }
  return conflicts;
}
