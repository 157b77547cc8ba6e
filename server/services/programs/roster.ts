import { ACTIVE_STATUSES } from '@splitstep/shared/rules/enrollment';
import type { ClubContext } from '../core/context';
import { findProgramId, selectEnrollments } from './reads';

/** For the desk: those with a place, then those about to have one, then the queue in its order. */
export async function listRoster(ctx: ClubContext, key: string) {
  const players = await selectEnrollments(ctx)
    .innerJoin('users', 'users.id', 'userId')
    .select(['name', 'email', 'phone'])
    .where('programId', '=', await findProgramId(ctx, key))
    .orderBy('seq')
    .execute();
  return ACTIVE_STATUSES.flatMap((status) => players.filter((player) => player.status === status));
}
