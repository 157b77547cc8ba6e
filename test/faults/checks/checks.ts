import { checkInvitePushes, checkNoPendingWork, checkOfferMails } from './backgroundWork';
import { retryCheck, type Check } from './check';
import { checkAudit, checkCardCharges, checkCardRefunds, checkPaymentCoverage } from './money';
import { checkGrids, checkOverlaps } from './slots';
import {
  checkBalances,
  checkBookings,
  checkCheckouts,
  checkEnrollments,
  checkOrders,
  checkPayments,
  checkStock,
} from './writes';

const GRID_TIMEOUT_MS = 30_000;
// A killed server's jobs expire after a minute, and their retries then back off.
const JOB_TIMEOUT_MS = 180_000;

/** These hold whenever the players are idle. */
export const ROUND_CHECKS: Record<string, Check> = {
  "Every player's grid matches the database": retryCheck(checkGrids, GRID_TIMEOUT_MS),
  'No slot is sold twice': checkOverlaps,
};

/** These hold once every hold has expired. The first waits for the servers to finish their work. */
export const FINAL_CHECKS: Record<string, Check> = {
  'Every job completes and every hold is released': retryCheck(checkNoPendingWork, JOB_TIMEOUT_MS),
  ...ROUND_CHECKS,
  'Bookings are exactly those acknowledged': checkBookings,
  'Enrollments are exactly those acknowledged': checkEnrollments,
  'Orders are exactly those acknowledged': checkOrders,
  'Checkouts are exactly those acknowledged': checkCheckouts,
  'Payments are exactly those acknowledged': checkPayments,
  "Each player's credit, pack sessions and card refunds add up": checkBalances,
  'Stock fell by exactly what was sold': checkStock,
  'The audit is clean': checkAudit,
  "Card payments equal the processor's charges": checkCardCharges,
  "Card refunds equal the processor's refunds": checkCardRefunds,
  'Every invite is pushed': checkInvitePushes,
  'Every open waitlist offer is mailed': checkOfferMails,
  'The run covers every kind of purchase and payment': checkPaymentCoverage,
  'No operation fails unexpectedly': async ({ players }) => players.flatMap(({ errors }) => errors),
};
