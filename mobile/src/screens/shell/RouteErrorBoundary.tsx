import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { RouteErrorView } from '../../components/RouteErrorView';
import { useServices } from '../../hooks/services';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  useEffect(() => {
    crashReporter.recordError(error);
  }, [crashReporter, error]);
  return <RouteErrorView onRetry={() => void retry()} />;
}
