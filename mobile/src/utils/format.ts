import { addDays, dateAt, MINUTES_PER_DAY, type LocalDate } from '@splitstep/shared/utils/clubTime';
import type { Instant } from '@splitstep/shared/utils/instant';
import { memoize } from '@splitstep/shared/utils/memoize';
import { formatMoney } from '@splitstep/shared/utils/money';
import { i18n } from '../i18n';

interface FormatSettings {
  locale: string;
  timezone: string;
  currency: string;
}

/** An instant, which is read in the club's zone, or a calendar day. */
type When = string;

const patterns = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  month: { month: 'short' },
  date: { month: 'short', day: 'numeric' },
  dateWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  dateWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  dateLong: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof patterns;

const A_SUNDAY = '2023-12-31';
const formatters = new Map<string, Intl.DateTimeFormat>();

function write(time: number, pattern: Pattern, locale: string, timeZone: string): string {
  const key = `${pattern} ${locale} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...patterns[pattern], timeZone });
  formatters.set(key, formatter);
  // Engines disagree about which space goes before "PM".
  return formatter.format(time).replace(/\s/g, ' ');
}

/** "5:00 PM" as "5:00" and " PM". A 24-hour time has no period. */
function splitPeriod(time: string) {
  const period = /\d(\D+)$/.exec(time)?.[1] ?? '';
  return { clock: time.slice(0, time.length - period.length), period };
}

const isCalendarDay = (when: When) => !when.includes('T');
const twoDigits = (value: number) => String(value).padStart(2, '0');

const unit = (name: 'days' | 'hours' | 'minutes', value: number) =>
  i18n.t(`common.duration.${name}`, { value });

/** "45 min", "1 h 50 min", "2 d 3 h". */
function duration(totalMinutes: number): string {
  const total = Math.max(0, Math.ceil(totalMinutes));
  const days = Math.floor(total / MINUTES_PER_DAY);
  const hours = Math.floor(total / 60) % 24;
  const minutes = total % 60;
  if (days > 0) return unit('days', days) + (hours ? ` ${unit('hours', hours)}` : '');
  if (hours > 0) return unit('hours', hours) + (minutes ? ` ${unit('minutes', minutes)}` : '');
  return unit('minutes', minutes);
}

/** "11:42:08", and "4:59" within the last hour. */
function countdown(now: Instant, deadline: Instant): string {
  const seconds = Math.max(0, Math.ceil((Date.parse(deadline) - Date.parse(now)) / 1000));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** Dates and money as the phone's locale writes them, in the club's zone and currency. */
export function createFormat({ locale, timezone, currency }: FormatSettings) {
  // Intl is slow on phones, and a grid formats the same few times and prices in every cell.
  const writer = (pattern: Pattern) =>
    memoize((when: When) =>
      write(Date.parse(when), pattern, locale, isCalendarDay(when) ? 'UTC' : timezone),
    );

  const time = writer('time');
  const date = writer('date');
  const weekday = writer('weekday');
  const dateWithWeekday = writer('dateWithWeekday');
  const money = memoize((amount: number) => formatMoney(amount, currency, locale));
  const localDate = memoize((when: When): LocalDate =>
    isCalendarDay(when) ? when : dateAt(when, timezone),
  );
  const dayOfMonth = (when: When) => String(Number(localDate(when).slice(8)));

  function day(when: When, now: When): string {
    const [target, today] = [localDate(when), localDate(now)];
    if (target === today) return i18n.t('common.today');
    if (target === addDays(today, 1)) return i18n.t('common.tomorrow');
    if (target === addDays(today, -1)) return i18n.t('common.yesterday');
    const isNear = target > today && target <= addDays(today, 14);
    return isNear ? `${weekday(target)} ${dayOfMonth(target)}` : dateWithWeekday(target);
  }

  return {
    /** "$40.00" */
    money,
    /** "$40", but "$42.50" */
    moneyShort: memoize((amount: number) => formatMoney(amount, currency, locale, 'short')),
    /** "+$12.50", "−$20.00" */
    moneySigned: (amount: number) =>
      (amount > 0 ? '+' : amount < 0 ? '−' : '') + money(Math.abs(amount)),

    /** "6:00 PM" */
    time,
    /** For the grid's gutter: "5 PM", "5:30". */
    timeShort: (instant: Instant) => {
      const { clock, period } = splitPeriod(time(instant));
      return period && /[:.]00$/.test(clock) ? clock.slice(0, -3) + period : clock;
    },
    /** "5:00–6:00 PM", "11:30 AM–12:30 PM" */
    timeRange: (start: Instant, end: Instant) => {
      const from = splitPeriod(time(start));
      const to = time(end);
      return `${from.clock}${to.endsWith(from.period) ? '' : from.period}–${to}`;
    },
    /** For a grid cell: "6:00–7:30". */
    timeRangeShort: (start: Instant, end: Instant) =>
      `${splitPeriod(time(start)).clock}–${splitPeriod(time(end)).clock}`,
    /** Minutes after midnight, as opening hours are given: 420 is "7:00 AM". */
    wallTime: (minute: number) => write(minute * 60_000, 'time', locale, 'UTC'),

    /** The club's calendar day, "2027-01-14". */
    localDate,
    /** "Today", "Tomorrow", "Yesterday", "Thu 14" for two weeks, otherwise "Thu, Feb 11". */
    day,
    /** "Jan 14" */
    date,
    /** "Thu, Jan 14" */
    dateWithWeekday,
    /** "Jan 14, 2027" */
    dateWithYear: writer('dateWithYear'),
    /** "Thursday, January 14" */
    dateLong: writer('dateLong'),
    /** "Nov 18 – Mar 3" */
    dateRange: (start: When, end: When) =>
      localDate(start) === localDate(end) ? date(start) : `${date(start)} – ${date(end)}`,
    /** "Thu" */
    weekday,
    /** "14" */
    dayOfMonth,
    /** "Jan" */
    month: writer('month'),
    /** From 1 (Monday) to 7. */
    weekdayName: (number: number, length: 'short' | 'long' = 'short') =>
      writer(length === 'long' ? 'weekdayLong' : 'weekday')(addDays(A_SUNDAY, number)),

    /** "90 min", as a slot's length is said. */
    minutes: (value: number) => unit('minutes', value),
    duration,
    countdown,
  };
}

export type Format = ReturnType<typeof createFormat>;
