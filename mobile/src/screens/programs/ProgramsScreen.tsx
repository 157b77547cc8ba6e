import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CardsSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { usePrograms } from '../../hooks/programs';
import { ProgramList } from './ProgramList';

export function ProgramsScreen() {
  const { t } = useTranslation();
  const club = useClub();
  const query = usePrograms();
  return (
    <Screen key={club.id}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(programs) =>
          programs.length > 0 ? (
            <ProgramList programs={programs} />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('programs.emptyTitle')}
              message={t('programs.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
