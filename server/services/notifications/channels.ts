import { sql, type SqlBool } from 'kysely';
import type { Notice } from '@splitstep/shared/api/types';

type Kind = Notice['kind'];

/** A kind that is not listed changes the player's plans or money, and is always pushed. */
const toggles: Partial<Record<Kind, 'wantsReminders' | 'wantsWaitlist' | 'wantsOffers'>> = {
  reminder: 'wantsReminders',
  waitlistOffer: 'wantsWaitlist',
  offerExpired: 'wantsWaitlist',
  slotFreed: 'wantsWaitlist',
  memberOffer: 'wantsOffers',
};

const MAILED: Kind[] = [
  'waitlistOffer',
  'bookingCancelledByClub',
  'programCancelled',
  'renewalFailed',
];

/** For a query that joins `users`. */
export function wantsPush(kind: Kind) {
  const toggle = toggles[kind];
  return toggle ? sql.ref<SqlBool>(`users.${toggle}`) : sql.lit(true);
}

export const isMailed = (kind: Kind): boolean => MAILED.includes(kind);

/** What goes to a whole club has its own queue, so that nothing urgent waits behind it. */
export const pushQueueOf = (kind: Kind) => (kind === 'memberOffer' ? 'bulkPush' : 'push');
