import type { Terms } from '@splitstep/shared/api/types';
import { refundPercent } from '@splitstep/shared/rules/refund';
import type { Instant } from '@splitstep/shared/utils/instant';
import { i18n } from '../i18n';

function getPolicyKey(terms: Terms, start: Instant, now: Instant) {
  const minPercent = refundPercent(terms, start, start);
  if (minPercent === 100) return 'anyTime';
  if (refundPercent(terms, start, now) === 100) return minPercent > 0 ? 'thenPart' : 'thenNothing';
  return minPercent > 0 ? 'latePart' : 'lateNothing';
}

/** Returns the sentence of `terms` that applies at `now` to a booking at `start`. */
export const describeCancelPolicy = (terms: Terms, start: Instant, now: Instant): string =>
  i18n.t(`book.policy.${getPolicyKey(terms, start, now)}`, {
    hours: terms.cancelHours,
    percent: terms.refundPercentLate,
  });

/** Returns the refund rules for a paid share: when the guest leaves, and when the owner cancels. */
export function describeSharePolicy({ cancelHours, refundPercentLate }: Terms): string {
  const leaveRule = i18n.t('together.split.leaveWarning');
  if (cancelHours === 0 || refundPercentLate === 100) return leaveRule;
  const values = { hours: cancelHours, percent: refundPercentLate };
  return `${leaveRule} ${i18n.t('together.split.lateCancelWarning', values)}`;
}
