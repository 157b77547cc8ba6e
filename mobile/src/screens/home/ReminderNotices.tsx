export function ReminderNotices() {
  return null;
}
