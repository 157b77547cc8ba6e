import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
  compact?: boolean;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  compact,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={title ?? t('common.loadFailed')}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
