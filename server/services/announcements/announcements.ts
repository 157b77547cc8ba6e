import { z } from 'zod';
import { refuse } from '@splitstep/shared/api/errors';
import { line } from '@splitstep/shared/api/schemas/common';
import type { Announcement, Reply } from '@splitstep/shared/api/types';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { ClubContext } from '../core/context';
import { tellClub } from '../core/signals';
import { transact } from '../core/transaction';
import { notify } from '../notifications/notify';

const wording = z.object({ title: line(120).min(1), body: z.string().trim().max(2000) });

export async function listAnnouncements(ctx: ClubContext): Promise<Reply<'listAnnouncements'>> {
  const items = await ctx.db
    .selectFrom('announcements')
    .select(['id', 'kind', 'title', 'body', 'createdAt'])
    .where('clubId', '=', ctx.club.id)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { items };
}

async function listMemberIds({ db, club }: ClubContext): Promise<string[]> {
  const members = await db
    .selectFrom('clubMemberships')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where('deletionRequestedAt', 'is', null)
    .execute();
  return members.map(({ userId }) => userId);
}

/** Both kinds show on Home. An offer also notifies every member, and `told` says how many. */
export function announce(
  ctx: ClubContext,
  { kind, ...words }: Pick<Announcement, 'kind' | 'title' | 'body'>,
): Promise<{ id: string; told: number }> {
  return transact(ctx, async (tx) => {
    const { data, error } = wording.safeParse(words);
    if (error) {
      const [issue] = error.issues;
      refuse('invalid_input', { field: String(issue?.path[0]), problem: issue?.message ?? '' });
    }
    const { id, title } = await tx.db
      .insertInto('announcements')
      .values({ ...data, kind, clubId: tx.club.id, createdAt: tx.now })
      .returning(['id', 'title'])
      .executeTakeFirstOrThrow();
    tellClub(tx, tx.club.id, 'announcements');

    const members = kind === 'offer' ? await listMemberIds(tx) : [];
    await notify(tx, members, { kind: 'memberOffer', subjectId: id, title });
    return { id, told: members.length };
  });
}
