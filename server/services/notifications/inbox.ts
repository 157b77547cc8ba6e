import { sql, type SqlBool } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { addHours } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Placeholders,
  type Scope,
  type UserScope,
} from '../../database/compileQuery';
import type { Context, UserContext } from '../core/context';
import { isAfterCursor, PAGE_LIMIT, toPage, type PageQuery } from '../core/paging';
import { tellPlayers } from '../core/signals';
import { transact } from '../core/transaction';

const KEPT_DAYS = 90;

/** Rows in the shape of `Notification`, for the caller to narrow and order. */
export const selectNotifications = ({ db }: Scope) =>
  db
    .selectFrom('notifications')
    .innerJoin('clubs', 'clubs.id', 'notifications.clubId')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .select([
      'notifications.id',
      'notice',
      'actor.name as actorName',
      'notifications.createdAt',
      'read',
    ])
    .select((eb) =>
      jsonBuildObject({
        id: eb.ref('clubs.id'),
        name: eb.ref('clubs.name'),
        timezone: eb.ref('clubs.timezone'),
        currency: sql<string>`clubs.policy ->> 'currency'`,
      }).as('club'),
    );

const queryNotifications = compileQuery((scope: UserScope, { cursor }: Placeholders<PageQuery>) =>
  selectNotifications(scope)
    .select(
      sql<number>`(select count(*) from notifications where user_id = ${scope.userId} and not read)`.as(
        'unread',
      ),
    )
    .where('userId', '=', scope.userId)
    .where(isAfterCursor('notifications', cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT),
);

export async function listNotifications(
  ctx: UserContext,
  { cursor }: Input<'listNotifications'>,
): Promise<Reply<'listNotifications'>> {
  const rows = await queryNotifications(ctx, { cursor });
  return { ...toPage(rows.map(({ unread, ...row }) => row)), unread: rows[0]?.unread ?? 0 };
}

export function markNotificationsRead(ctx: UserContext, { upTo }: Input<'markNotificationsRead'>) {
  return transact(ctx, async (tx) => {
    const newest = await tx.db
      .selectFrom('notifications')
      .select(['seq', 'clubId'])
      .where('id', '=', upTo)
      .where('userId', '=', tx.userId)
      .executeTakeFirst();
    if (!newest) refuse('not_found');
    const { numUpdatedRows } = await tx.db
      .updateTable('notifications')
      .set({ read: true })
      .where('userId', '=', tx.userId)
      .where('seq', '<=', newest.seq)
      .where(sql<SqlBool>`not read`)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) tellPlayers(tx, newest.clubId, [tx.userId], 'notifications');
    return {};
  });
}

export async function forgetOldNotifications({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', addHours(now, -24 * KEPT_DAYS))
    .execute();
}
