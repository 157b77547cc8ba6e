import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from '../../hooks/notifications';
import { spoken } from '../../utils/text';

export function InboxButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon="notifications-outline"
      color="onShell"
      dot={hasUnread}
      spokenLabel={spoken(
        t('notifications.inbox.title'),
        hasUnread && t('notifications.inbox.unreadCount', { count: unreadCount }),
      )}
      onPress={() => router.push('/inbox')}
    />
  );
}
