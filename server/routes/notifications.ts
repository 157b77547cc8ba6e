import { listAnnouncements } from '../services/announcements/announcements';
import { listNotifications, markNotificationsRead } from '../services/notifications/inbox';
import { getNotificationPref, updateNotificationPref } from '../services/notifications/prefs';

export const notificationHandlers = {
  listAnnouncements,
  listNotifications,
  markNotificationsRead,
  getNotificationPref,
  updateNotificationPref,
};
