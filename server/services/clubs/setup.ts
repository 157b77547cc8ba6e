import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { LRUCache } from 'lru-cache';
import { refuse } from '@splitstep/shared/api/errors';
import type { Club, Features } from '@splitstep/shared/api/types';
import { SPORTS } from '@splitstep/shared/api/values';
import type { ClubContext, ClubSetup, Context } from '../core/context';

// A revision never changes its meaning, so an entry can be unused but never stale.
const byRevision = new LRUCache<string, ClubSetup>({ max: 1000 });

export async function loadClub({ db }: Context, clubId: string): Promise<ClubSetup> {
  const club = await db
    .selectFrom('clubs')
    .select((eb) => [
      'id',
      'name',
      'timezone',
      'features',
      'policy',
      'contact',
      'hours',
      'revision',
      jsonArrayFrom(
        eb
          .selectFrom('courts')
          .select(['id', 'clubId', 'key', 'name', 'sport', 'capacity', 'note', 'covers', 'retired'])
          .select(['ratePerHour', 'peak', 'hasBallMachine', 'ballMachineFeePerHour'])
          .whereRef('clubId', '=', 'clubs.id')
          .orderBy('position'),
      ).as('courts'),
      jsonArrayFrom(
        eb
          .selectFrom('coaches')
          .select([
            'id',
            'clubId',
            'key',
            'name',
            'photoUrl',
            'sports',
            'ratePerHour',
            'hours',
            'retired',
          ])
          .whereRef('clubId', '=', 'clubs.id')
          .orderBy('position'),
      ).as('coaches'),
    ])
    .where('id', '=', clubId)
    .executeTakeFirst();
  if (!club) refuse('not_found');
  const sports = SPORTS.filter((sport) =>
    club.courts.some((court) => court.sport === sport && !court.retired),
  );
  return { ...club, sports };
}

/** For a caller that has just read the club's revision: costs no query once it is known. */
export async function clubAtRevision(
  ctx: Context,
  clubId: string,
  revision: string,
): Promise<ClubSetup> {
  const known = byRevision.get(revision);
  if (known) return known;
  const club = await loadClub(ctx, clubId);
  byRevision.set(club.revision, club);
  return club;
}

/** The club as its members see it. */
export function describeClub({ club, gateway }: ClubContext): Club {
  const { revision, courts, coaches, ...details } = club;
  return { ...details, acceptsCard: gateway !== undefined };
}

const published = <Item extends { key: string; retired: boolean }>(all: Item[]) => ({
  items: all.filter((item) => !item.retired).map(({ key, retired, ...item }) => item),
});

export const listCourts = ({ club }: ClubContext) => published(club.courts);

export const listCoaches = ({ club }: ClubContext) => published(club.coaches);

export function requireFeature({ club }: ClubContext, feature: keyof Features): void {
  if (!club.features[feature]) refuse('feature_off');
}
