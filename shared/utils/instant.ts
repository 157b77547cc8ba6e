/** ISO 8601 in UTC with milliseconds, as `toISOString` writes it: `<` and `===` order and match. */
export type Instant = string;

/** Half-open: it holds `start` and not `end`. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

const MS_PER_MINUTE = 60_000;

export const toInstant = (time: number | string): Instant => new Date(time).toISOString();

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MS_PER_MINUTE);

export const addHours = (instant: Instant, hours: number): Instant =>
  addMinutes(instant, hours * 60);

export const minutesBetween = (from: Instant, to: Instant): number =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE;

export const overlaps = (a: TimeRange, b: TimeRange): boolean => a.start < b.end && b.start < a.end;

export const earlier = (a: Instant, b: Instant): Instant => (a < b ? a : b);
