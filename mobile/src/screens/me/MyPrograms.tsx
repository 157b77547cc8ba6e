import type { Program } from '@splitstep/shared/api/types';
import { isActive } from '@splitstep/shared/rules/enrollment';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatEnrollmentStatus } from '../../features/programs/programText';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { usePrograms } from '../../hooks/programs';
import { dotted } from '../../utils/text';

function ProgramRow({ program }: { program: Program }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, enrollment, nextSessionAt, start, end } = program;
  const dates = nextSessionAt
    ? t('programs.nextSession', {
        date: format.date(nextSessionAt),
        time: format.time(nextSessionAt),
      })
    : format.dateRange(start, end);
  return (
    <ListRow
      icon="trophy-outline"
      title={title}
      subtitle={dotted(formatEnrollmentStatus(enrollment), dates)}
      onPress={() => router.push(`/programs/${id}`)}
    />
  );
}

export function MyPrograms() {
  const { t } = useTranslation();
  const now = useNow();
  const { data: programs = [] } = usePrograms();
  const ownPrograms = programs.filter(
    ({ enrollment, endsAt }) => isActive(enrollment) && endsAt > now,
  );
  if (ownPrograms.length === 0) return null;
  return (
    <Section title={t('programs.mine')}>
      <ListCard>
        {ownPrograms.map((program) => (
          <ProgramRow key={program.id} program={program} />
        ))}
      </ListCard>
    </Section>
  );
}
