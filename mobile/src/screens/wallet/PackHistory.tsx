import type { PackUse } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { QueryView } from '../../features/status/QueryView';
import { usePackUses } from '../../hooks/packs';
import { useShortDate } from '../../hooks/shortDate';
import { dotted } from '../../utils/text';
import { usePurchaseWords } from './usePurchaseWords';

function UseRow({ change, createdAt, purchase }: PackUse) {
  const { t } = useTranslation();
  const shortDate = useShortDate();
  const words = usePurchaseWords();
  const isReturn = change > 0;
  return (
    <ListRow
      title={purchase.label}
      subtitle={dotted(
        t(isReturn ? 'packs.returned' : 'packs.used', { date: shortDate(createdAt) }),
        words.forPlay(purchase),
      )}
      trailing={
        <Text variant="label" weight="bold" color={isReturn ? 'primary' : 'text'}>
          {isReturn ? '+1' : '−1'}
        </Text>
      }
      onPress={() => router.push(`/bookings/${purchase.subjectId}`)}
    />
  );
}

export function PackHistory({ packId }: { packId: string }) {
  const { t } = useTranslation();
  const query = usePackUses(packId);
  return (
    <Section title={t('packs.history')}>
      <QueryView query={query} compact>
        {(uses) => (
          <ListCard>
            {uses.length === 0 && (
              <EmptyState
                compact
                icon="ticket-outline"
                title={t('packs.unusedTitle')}
                message={t('packs.unusedMessage')}
              />
            )}
            {uses.map((use) => (
              <UseRow key={use.id} {...use} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
