import { endIdleSessions } from '../services/accounts/sessions';
import { forgetOldCodes } from '../services/accounts/signIn';
import { forgetOldAttempts } from '../services/accounts/signInLimits';
import { forgetPastClaims } from '../services/claims/claims';
import { atPresent, type ServerContext } from '../services/core/context';
import { forgetOldReplies } from '../services/core/idempotency';
import { sweepEach } from '../services/core/sweep';
import { eraseDueAccounts } from '../services/departures/erasure';
import { forgetOldNotifications } from '../services/notifications/inbox';
import { sendReminders } from '../services/notifications/reminders';
import { renewDueSubscriptions } from '../services/plans/renewalSweep';
import { expireOffers } from '../services/programs/queue';
import { releaseLapsedCheckouts } from '../services/settlement/release';
import { sendSlotAlerts } from '../services/slotAlerts/send';
import { deleteExpiredSlotAlerts } from '../services/slotAlerts/slotAlerts';

type Sweep = (ctx: ServerContext) => Promise<void>;

/** Deadlines that a player is waiting on. */
const deadlines: Sweep[] = [
  // First, so that what comes after sees what these have freed.
  releaseLapsedCheckouts,
  expireOffers,
  sendReminders,
  sendSlotAlerts,
];

const housekeeping: Sweep[] = [
  forgetOldCodes,
  forgetOldAttempts,
  forgetOldReplies,
  forgetPastClaims,
  forgetOldNotifications,
  endIdleSessions,
  deleteExpiredSlotAlerts,
  eraseDueAccounts,
];

const run =
  (sweeps: Sweep[]): Sweep =>
  (ctx) =>
    sweepEach(ctx, sweeps, (sweep) => sweep(atPresent(ctx)));

export const sweepDeadlines = run(deadlines);
/** Separate from the deadlines, so that a slow card processor delays no offer or reminder. */
export const sweepRenewals = run([renewDueSubscriptions]);
export const tidyUp = run(housekeeping);
