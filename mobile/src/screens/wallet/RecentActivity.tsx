import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { QueryView } from '../../features/status/QueryView';
import { useCreditEntries } from '../../hooks/wallet';
import { ActivityRow } from './ActivityRow';
import { NoActivity } from './NoActivity';

const SHOWN = 3;

export function RecentActivity() {
  const { t } = useTranslation();
  const query = useCreditEntries();
  const seeAll = {
    label: t('common.seeAll'),
    spokenLabel: t('wallet.activity.seeAll'),
    onPress: () => router.push('/wallet/activity'),
  };
  return (
    <Section title={t('wallet.activity.title')} action={query.data?.[SHOWN] && seeAll}>
      <QueryView query={query} compact>
        {(entries) => (
          <ListCard>
            {entries.length === 0 && <NoActivity compact />}
            {entries.slice(0, SHOWN).map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
