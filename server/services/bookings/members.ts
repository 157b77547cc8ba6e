import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { Instant } from '@splitstep/shared/utils/instant';
import { compileQuery, type Placeholders, type PlayerScope } from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import type { PlayerContext } from '../core/context';
import { selectInvitable } from './guests';
import { isPlayedBy } from './select';

const RECENT_BOOKING_COUNT = 10;

const queryMembers = compileQuery((scope: PlayerScope, { q }: Placeholders<{ q: string }>) => {
  const isRecent = isPlayedBy(scope, {
    where: sql`bookings.status = 'confirmed'`,
    orderBy: sql`ends_at desc`,
    limit: sql.lit(RECENT_BOOKING_COUNT),
  });
  const partners = sql<{ partnerId: string; lastPlay: Instant }>`(
    select partner_id, max(ends_at) as last_play
    from bookings, unnest(owner_id || array(
      select user_id from booking_guests where booking_id = id and status <> 'declined'
    )) as partner_id
    where ${isRecent} group by partner_id)`;
  const matches = selectInvitable(scope)
    .select('users.name')
    .where('users.id', '<>', scope.userId)
    .where(sql<SqlBool>`users.name <> '' and strpos(users.search_name, (select fold(${q}))) > 0`)
    .limit(sql.lit(PAGE_SIZE));
  const matchingPartners = matches
    .innerJoin(partners.as('partners'), 'partners.partnerId', 'users.id')
    .orderBy(sql`last_play desc, users.search_name, users.id`);
  return scope.db.selectNoFrom([
    jsonArrayFrom(matchingPartners).as('partners'),
    jsonArrayFrom(matches.orderBy(sql`users.search_name, users.id`)).as('members'),
  ]);
});

/** Other members by any part of their name, with the player's recent partners first. */
export async function searchMembers(
  ctx: PlayerContext,
  { q = '' }: Input<'searchMembers'>,
): Promise<Reply<'searchMembers'>> {
  const { partners, members } = getOnlyRow(await queryMembers(ctx, { q }));
  const others = members.filter(({ id }) => !partners.some((partner) => partner.id === id));
  const items = [
    ...partners.map((partner) => ({ ...partner, recent: true })),
    ...others.map((member) => ({ ...member, recent: false })),
  ];
  return { items: items.slice(0, PAGE_SIZE) };
}
