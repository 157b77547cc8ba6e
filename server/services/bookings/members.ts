import { sql, type SqlBool } from 'kysely';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { PlayerContext } from '../core/context';
import { selectInvitable } from './guests';
import { isPlayedBy } from './select';

const RECENT_BOOKINGS = 10;

/** Other members by any part of their name, those the player was last on court with first. */
export async function searchMembers(
  ctx: PlayerContext,
  { q = '' }: Input<'searchMembers'>,
): Promise<Reply<'searchMembers'>> {
  const isRecent = isPlayedBy(ctx, {
    where: sql`bookings.status = 'confirmed'`,
    orderBy: sql`ends_at desc`,
    limit: RECENT_BOOKINGS,
  });
  const partners = sql<{ partnerId: string; lastPlay: Instant }>`(
    select partner_id, max(ends_at) as last_play
    from bookings, unnest(owner_id || array(
      select user_id from booking_guests where booking_id = id and status <> 'declined'
    )) as partner_id
    where ${isRecent} group by partner_id)`;

  const items = await selectInvitable(ctx)
    .leftJoin(partners.as('partners'), 'partners.partnerId', 'users.id')
    .select(['users.name', sql<boolean>`last_play is not null`.as('recent')])
    .where('users.id', '<>', ctx.userId)
    .where(sql<SqlBool>`users.name <> '' and strpos(users.search_name, (select fold(${q}))) > 0`)
    .orderBy(sql`last_play desc nulls last, users.search_name, users.id`)
    .limit(sql.lit(PAGE_SIZE))
    .execute();
  return { items };
}
