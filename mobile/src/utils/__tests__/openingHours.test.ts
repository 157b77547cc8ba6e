import { createFormat } from '../format';
import { weeklyHours } from '../openingHours';

const format = createFormat({ locale: 'en-GB', timezone: 'Europe/Rome', currency: 'EUR' });

it('joins days with the same hours, and shows split, closed and 24-hour days', () => {
  const hours = [
    { days: [1, 2, 3, 5], from: 960, to: 1320 },
    { days: [1, 2, 3], from: 600, to: 780 },
    { days: [6, 7], from: 0, to: 1440 },
  ];
  expect(weeklyHours(hours, format)).toEqual([
    { days: 'Mon – Wed', times: '10:00 – 13:00\n16:00 – 22:00' },
    { days: 'Thu', times: 'Closed' },
    { days: 'Fri', times: '16:00 – 22:00' },
    { days: 'Sat – Sun', times: 'Open 24 hours' },
  ]);
});
