import { instantAt, MINUTES_PER_DAY, type LocalDate } from '@splitstep/shared/utils/clubTime';
import type { Instant } from '@splitstep/shared/utils/instant';

const NOON = 12 * 60;
const EVENING = 17 * 60;

const DAY_PARTS = [
  { name: 'morning', from: 0, to: NOON },
  { name: 'afternoon', from: NOON, to: EVENING },
  { name: 'evening', from: EVENING, to: MINUTES_PER_DAY },
] as const;

/** Groups `items` by the day part that contains their `start`, omitting empty groups. */
export function groupByDayPart<Item extends { start: Instant }>(
  items: Item[],
  date: LocalDate,
  zone: string,
) {
  return DAY_PARTS.map(({ name, from, to }) => {
    const [partStart, partEnd] = [instantAt(date, from, zone), instantAt(date, to, zone)];
    return { name, items: items.filter(({ start }) => start >= partStart && start < partEnd) };
  }).filter((part) => part.items.length > 0);
}
