import { refuse } from '@splitstep/shared/api/errors';
import type { Checkout, Input, Reply } from '@splitstep/shared/api/types';
import { HOLD_MINUTES } from '@splitstep/shared/api/values';
import { ACTIVE_STATUSES } from '@splitstep/shared/rules/enrollment';
import { addMinutes, earlier, type Instant } from '@splitstep/shared/utils/instant';
import { isAnyOf } from '../../database/expressions';
import { lockMember } from '../clubs/membership';
import { requireFeature } from '../clubs/setup';
import type { ClubContext, MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellClub, tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { describeCheckout, listOpenCheckouts, openCheckout } from '../payments/checkouts';
import type { Seller } from '../payments/seller';
import { lockOwnEnrollment } from './ownEnrollment';
import { advanceQueue, lockProgram, type StoredProgram } from './queue';
import { placesTaken, programStatus, readEnrollment, selectEnrollments } from './reads';

function termsNow({ club }: ClubContext): string {
  const { cancelHours, refundPercentLate, rescheduleHours } = club.policy;
  return JSON.stringify({ cancelHours, refundPercentLate, rescheduleHours });
}

const sellPlace = (tx: Tx<PlayerContext>, program: StoredProgram, deadline: Instant) =>
  openCheckout(tx, {
    kind: 'enrollment',
    subjectId: program.id,
    label: program.title,
    amount: program.price,
    expiresAt: earlier(addMinutes(tx.now, HOLD_MINUTES), deadline),
  });

/** Asking again, as from a second device, leads back to the one checkout. */
async function findOpenCheckout(
  ctx: PlayerContext,
  programId: string,
): Promise<Checkout | undefined> {
  const own = (await listOpenCheckouts(ctx, programId)).find(({ userId }) => userId === ctx.userId);
  return own && describeCheckout(own);
}

async function holdOrQueue(tx: Tx<PlayerContext>, program: StoredProgram) {
  const { taken } = await tx.db
    .selectNoFrom(placesTaken(program.id, tx.now).as('taken'))
    .executeTakeFirstOrThrow();
  const checkout =
    taken < program.capacity ? await sellPlace(tx, program, program.closesAt) : undefined;
  if (!checkout) await lockMember(tx);
  const { id } = await tx.db
    .insertInto('enrollments')
    .values({
      clubId: tx.club.id,
      programId: program.id,
      userId: tx.userId,
      status: checkout ? 'pending' : 'waitlisted',
      holdExpiresAt: checkout?.expiresAt,
      terms: termsNow(tx),
      createdAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  tellClub(tx, tx.club.id, 'programs');
  return { enrollment: await readEnrollment(tx, id), checkout };
}

/** Holds a place, or joins the waitlist when there is none. */
export function enroll(ctx: MemberContext, { id }: Input<'enroll'>): Promise<Reply<'enroll'>> {
  requireFeature(ctx, 'programs');
  return transactOnce(ctx, async (tx) => {
    const program = await lockProgram(tx, id);
    if (programStatus(tx, program) !== 'open') refuse('enrollment_closed');
    await advanceQueue(tx, program);

    const enrollment = await selectEnrollments(tx)
      .where('programId', '=', id)
      .where('userId', '=', tx.userId)
      .where(isAnyOf('status', ACTIVE_STATUSES))
      .executeTakeFirst();
    if (!enrollment) return holdOrQueue(tx, program);
    if (enrollment.status !== 'pending') refuse('already_enrolled');
    return { enrollment, checkout: await findOpenCheckout(tx, id) };
  });
}

/** The enrollment stays `offered` until it is paid, so a checkout that fails loses nothing. */
export function acceptOffer(
  ctx: MemberContext,
  { id }: Input<'acceptOffer'>,
): Promise<Reply<'acceptOffer'>> {
  requireFeature(ctx, 'programs');
  return transactOnce(ctx, async (tx) => {
    const { program, status, reservedUntil } = await lockOwnEnrollment(tx, id);
    if (status !== 'offered' || !reservedUntil) refuse('offer_not_open');

    const enrollment = await readEnrollment(tx, id);
    const open = await findOpenCheckout(tx, program.id);
    if (open) return { enrollment, checkout: open };
    await tx.db
      .updateTable('enrollments')
      .set({ terms: termsNow(tx) })
      .where('id', '=', id)
      .execute();
    return { enrollment, checkout: await sellPlace(tx, program, reservedUntil) };
  });
}

export const enrollmentSeller: Seller = {
  async fulfil(tx, { subjectId }, payment) {
    const { numUpdatedRows } = await tx.db
      .updateTable('enrollments')
      .set({ status: 'enrolled', paymentId: payment.id, offerExpiresAt: null })
      .where('programId', '=', subjectId)
      .where('userId', '=', tx.userId)
      .where('reservedUntil', '>', tx.now)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) refuse('hold_expired');
    tellPlayers(tx, tx.club.id, [tx.userId], 'programs');
  },

  async release(tx, { subjectId }) {
    const { numUpdatedRows } = await tx.db
      .updateTable('enrollments')
      .set({ status: 'withdrawn' })
      .where('programId', '=', subjectId)
      .where('userId', '=', tx.userId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    tellClub(tx, tx.club.id, 'programs');
    await advanceQueue(tx, await lockProgram(tx, subjectId));
  },
};
