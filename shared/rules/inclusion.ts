import type { BookingType, MembershipSubscription } from '../api/types';
import { addDays, dateAt, type LocalDate } from '../utils/clubTime';
import type { Instant } from '../utils/instant';

export const PAST_DUE_DAYS = 7;

type Cover = Pick<MembershipSubscription, 'status' | 'renewsAt' | 'autoRenew' | 'includes'>;

function coversDay({ status, renewsAt, autoRenew }: Cover, day: LocalDate): boolean {
  if (status === 'past_due') return day < addDays(renewsAt, PAST_DUE_DAYS);
  return status === 'active' && (autoRenew || day < renewsAt);
}

/** Whether one of the player's memberships makes this play free. */
export const isIncluded = (
  subscriptions: Cover[],
  play: { type: BookingType; start: Instant },
  zone: string,
): boolean =>
  subscriptions.some(
    (cover) => cover.includes.includes(play.type) && coversDay(cover, dateAt(play.start, zone)),
  );
