import type { Coach } from '@splitstep/shared/api/types';
import { findFirstOpenDate, listBookableDates } from '@splitstep/shared/rules/days';
import { dateAt, type LocalDate } from '@splitstep/shared/utils/clubTime';
import { useMemo } from 'react';
import { useClub } from '../../hooks/clubs';
import { useNow } from '../../hooks/now';

/** Returns `selectedDate` while it is bookable, otherwise the first date with opening hours left. */
export function useBookableDate(selectedDate: LocalDate | undefined, coach?: Coach): LocalDate {
  const club = useClub();
  const now = useNow();
  return useMemo(() => {
    const dates = listBookableDates(club, dateAt(now, club.timezone));
    return dates.find((date) => date === selectedDate) ?? findFirstOpenDate(club, now, coach);
  }, [club, now, selectedDate, coach]);
}
