// Resolves the slugs, keys and e-mail addresses in arguments to the ids that services take.
import { loadClub } from '../services/clubs/setup';
import type { ClubContext, Context, PlayerContext } from '../services/core/context';
import { CommandError } from './errors';

export const normalizeKey = (text: string): string => text.normalize('NFC').trim().toLowerCase();

export async function findClub(ctx: Context, slug: string): Promise<ClubContext> {
  const club = await ctx.db
    .selectFrom('clubs')
    .select('id')
    .where('slug', '=', normalizeKey(slug))
    .executeTakeFirst();
  if (!club) throw new CommandError(`No club has the slug "${slug}".`);
  return { ...ctx, club: await loadClub(ctx, club.id) };
}

export async function findUser({ db }: Context, email: string) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'deletionRequestedAt'])
    .where('email', '=', normalizeKey(email))
    .executeTakeFirst();
  if (!user) throw new CommandError(`No account has the e-mail address ${email}.`);
  return user;
}

/** Includes members who have left or are barred, because they can still hold credit. */
export async function findMember(ctx: ClubContext, email: string): Promise<PlayerContext> {
  const member = await ctx.db
    .selectFrom('users')
    .innerJoin('clubMemberships', 'userId', 'users.id')
    .select('userId')
    .where('clubId', '=', ctx.club.id)
    .where('email', '=', normalizeKey(email))
    .executeTakeFirst();
  if (!member) throw new CommandError(`${email} has not joined ${ctx.club.name}.`);
  return { ...ctx, userId: member.userId };
}

export const listActiveCourts = ({ club }: ClubContext) =>
  club.courts.filter((court) => !court.retired);

export function findCourt(ctx: ClubContext, key: string) {
  const courts = listActiveCourts(ctx);
  const match = courts.find((court) => court.key === normalizeKey(key));
  if (match) return match;
  const validKeys = courts.map((court) => court.key).join(', ') || 'none';
  throw new CommandError(`${ctx.club.name} has no court "${key}". Its courts: ${validKeys}.`);
}
