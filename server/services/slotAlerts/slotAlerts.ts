import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply, SlotAlert } from '@splitstep/shared/api/types';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import { halfHoursOf, isOpen } from '@splitstep/shared/rules/hours';
import { bookingWindow } from '@splitstep/shared/rules/slots';
import { dateAt, instantAt, MINUTES_PER_DAY } from '@splitstep/shared/utils/clubTime';
import { lockMember } from '../clubs/membership';
import type { ClubContext, Context, MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellPlayers } from '../core/signals';
import { transact } from '../core/transaction';

const MAX_ALERTS_PER_MEMBER = 10;

export const slotAlertFields = ['id', 'sport', 'startsAt as start', 'endsAt as end'] as const;

export async function listSlotAlerts(ctx: PlayerContext): Promise<Reply<'listSlotAlerts'>> {
  const items = await ctx.db
    .selectFrom('slotAlerts')
    .select(slotAlertFields)
    .where('userId', '=', ctx.userId)
    .where('clubId', '=', ctx.club.id)
    .where('endsAt', '>', ctx.now)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return { items };
}

/** Refuses an alert that no bookable slot could match. */
function validateAlert(
  { club, now }: ClubContext,
  { sport, start, end }: Omit<SlotAlert, 'id'>,
): void {
  if (!club.sports.includes(sport)) refuse('unknown_court');
  const date = dateAt(start, club.timezone);
  const slots = halfHoursOf(date, club.timezone).filter(
    (slot) => slot.start >= start && slot.end <= end,
  );
  if (slots.length === 0 || end > instantAt(date, MINUTES_PER_DAY, club.timezone)) {
    const problem = `The range must hold a ${SLOT_MINUTES}-minute slot and stay within one day`;
    refuse('invalid_input', { field: 'end', problem });
  }

  const { earliest, latest } = bookingWindow(club, now);
  const starts = slots.filter((slot) => isOpen(slot, club.hours)).map((slot) => slot.start);
  if (starts.length === 0) refuse('outside_hours');
  if (starts.every((slotStart) => slotStart < earliest)) refuse('start_in_past');
  if (starts.every((slotStart) => slotStart > latest)) {
    refuse('too_far_ahead', { count: club.policy.maxAdvanceDays });
  }
}

/** Returns the existing alert if the player has an identical one. */
export function createSlotAlert(
  ctx: MemberContext,
  { sport, start, end }: Input<'createSlotAlert'>,
): Promise<SlotAlert> {
  return transactOnce(ctx, async (tx) => {
    validateAlert(tx, { sport, start, end });
    await lockMember(tx);
    const { items: alerts } = await listSlotAlerts(tx);
    const duplicate = alerts.find(
      (alert) => alert.sport === sport && alert.start === start && alert.end === end,
    );
    if (duplicate) return duplicate;
    if (alerts.length >= MAX_ALERTS_PER_MEMBER) {
      refuse('too_many_alerts', { limit: MAX_ALERTS_PER_MEMBER });
    }

    tellPlayers(tx, tx.club.id, [tx.userId], 'slotAlerts');
    return tx.db
      .insertInto('slotAlerts')
      .values({ clubId: tx.club.id, userId: tx.userId, sport, startsAt: start, endsAt: end })
      .returning(slotAlertFields)
      .executeTakeFirstOrThrow();
  });
}

export function removeSlotAlert(
  ctx: PlayerContext,
  { id }: Input<'removeSlotAlert'>,
): Promise<Reply<'removeSlotAlert'>> {
  return transact(ctx, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom('slotAlerts')
      .where('id', '=', id)
      .where('userId', '=', tx.userId)
      .where('clubId', '=', tx.club.id)
      .executeTakeFirst();
    if (numDeletedRows === 0n) refuse('not_found');
    tellPlayers(tx, tx.club.id, [tx.userId], 'slotAlerts');
    return {};
  });
}

export async function deleteExpiredSlotAlerts({ db, now }: Context): Promise<void> {
  await db.deleteFrom('slotAlerts').where('endsAt', '<=', now).execute();
}
