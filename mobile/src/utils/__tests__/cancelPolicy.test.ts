import { addHours } from '@splitstep/shared/utils/instant';
import { describeCancelPolicy } from '../cancelPolicy';

const NOW = '2027-03-01T14:00:00.000Z';

it.each([
  [24, 50, 'Full refund up to 24 h before, then 50%.'],
  [24, 0, 'Full refund up to 24 h before, then none.'],
  [23, 50, 'Starts within 24 h: cancelling refunds 50%.'],
  [23, 0, 'Starts within 24 h: cancelling refunds nothing.'],
  [23, 100, 'Full refund if you cancel before play starts.'],
])('describes a start in %i h with refundPercentLate %i', (hours, refundPercentLate, expected) => {
  const terms = { cancelHours: 24, rescheduleHours: 12, refundPercentLate };
  expect(describeCancelPolicy(terms, addHours(NOW, hours), NOW)).toBe(expected);
});
