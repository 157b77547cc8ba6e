import { sql, type SqlBool } from 'kysely';
import type { Input, Reply, Sport } from '@splitstep/shared/api/types';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { UserContext } from '../core/context';
import { clubAtRevision, describeClub } from './setup';

export async function listMyClubs(ctx: UserContext): Promise<Reply<'listMyClubs'>> {
  const joined = await ctx.db
    .selectFrom('clubMemberships')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['clubs.id', 'revision'])
    .where('userId', '=', ctx.userId)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .orderBy('name')
    .execute();
  const clubs = await Promise.all(
    joined.map(({ id, revision }) => clubAtRevision(ctx, id, revision)),
  );
  return { items: clubs.map((club) => describeClub({ ...ctx, club })) };
}

/** A listed club is found by any part of its name; every club by its whole join code. */
export async function searchClubs(
  { db }: UserContext,
  { q = '' }: Input<'searchClubs'>,
): Promise<Reply<'searchClubs'>> {
  const hasCode = sql<SqlBool>`join_code = upper(${q})`;
  const items = await db
    .selectFrom('clubs')
    .select([
      'id',
      'name',
      sql<string | null>`contact ->> 'address'`.as('address'),
      sql<Sport[]>`array(select distinct sport::text from courts
        where club_id = clubs.id and not retired order by 1)`.as('sports'),
    ])
    .where(sql<SqlBool>`${hasCode} or (listed and strpos(search_name, (select fold(${q}))) > 0)`)
    .orderBy(hasCode, 'desc')
    .orderBy('searchName')
    .limit(PAGE_SIZE)
    .execute();
  return { items };
}
