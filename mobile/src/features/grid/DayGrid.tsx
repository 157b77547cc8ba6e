import type { Booking, BookingType, Sport } from '@splitstep/shared/api/types';
import type { LocalDate } from '@splitstep/shared/utils/clubTime';
import { addHours, type Instant } from '@splitstep/shared/utils/instant';
import { memo, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import { useAvailability } from '../../hooks/availability';
import { useFormat } from '../../hooks/format';
import { QueryView } from '../status/QueryView';
import { CourtGrid } from './CourtGrid';
import { GridSkeleton } from './GridSkeleton';

interface DayGridProps {
  date: LocalDate;
  sport: Sport;
  type: BookingType;
  /** Its cells count as open, and the grid initially scrolls to it. */
  rescheduledBooking?: Booking;
  footer?: ReactElement;
  onSelectCell: (courtId: string, start: Instant) => void;
}

/** Loads and renders one day. Pass stable props, so that opening a sheet does not re-render it. */
export const DayGrid = memo(function DayGrid({ date, sport, type, ...gridProps }: DayGridProps) {
  const format = useFormat();
  const booking = gridProps.rescheduledBooking;
  const query = useAvailability({ date, sport, type, coachId: booking?.coachId ?? undefined });
  const [scrollAnchor] = useState(() =>
    createStore(() => booking && format.time(addHours(booking.start, -1))),
  );
  return (
    <QueryView query={query} skeleton={<GridSkeleton />}>
      {(grid) => <CourtGrid key={sport} grid={grid} scrollAnchor={scrollAnchor} {...gridProps} />}
    </QueryView>
  );
});
