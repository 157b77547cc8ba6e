import type { NotNull } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, User } from '@splitstep/shared/api/types';
import type { Context, UserContext } from '../core/context';
import type { Tx } from '../core/transaction';

/** Matches no row once the account has been erased. */
const selectUser = ({ db }: Context, userId: string) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'language', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>();

export const readUser = async (ctx: Context, userId: string): Promise<User> =>
  (await selectUser(ctx, userId).executeTakeFirst()) ?? refuse('unauthenticated');

export const lockUser = async (tx: Tx, userId: string): Promise<User> =>
  (await selectUser(tx, userId).forNoKeyUpdate().executeTakeFirst()) ?? refuse('not_found');

export const getMe = (ctx: UserContext): Promise<User> => readUser(ctx, ctx.userId);

export async function updateMe(ctx: UserContext, changes: Input<'updateMe'>): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await ctx.db
      .updateTable('users')
      .set(changes)
      .where('id', '=', ctx.userId)
      .where('email', 'is not', null)
      .execute();
  }
  return getMe(ctx);
}
