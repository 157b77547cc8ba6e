import type { TimeRange } from '@splitstep/shared/utils/instant';

export interface CalendarEvent extends TimeRange {
  title: string;
  timezone: string;
  location?: string;
}

export interface Calendar {
  /** Opens the system's own dialog, filled in. The player saves the event there, or does not. */
  offerEvent(event: CalendarEvent): Promise<'offered' | 'denied'>;
}
