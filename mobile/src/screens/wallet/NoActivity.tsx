import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoActivity({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="swap-vertical-outline"
      title={t('wallet.activity.emptyTitle')}
      message={t('wallet.activity.emptyMessage')}
      compact={compact}
    />
  );
}
