import { refuse } from '@splitstep/shared/api/errors';
import { ACTIVE_STATUSES } from '@splitstep/shared/rules/enrollment';
import { netPaid, planRefund } from '@splitstep/shared/rules/refund';
import { isAnyOf } from '../../database/expressions';
import { releaseTime } from '../claims/claims';
import { sealClosures } from '../closures/closures';
import type { ClubContext } from '../core/context';
import { tellClub, tellPlayers } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { voidCheckouts } from '../payments/checkouts';
import { issueRefunds } from '../payments/refunds';
import { paymentsOf } from './ownEnrollment';
import { lockProgram, type StoredProgram } from './queue';
import { findProgramId } from './reads';
import { listSessions } from './sessions';

/** Ends every place, hold, offer and wait, refunds in full and tells each player. */
export async function dismissPlayers(tx: Tx<ClubContext>, { id, title }: StoredProgram) {
  await voidCheckouts(tx, { subjectId: id });
  const ended = await tx.db
    .updateTable('enrollments')
    .set({ status: 'withdrawn', offerExpiresAt: null })
    .where('programId', '=', id)
    .where(isAnyOf('status', ACTIVE_STATUSES))
    .returning(['userId', 'programId', 'paymentId'])
    .execute();
  let refunded = 0;
  for (const { userId, ...enrollment } of ended) {
    const payments = await paymentsOf({ ...tx, userId }, enrollment);
    const amount = netPaid(payments);
    await issueRefunds(tx, planRefund(payments, 100), 'club');
    await notify(tx, [userId], { kind: 'programCancelled', subjectId: id, title, amount });
    tellPlayers(tx, tx.club.id, [userId], 'programs');
    refunded += amount;
  }
  return { told: ended.length, refunded };
}

/** For good: applying the club file again does not bring the program back. */
export function cancelProgram(
  ctx: ClubContext,
  key: string,
): Promise<{ title: string; told: number; refunded: number }> {
  return transact(ctx, async (tx) => {
    const program = await lockProgram(tx, await findProgramId(tx, key));
    if (program.cancelled || program.retired || program.endsAt <= tx.now) refuse('program_over');

    await tx.db
      .updateTable('programs')
      .set({ cancelled: true })
      .where('id', '=', program.id)
      .execute();
    const outcome = await dismissPlayers(tx, program);
    for (const session of await listSessions(tx, program.id)) {
      if (session.end > tx.now) await releaseTime(tx, session.id, 'all');
    }
    // A closure that overlaps a released session must claim that time, or it becomes bookable.
    await sealClosures(tx);
    tellClub(tx, tx.club.id, 'programs');
    return { title: program.title, ...outcome };
  });
}
