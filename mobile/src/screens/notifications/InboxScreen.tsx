import { linkOf } from '@splitstep/shared/api/noticeLink';
import type { Notification } from '@splitstep/shared/api/types';
import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useOpenNotice } from '../../features/notifications/useOpenNotice';
import { QueryView } from '../../features/status/QueryView';
import { refreshScreen } from '../../features/status/refreshScreen';
import { Screen } from '../../features/status/Screen';
import { useInbox } from '../../hooks/notifications';
import { NotificationRow } from './NotificationRow';
import { useNewNotificationIds } from './useNewNotificationIds';

function SettingsButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings-outline"
      size={22}
      color="onShell"
      spokenLabel={t('notifications.settings.open')}
      onPress={() => router.push('/notification-settings')}
    />
  );
}

const headerOptions = { headerRight: () => <SettingsButton /> };

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useInbox();
  const newIds = useNewNotificationIds(query.data ?? []);
  const openNotice = useOpenNotice();

  function openNotification(notification: Notification) {
    const wasOpened = openNotice(linkOf(notification));
    if (!wasOpened) showToast({ message: t('errors.not_a_member') });
  }

  return (
    <Screen title={t('notifications.inbox.title')} scroll={!query.data}>
      <Stack.Screen options={headerOptions} />
      <QueryView query={query} skeleton={<ListSkeleton rows={6} />}>
        {(notifications) => (
          <PagedList
            items={notifications}
            paging={query}
            onRefresh={refreshScreen}
            renderRow={(notification) => (
              <NotificationRow
                notification={notification}
                isNew={newIds.includes(notification.id)}
                onPress={() => openNotification(notification)}
              />
            )}
            empty={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.inbox.emptyTitle')}
                message={t('notifications.inbox.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
