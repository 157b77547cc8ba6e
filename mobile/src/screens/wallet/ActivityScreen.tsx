import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { refreshScreen } from '../../features/status/refreshScreen';
import { Screen } from '../../features/status/Screen';
import { useCreditEntries } from '../../hooks/wallet';
import { ActivityRow } from './ActivityRow';
import { NoActivity } from './NoActivity';

export function ActivityScreen() {
  const { t } = useTranslation();
  const query = useCreditEntries();
  return (
    <Screen title={t('wallet.activity.title')} scroll={!query.data}>
      <QueryView query={query} skeleton={<ListSkeleton rows={8} />}>
        {(entries) => (
          <PagedList
            items={entries}
            paging={query}
            renderRow={(entry) => <ActivityRow entry={entry} />}
            empty={<NoActivity />}
            onRefresh={refreshScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}
