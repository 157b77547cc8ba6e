import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply, Standing } from '@splitstep/shared/api/types';
import { compileQuery, type ClubScope, type Placeholders } from '../../database/compileQuery';
import type { ClubContext } from '../core/context';
import { tellClub } from '../core/signals';
import { transact } from '../core/transaction';
import { lockProgram } from '../programs/queue';
import { findProgramId } from '../programs/reads';
import { readStandingsFile } from './standingsFile';

const queryStandings = compileQuery(
  ({ db, club }: ClubScope, { id }: Placeholders<{ id: string }>) =>
    db
      .selectFrom('programs')
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('standings')
            .select(sql<number>`rank() over (order by points desc, won desc)`.as('rank'))
            .select(['participantName', 'played', 'won', 'lost', 'points'])
            .whereRef('programId', '=', 'programs.id')
            .orderBy('rank')
            .orderBy('position'),
        ).as('items'),
      )
      .where('id', '=', id)
      .where('clubId', '=', club.id),
);

/** By points, then wins. Rows equal in both share a rank. */
export async function listStandings(
  ctx: ClubContext,
  { id }: Pick<Input<'listStandings'>, 'id'>,
): Promise<Reply<'listStandings'>> {
  const [table] = await queryStandings(ctx, { id });
  return table ?? refuse('not_found');
}

/** Replaces a league's table with a CSV file's, and returns it as players will see it. */
export function publishStandings(
  ctx: ClubContext,
  programKey: string,
  csv: string,
): Promise<Standing[]> {
  return transact(ctx, async (tx) => {
    const { id, kind } = await lockProgram(tx, await findProgramId(tx, programKey));
    if (kind !== 'league') refuse('not_a_league');
    const rows = readStandingsFile(csv);
    await tx.db.deleteFrom('standings').where('programId', '=', id).execute();
    await tx.db
      .insertInto('standings')
      .values(
        rows.map((row, position) => ({ ...row, position, programId: id, clubId: tx.club.id })),
      )
      .execute();
    tellClub(tx, tx.club.id, 'standings');
    return (await listStandings(tx, { id })).items;
  });
}
