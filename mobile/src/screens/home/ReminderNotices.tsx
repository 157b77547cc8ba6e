import { isReminderTime } from '@splitstep/shared/rules/reminders';
import { minutesBetween } from '@splitstep/shared/utils/instant';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { Section } from '../../components/Section';
import { useUpcomingBookings } from '../../hooks/bookings';
import { useFormat } from '../../hooks/format';
import { useNotificationPreferences } from '../../hooks/notifications';
import { useNow } from '../../hooks/now';
import { usePushPermission } from '../../hooks/push';
import { dismissPermissionNotice, usePushPermissionStore } from '../../stores/pushPermission';
import { dotted } from '../../utils/text';

/** Derived from the cached bookings and not from the inbox, so that it also works offline. */
function DueReminders() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { data: preferences } = useNotificationPreferences();
  const { data: bookings = [] } = useUpcomingBookings();
  const dueBookings = bookings.filter(({ start }) => isReminderTime(start, now));
  if (dueBookings.length === 0 || preferences?.reminders === false) return null;
  return (
    <Section
      title={t('notifications.reminders.title')}
      action={{
        label: t('notifications.reminders.manage'),
        onPress: () => router.push('/notification-settings'),
      }}
    >
      <ListCard>
        {dueBookings.map(({ id, courtName, start }) => (
          <ListRow
            key={id}
            icon="alarm-outline"
            title={t('notifications.reminders.startsIn', {
              duration: format.duration(minutesBetween(now, start)),
            })}
            subtitle={dotted(courtName, format.day(start, now), format.time(start))}
            onPress={() => router.push(`/bookings/${id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** Replaces push reminders on a device where the permission is denied. */
export function ReminderNotices() {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const isNoticeDismissed = usePushPermissionStore((state) => state.isNoticeDismissed);
  if (permission !== 'denied') return null;
  return (
    <>
      {!isNoticeDismissed && (
        <NoticeCard
          tone="neutral"
          icon="notifications-off-outline"
          title={t('notifications.permission.title')}
          message={t('notifications.permission.homeMessage')}
          onDismiss={dismissPermissionNotice}
        />
      )}
      <DueReminders />
    </>
  );
}
