import { createFormat } from '../../../utils/format';
import { formatSchedule, formatWithdrawalPolicy } from '../programText';

const format = createFormat({ locale: 'en-US', timezone: 'America/New_York', currency: 'USD' });
const program = {
  price: 4000,
  sessionCount: 3,
  start: '2027-03-10',
  end: '2027-03-24',
  startsAt: '2027-03-10T23:00:00.000Z',
  weekly: [{ days: [3], from: 18 * 60 }],
};

test.each([
  ['Wednesdays 6:00 PM · Mar 10 – Mar 24', {}],
  ['Mon, Wed 9:00 AM · Mar 10 – Mar 24', { weekly: [{ days: [1, 3], from: 9 * 60 }] }],
  ['Wed, Mar 10 · 6:00–7:30 PM', { sessionCount: 1, endsAt: '2027-03-11T00:30:00.000Z' }],
  ['Mar 10 – Mar 24', { sessionCount: 0, weekly: [] }],
])('formatSchedule returns "%s"', (expected, overrides) => {
  const schedule = formatSchedule({ ...program, ...overrides }, format);

  expect(schedule.replaceAll('\u00a0', ' ').replace('\u2060', '')).toBe(expected);
});

test.each([
  ['2027-03-01', 50, 'by Mar 9, 6:00 PM, then 50% until it starts.'],
  ['2027-03-01', 0, 'by Mar 9, 6:00 PM.'],
  ['2027-03-10', 100, 'by Mar 10, 6:00 PM.'],
  ['2027-03-10', 50, 'refunds 50%.'],
  ['2027-03-11', 50, "you won't get a refund"],
])('on %s with refundPercentLate %i, the policy says "%s"', (date, refundPercentLate, expected) => {
  const terms = { cancelHours: 24, refundPercentLate };

  expect(formatWithdrawalPolicy(program, terms, `${date}T14:00:00.000Z`, format)).toContain(
    expected,
  );
});
