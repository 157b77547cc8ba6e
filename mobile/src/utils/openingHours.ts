import type { WeeklyRange } from '@splitstep/shared/api/types';
import { MINUTES_PER_DAY } from '@splitstep/shared/utils/clubTime';
import { i18n } from '../i18n';
import type { Format } from './format';

/** "7:00 AM – 10:00 PM", with a line for each time that the club opens on that weekday. */
export function hoursOn(day: number, hours: WeeklyRange[], { wallTime }: Format): string {
  const lines = hours
    .filter(({ days }) => days.includes(day))
    .sort((a, b) => a.from - b.from)
    .map(({ from, to }) =>
      to - from === MINUTES_PER_DAY
        ? i18n.t('clubs.info.allDay')
        : `${wallTime(from)} – ${wallTime(to)}`,
    );
  return lines.join('\n') || i18n.t('clubs.info.closed');
}

/** The week from Monday, with neighbouring days that keep the same hours joined. */
export function weeklyHours(hours: WeeklyRange[], format: Format) {
  const runs: { first: string; last?: string; times: string }[] = [];
  for (let day = 1; day <= 7; day++) {
    const times = hoursOn(day, hours, format);
    const previous = runs.at(-1);
    if (previous?.times === times) previous.last = format.weekdayName(day);
    else runs.push({ first: format.weekdayName(day), times });
  }
  return runs.map(({ first, last, times }) => ({
    days: last ? `${first} – ${last}` : first,
    times,
  }));
}
