import type { ProgramDetail } from '@splitstep/shared/api/types';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { CardsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useNow } from '../../hooks/now';
import { useProgram } from '../../hooks/programs';
import { EnrollmentNotice } from './EnrollmentNotice';
import { ProgramCard } from './ProgramCard';
import { ProgramFooter } from './ProgramFooter';
import { SessionList } from './SessionList';
import { Standings } from './Standings';
import { WithdrawButton } from './WithdrawButton';

function ProgramDetails({ program }: { program: ProgramDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const { kind, title, description, sessions, enrollment, endsAt } = program;
  return (
    <>
      <EnrollmentNotice program={program} />
      <ProgramCard program={program} />
      {kind === 'league' && <Standings league={program} />}
      {description !== '' && (
        <Section title={t('programs.about')}>
          <Card>
            <Text>{description}</Text>
          </Card>
        </Section>
      )}
      {sessions.length > 0 && program.status !== 'cancelled' && <SessionList sessions={sessions} />}
      {enrollment?.status === 'enrolled' && now < endsAt && (
        <WithdrawButton enrollmentId={enrollment.id} status="enrolled" programTitle={title} />
      )}
    </>
  );
}

export function ProgramScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProgram(id);
  return (
    <Screen
      key={id}
      title={query.data?.title ?? t('programs.kinds.program')}
      footer={query.data && <ProgramFooter program={query.data} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton cards={2} />}>
        {(program) => <ProgramDetails program={program} />}
      </QueryView>
    </Screen>
  );
}
