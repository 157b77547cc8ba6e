import { i18n } from '../../i18n';
import { createFormat } from '../format';

const formatWith = (settings = {}) =>
  createFormat({ locale: 'en-US', timezone: 'America/New_York', currency: 'USD', ...settings });
const format = formatWith();

afterEach(() => i18n.changeLanguage('en'));

describe('time', () => {
  it("shows a Rome club's 07:00Z as June 10 at 09:00 on an American phone", () => {
    const rome = formatWith({ timezone: 'Europe/Rome' });
    expect(rome.dateLong('2027-06-10T07:00:00.000Z')).toBe('Thursday, June 10');
    expect(rome.time('2027-06-10T07:00:00.000Z')).toBe('9:00 AM');
  });

  it("turns the day at the club's midnight", () => {
    const rome = formatWith({ timezone: 'Europe/Rome' });
    expect(rome.day('2027-06-10T07:00:00.000Z', '2027-06-09T21:59:00.000Z')).toBe('Tomorrow');
    expect(rome.day('2027-06-10T07:00:00.000Z', '2027-06-09T22:00:00.000Z')).toBe('Today');
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'keeps a calendar day in %s',
    (timezone) => {
      expect(formatWith({ timezone }).dateWithYear('2027-06-30')).toBe('Jun 30, 2027');
    },
  );

  it('names the month of a day that is past or over two weeks away', () => {
    const days = ['2027-01-05', '2027-01-06', '2027-01-14', '2027-02-11'];
    expect(days.map((day) => format.day(day, '2027-01-07'))).toEqual([
      'Tue, Jan 5',
      'Yesterday',
      'Thu 14',
      'Thu, Feb 11',
    ]);
  });

  it('says PM once in a range unless the range crosses noon', () => {
    expect(format.timeRange('2027-01-07T22:00:00Z', '2027-01-07T23:00:00Z')).toBe('5:00–6:00 PM');
    expect(format.timeRange('2027-01-07T16:30:00Z', '2027-01-07T17:30:00Z')).toBe(
      '11:30 AM–12:30 PM',
    );
  });

  it('ends an hour from 01:30 at 03:30 when the clocks go forward', () => {
    expect(format.timeRangeShort('2027-03-14T06:30:00Z', '2027-03-14T07:30:00Z')).toBe('1:30–3:30');
  });

  it("follows the phone's 12- or 24-hour locale in the grid's gutter", () => {
    const times = ['2027-01-07T22:00:00Z', '2027-01-07T22:30:00Z'];
    expect(times.map(format.timeShort)).toEqual(['5 PM', '5:30']);
    expect(times.map(formatWith({ locale: 'es-ES' }).timeShort)).toEqual(['17:00', '17:30']);
  });

  it('writes opening hours that run past midnight', () => {
    expect([420, 1440, 1530].map(format.wallTime)).toEqual(['7:00 AM', '12:00 AM', '1:30 AM']);
  });

  it('counts weekdays from Monday', () => {
    expect([format.weekdayName(1), format.weekdayName(7, 'long')]).toEqual(['Mon', 'Sunday']);
  });

  it('gives a duration in its two largest units', () => {
    expect([45, 60, 110, 3065].map(format.duration)).toEqual([
      '45 min',
      '1 h',
      '1 h 50 min',
      '2 d 3 h',
    ]);
  });

  it('counts down to zero and no further', () => {
    const now = '2027-01-07T00:00:00Z';
    expect(format.countdown(now, '2027-01-07T11:42:08Z')).toBe('11:42:08');
    expect(format.countdown(now, '2027-01-07T00:04:59Z')).toBe('4:59');
    expect(format.countdown(now, '2027-01-06T23:00:00Z')).toBe('0:00');
  });

  it("names today in the player's language", async () => {
    await i18n.changeLanguage('es');
    expect(format.day('2027-01-07', '2027-01-07')).toBe('Hoy');
  });
});

describe('money', () => {
  it.each([
    ['JPY', '¥3,000'],
    ['USD', '$30.00'],
    ['KWD', 'KWD\u00a03.000'],
  ])('writes 3000 minor units of %s as %s', (currency, expected) => {
    expect(formatWith({ currency }).money(3000)).toBe(expected);
  });

  it('drops the decimals of a whole amount only', () => {
    expect([4000, 4250].map(format.moneyShort)).toEqual(['$40', '$42.50']);
  });

  it('signs what came in and what went out', () => {
    expect([1250, -2000, 0].map(format.moneySigned)).toEqual(['+$12.50', '−$20.00', '$0.00']);
  });
});
