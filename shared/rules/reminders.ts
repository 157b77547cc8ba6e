import { addHours, type Instant } from '../utils/instant';

const REMINDER_HOURS = [24, 2];

const reminderMoments = (start: Instant): Instant[] =>
  REMINDER_HOURS.map((hours) => addHours(start, -hours));

/** The next reminder for play at `start`. A moment that does not lie ahead is passed over. */
export const nextReminderAt = (start: Instant, now: Instant): Instant | null =>
  reminderMoments(start).find((moment) => moment > now) ?? null;

/** From the first reminder until play starts. */
export const isReminderTime = (start: Instant, now: Instant): boolean =>
  now < start && reminderMoments(start).some((moment) => moment <= now);
