import type { FetchStatus } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { describeFailure } from '../../api/failureMessage';
import { probeServer } from '../../api/reachability';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsOffline } from '../../hooks/connection';
import { refreshScreen } from './refreshScreen';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
  };
  /** Shaped like the content. A list of rows unless given. */
  skeleton?: ReactNode;
  /** For a section or a sheet. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A read's data, however old. Without any, it says why: offline, failed or still loading. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  compact,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title={t('status.offlineTitle')}
        message={t('status.offlineMessage')}
        onRetry={() => void probeServer()}
        compact={compact}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return skeleton;
  if (isRefusal(query.error, 'not_found')) {
    const homeAction = { label: t('status.goHome'), onPress: () => router.dismissTo('/') };
    return (
      <EmptyState
        icon="search"
        title={t('status.notFoundTitle')}
        message={t('status.notFoundMessage')}
        action={compact ? undefined : homeAction}
        compact={compact}
      />
    );
  }
  // Retries every active query, because the screen's other sections render nothing when they fail.
  return (
    <ErrorState
      message={describeFailure(query.error)}
      onRetry={() => void refreshScreen()}
      compact={compact}
    />
  );
}
