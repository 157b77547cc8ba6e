import { useFormat } from './format';
import { useNow } from './now';

/** Writes "Jan 14" within this year, and "Jan 14, 2028" outside it. */
export function useShortDate(): (when: string) => string {
  const format = useFormat();
  const yearOf = (when: string) => format.localDate(when).slice(0, 4);
  const thisYear = yearOf(useNow());
  return (when) => (yearOf(when) === thisYear ? format.date(when) : format.dateWithYear(when));
}
