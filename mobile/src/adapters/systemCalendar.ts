import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../ports/calendar';

/** Android and iOS 17 show the dialog to an app that has no access to the calendar. */
const needsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const systemCalendar: Calendar = {
  async offerEvent({ title, start, end, timezone, location }) {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync({
      title,
      location,
      startDate: start,
      endDate: end,
      timeZone: timezone,
    });
    return 'offered';
  },
};
