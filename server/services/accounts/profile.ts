import type { NotNull } from 'kysely';
import type { Input, User } from '@splitstep/shared/api/types';
import type { Context, UserContext } from '../core/context';

export const readUser = ({ db }: Context, userId: string): Promise<User> =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'language', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow();

export const getMe = (ctx: UserContext): Promise<User> => readUser(ctx, ctx.userId);

export async function updateMe(ctx: UserContext, changes: Input<'updateMe'>): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await ctx.db.updateTable('users').set(changes).where('id', '=', ctx.userId).execute();
  }
  return getMe(ctx);
}
