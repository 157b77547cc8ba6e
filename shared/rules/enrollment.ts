import type { Enrollment } from '../api/types';
import { addHours, earlier, type Instant } from '../utils/instant';

export const OFFER_HOURS = 12;

/** Those of a player who has a place or may yet get one, from the surest down. */
export const ACTIVE_STATUSES = ['enrolled', 'pending', 'offered', 'waitlisted'] as const;

export const isActive = (enrollment: Pick<Enrollment, 'status'> | null): boolean =>
  ACTIVE_STATUSES.some((status) => status === enrollment?.status);

/** No offer outlives the start of the last session, which is when enrollment closes. */
export const offerDeadline = (now: Instant, closesAt: Instant): Instant =>
  earlier(addHours(now, OFFER_HOURS), closesAt);
