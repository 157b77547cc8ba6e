import { sql, type Expression, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Enrollment, Input, Program, Reply } from '@splitstep/shared/api/types';
import { isActive } from '@splitstep/shared/rules/enrollment';
import type { Instant } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Operand,
  type Placeholders,
  type PlayerScope,
  type Scope,
} from '../../database/compileQuery';
import { asInstant } from '../../database/expressions';
import type { ClubContext, Context, PlayerContext } from '../core/context';

/** Places that are paid for or reserved. A lapsed hold or offer is neither, swept or not. */
export const placesTaken = (programId: string | Expression<string>, now: Operand<Instant>) =>
  sql<number>`(select count(*) from enrollments
    where program_id = ${programId} and (status = 'enrolled' or reserved_until > ${now}))`;

export function programStatus(
  { club, now }: ClubContext,
  program: { cancelled: boolean; retired: boolean; closesAt: Instant },
): Program['status'] {
  if (program.cancelled) return 'cancelled';
  return club.features.programs && !program.retired && now < program.closesAt ? 'open' : 'closed';
}

/** Rows in the shape of `Enrollment`, joined to their `program`, as they stand swept or not. */
export const selectEnrollments = ({ db, now }: Scope) =>
  db
    .selectFrom('enrollments')
    .innerJoin('programs as program', 'program.id', 'programId')
    .select([
      'enrollments.id',
      'programId',
      'userId',
      sql<Enrollment['status']>`case
        when status = 'pending' and reserved_until <= ${now} then 'withdrawn'
        when status = 'offered' and reserved_until <= ${now} then 'expired'
        when status = 'waitlisted' and program.closes_at <= ${now} then 'expired'
        else status end`.as('status'),
      sql<number | null>`case when status = 'waitlisted' and program.closes_at > ${now} then
        (select count(*) from enrollments as ahead where ahead.program_id = program.id
          and ahead.status = 'waitlisted' and ahead.seq <= enrollments.seq) end`.as('position'),
      asInstant('offerExpiresAt').$castTo<Instant | null>().as('offerExpiresAt'),
    ]);

export const readEnrollment = (ctx: Context, id: string): Promise<Enrollment> =>
  selectEnrollments(ctx).where('enrollments.id', '=', id).executeTakeFirstOrThrow();

const selectPrograms = (scope: PlayerScope) =>
  scope.db
    .selectFrom('programs')
    .select(['id', 'clubId', 'kind', 'title', 'sport', 'description', 'capacity', 'price'])
    .select(['startsOn as start', 'endsOn as end', 'weekly', 'startsAt', 'endsAt'])
    .select(['closesAt', 'cancelled', 'retired'])
    .select((eb) => {
      const sessions = sql`program_sessions where program_id = programs.id`;
      const ahead = sql`${sessions} and starts_at > ${scope.now}`;
      return [
        placesTaken(eb.ref('programs.id'), scope.now).as('taken'),
        sql<number>`(select count(*) from enrollments where program_id = programs.id
          and status = 'waitlisted' and closes_at > ${scope.now})`.as('waiting'),
        sql<number>`(select count(*) from ${sessions})`.as('sessionCount'),
        sql<number>`(select count(*) from ${ahead})`.as('sessionsLeft'),
        sql<Instant | null>`(select min(starts_at) from ${ahead})`.as('nextSessionAt'),
        jsonObjectFrom(
          selectEnrollments(scope)
            .where('programId', '=', eb.ref('programs.id'))
            .where('userId', '=', scope.userId)
            .orderBy('seq', 'desc')
            .limit(sql.lit(1)),
        ).as('enrollment'),
      ];
    })
    .where('clubId', '=', scope.club.id);

type ProgramRow = InferResult<ReturnType<typeof selectPrograms>>[number];

function describeProgram(ctx: ClubContext, row: ProgramRow): Program {
  const { taken, closesAt, cancelled, retired, ...program } = row;
  return {
    ...program,
    status: programStatus(ctx, row),
    // A place that has only just come free is already the queue's.
    spotsLeft: Math.max(0, program.capacity - taken - program.waiting),
  };
}

const queryPrograms = compileQuery((scope: PlayerScope) =>
  selectPrograms(scope)
    .where(sql<boolean>`not retired and not cancelled`)
    .orderBy('startsAt')
    .orderBy('key'),
);

/** At a club that has switched programs off, only those that the player is in. */
export async function listPrograms(ctx: PlayerContext): Promise<Reply<'listPrograms'>> {
  const rows = await queryPrograms(ctx);
  const shown = rows.filter((row) => ctx.club.features.programs || isActive(row.enrollment));
  return { items: shown.map((row) => describeProgram(ctx, row)) };
}

const queryProgram = compileQuery((scope: PlayerScope, { id }: Placeholders<{ id: string }>) =>
  selectPrograms(scope)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('programSessions')
          .select([asInstant('startsAt').as('start'), asInstant('endsAt').as('end')])
          .select(['courtIds', 'coachId'])
          .whereRef('programId', '=', 'programs.id')
          .orderBy('programSessions.startsAt')
          .orderBy('seq'),
      ).as('sessions'),
    )
    .where('id', '=', id),
);

export async function getProgram(
  ctx: PlayerContext,
  { id }: Input<'getProgram'>,
): Promise<Reply<'getProgram'>> {
  const [program] = await queryProgram(ctx, { id });
  const { sessions, ...row } = program ?? refuse('not_found');
  const { courts, coaches } = ctx.club;
  return {
    ...describeProgram(ctx, row),
    sessions: sessions.map(({ courtIds, coachId, ...time }) => ({
      ...time,
      courtNames: courts.filter((court) => courtIds.includes(court.id)).map(({ name }) => name),
      coachName: coaches.find((coach) => coach.id === coachId)?.name ?? null,
    })),
  };
}

/** For the club command, which knows a program by its key in the club file. */
export async function findProgramId({ db, club }: ClubContext, key: string): Promise<string> {
  const program = await db
    .selectFrom('programs')
    .select('id')
    .where('clubId', '=', club.id)
    .where(sql<boolean>`lower(key) = lower(${key})`)
    .executeTakeFirst();
  return program?.id ?? refuse('unknown_program', { key });
}
