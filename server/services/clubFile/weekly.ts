import type { z } from 'zod';
import type { WeeklyRange } from '@splitstep/shared/api/types';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import { MINUTES_PER_DAY } from '@splitstep/shared/utils/clubTime';
import { distinct, fold, someOf, written } from './fields';

const DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const MINUTES_PER_WEEK = DAYS.length * MINUTES_PER_DAY;

const day = written('mon, tue, wed, thu, fri, sat or sun', (text) =>
  text.length < 3
    ? undefined
    : DAYS.findIndex((name) => name.startsWith(fold(text))) + 1 || undefined,
);

const days = someOf(day).transform((numbers) => distinct(numbers).sort());

function readTime(text: string): number | undefined {
  const [, hours, minutes] = /^(\d\d?):([0-5]\d)$/.exec(text) ?? [];
  const minute = Number(hours) * 60 + Number(minutes);
  return minute <= MINUTES_PER_DAY ? minute : undefined;
}

/** Minutes after midnight. */
export const time = written('a time from 00:00 to 24:00', readTime);

const startTime = time.refine((minute) => minute < MINUTES_PER_DAY, 'must be before 24:00');

const onTheGrid = (anyTime: typeof time) =>
  anyTime.refine((minute) => minute % SLOT_MINUTES === 0, 'must be on the hour or the half hour');

export const weeklyTimes = { days, from: startTime, to: time };
export const weeklySlots = { days, from: onTheGrid(startTime), to: onTheGrid(time) };

/** An end before the start is on the next day. */
export function pastMidnight<Range extends WeeklyRange>(range: Range, ctx: z.RefinementCtx): Range {
  if (range.to === range.from && range.from > 0) {
    const message = 'is the same as from; for a whole day write 00:00 to 24:00';
    ctx.addIssue({ code: 'custom', path: ['to'], message });
  }
  return range.to > range.from ? range : { ...range, to: range.to + MINUTES_PER_DAY };
}

/** Sunday night runs into Monday morning. */
function startsWithin(outer: WeeklyRange, inner: WeeklyRange): boolean {
  return outer.days.some((outerDay) =>
    inner.days.some((innerDay) => {
      const gap = (innerDay - outerDay) * MINUTES_PER_DAY + inner.from - outer.from;
      return (gap + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < outer.to - outer.from;
    }),
  );
}

export function neverOverlapping<Range extends WeeklyRange>(
  ranges: Range[],
  ctx: z.RefinementCtx,
): Range[] {
  ranges.forEach((range, at) => {
    const first = ranges.findIndex((one) => startsWithin(one, range) || startsWithin(range, one));
    const message = `entry ${at + 1} overlaps entry ${first + 1}`;
    if (first < at) ctx.addIssue({ code: 'custom', path: [at], message });
  });
  return ranges;
}
