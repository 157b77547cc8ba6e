import type { Calendar, CalendarEvent } from '../../mobile/src/ports/calendar';

export function createRecordingCalendar(): Calendar & { events: CalendarEvent[] } {
  const events: CalendarEvent[] = [];
  return {
    events,
    async offerEvent(event) {
      events.push(event);
      return 'offered';
    },
  };
}
