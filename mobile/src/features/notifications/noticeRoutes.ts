import type { NoticeLink } from '@splitstep/shared/api/noticeLink';
import { SPORTS } from '@splitstep/shared/api/values';

const PATHNAMES = {
  reminder: '/bookings/[id]',
  invited: '/bookings/[id]',
  guestAccepted: '/bookings/[id]',
  guestDeclined: '/bookings/[id]',
  guestJoined: '/bookings/[id]',
  // A removed guest can no longer read the booking.
  guestRemoved: '/bookings',
  bookingMoved: '/bookings/[id]',
  bookingCancelled: '/bookings/[id]',
  bookingCancelledByClub: '/bookings/[id]',
  bookingCancelledWithPlan: '/bookings/[id]',
  shareRequested: '/bookings/[id]',
  sharePaid: '/bookings/[id]',
  shareRefunded: '/wallet/payments',
  slotFreed: '/book',
  waitlistOffer: '/programs/[id]',
  offerExpired: '/programs/[id]',
  programCancelled: '/programs/[id]',
  renewalFailed: '/wallet',
  planEnded: '/wallet',
  orderReady: '/orders/[id]',
  orderRefunded: '/orders/[id]',
  paymentRefunded: '/wallet/payments',
  memberOffer: '/announcements/[id]',
} as const satisfies Record<NoticeLink['kind'], string>;

export function getNoticeRoute({ kind, subjectId, sport, at }: NoticeLink) {
  const pathname = PATHNAMES[kind];
  if (pathname === '/book') return { pathname, params: { sport, courtId: subjectId, start: at } };
  return { pathname, params: pathname.endsWith('[id]') ? { id: subjectId } : {} };
}

const isNoticeKind = (value: unknown): value is NoticeLink['kind'] =>
  typeof value === 'string' && Object.keys(PATHNAMES).includes(value);

/** Returns undefined if the push's `data` is malformed or has a `kind` unknown to this version. */
export function parseNoticeLink(data: Record<string, unknown>): NoticeLink | undefined {
  const { kind, clubId, subjectId, at } = data;
  if (!isNoticeKind(kind) || typeof clubId !== 'string' || typeof subjectId !== 'string') {
    return undefined;
  }
  return {
    kind,
    clubId,
    subjectId,
    at: typeof at === 'string' ? at : undefined,
    sport: SPORTS.find((sport) => sport === data.sport),
  };
}
