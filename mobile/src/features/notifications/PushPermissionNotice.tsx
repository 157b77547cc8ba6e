import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NoticeCard } from '../../components/NoticeCard';
import { usePushPermission, useRequestPushPermission } from '../../hooks/push';

interface PushPermissionNoticeProps {
  /** The consequence of the missing permission on this screen. */
  message: string;
}

/** Renders only while the push permission is missing, with the action that grants it. */
export function PushPermissionNotice({ message }: PushPermissionNoticeProps) {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === 'granted' || permission === 'unknown') return null;

  const actions = {
    notRequested: {
      label: t('notifications.permission.turnOn'),
      onPress: () => void requestPermission(),
    },
    denied: {
      label: t('notifications.permission.openSettings'),
      onPress: () => void Linking.openSettings(),
    },
  };
  return (
    <NoticeCard
      tone="neutral"
      icon="notifications-off-outline"
      title={t('notifications.permission.title')}
      message={message}
      action={actions[permission]}
    />
  );
}
