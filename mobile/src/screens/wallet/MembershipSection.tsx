import type { MembershipSubscription } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { usePlans } from '../../hooks/plans';
import { RenewalSwitch } from './RenewalSwitch';

const openPlans = () => router.push('/wallet/plans');

export function MembershipSection({ subscriptions }: { subscriptions: MembershipSubscription[] }) {
  const { t } = useTranslation();
  const isOnSale = !!usePlans().data?.length;
  const hasAny = subscriptions.length > 0;

  if (!hasAny && !isOnSale) return null;
  return (
    <Section
      title={t('plans.section')}
      action={hasAny ? { label: t('plans.seePlans'), onPress: openPlans } : undefined}
    >
      <ListCard>
        {subscriptions.map((subscription) => (
          <RenewalSwitch
            key={subscription.id}
            title={subscription.name}
            subscription={subscription}
          />
        ))}
        {!hasAny && (
          <ListRow
            icon="ribbon-outline"
            title={t('plans.buyOne')}
            subtitle={t('plans.invitation')}
            onPress={openPlans}
          />
        )}
      </ListCard>
    </Section>
  );
}
