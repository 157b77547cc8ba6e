import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import { lockUser } from '../accounts/profile';
import type { PlayerContext, UserContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { clubAtRevision, describeClub } from './setup';

export function joinClub(
  ctx: UserContext,
  { clubId, joinCode = '' }: Input<'joinClub'>,
): Promise<Reply<'joinClub'>> {
  return transact(ctx, async (tx) => {
    const { deletionRequestedAt } = await lockUser(tx, tx.userId);
    if (deletionRequestedAt) refuse('deletion_requested');

    const found = await tx.db
      .selectFrom('clubs')
      .select(['listed', 'revision', sql<boolean>`join_code = upper(${joinCode})`.as('hasCode')])
      .where('id', '=', clubId)
      .executeTakeFirst();
    // Without its code, an unlisted club is not even known to exist.
    if (!found || (!found.listed && !found.hasCode)) refuse('not_found');

    const membership = await tx.db
      .insertInto('clubMemberships')
      .values({ clubId, userId: tx.userId, joinedAt: tx.now })
      .onConflict((conflict) =>
        conflict
          .columns(['clubId', 'userId'])
          .doUpdateSet({ status: 'active' })
          .where('clubMemberships.barred', '=', false),
      )
      .returning(['id', 'userId', 'clubId', 'status', 'joinedAt'])
      .executeTakeFirst();
    if (!membership) refuse('member_barred');

    tellPlayers(tx, clubId, [tx.userId], 'club');
    const club = await clubAtRevision(tx, clubId, found.revision);
    return { club: describeClub({ ...tx, club }), membership };
  });
}

const lockMemberRows = compileQuery(({ db, club, userId }: PlayerScope) =>
  db
    .selectFrom('users')
    .innerJoin('clubMemberships', 'userId', 'users.id')
    .select(['status', 'deletionRequestedAt'])
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .forShare('users')
    .forNoKeyUpdate('clubMemberships'),
);

/** Serializes a member's purchases with each other, with leaving and with a deletion request. */
export async function lockMember(tx: Tx<PlayerContext>): Promise<void> {
  const [member] = await lockMemberRows(tx);
  if (member?.status !== 'active') refuse('not_a_member');
  if (member.deletionRequestedAt) refuse('deletion_requested');
}
