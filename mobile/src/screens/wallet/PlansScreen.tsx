import type { MembershipPlan, MembershipSubscription } from '@splitstep/shared/api/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { CardsSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { usePlans } from '../../hooks/plans';
import { useWallet } from '../../hooks/wallet';
import { JoinSheet } from './JoinSheet';
import { PastDueNotices } from './PastDueNotices';
import { PlanCard } from './PlanCard';
import { RenewalSwitch } from './RenewalSwitch';

function standingOf({ status, autoRenew }: MembershipSubscription) {
  if (status === 'past_due') return { key: 'plans.pastDue', tone: 'warning' } as const;
  return autoRenew
    ? ({ key: 'plans.active', tone: 'primary' } as const)
    : ({ key: 'plans.ending', tone: 'neutral' } as const);
}

function OwnPlan({ subscription }: { subscription: MembershipSubscription }) {
  const { t } = useTranslation();
  const { key, tone } = standingOf(subscription);
  return (
    <PlanCard plan={subscription} badge={{ label: t(key), tone }}>
      <RenewalSwitch title={t('plans.autoRenew')} subscription={subscription} />
    </PlanCard>
  );
}

function Plans({ plans }: { plans: MembershipPlan[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const own = useWallet().data?.subscriptions ?? [];
  const [joining, setJoining] = useState<MembershipPlan>();
  const offers = plans
    .filter(({ id }) => !own.some(({ planId }) => planId === id))
    .map((plan) => (
      <PlanCard
        key={plan.id}
        plan={plan}
        badge={{ label: t(`plans.billed.${plan.period}`) }}
        action={{
          label: t('plans.join', { price: format.money(plan.price) }),
          disabled: isOffline,
          onPress: () => setJoining(plan),
        }}
      />
    ));

  if (own.length + offers.length === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        title={t('plans.noneTitle')}
        message={t('plans.noneMessage')}
      />
    );
  }
  return (
    <>
      <PastDueNotices subscriptions={own} />
      {own.length > 0 && (
        <Section title={t('plans.yours')}>
          {own.map((subscription) => (
            <OwnPlan key={subscription.id} subscription={subscription} />
          ))}
        </Section>
      )}
      {own.length > 0 && offers.length > 0 ? (
        <Section title={t('plans.onSale')}>{offers}</Section>
      ) : (
        offers
      )}
      {joining && <JoinSheet plan={joining} onClose={() => setJoining(undefined)} />}
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation();
  const query = usePlans();
  return (
    <Screen title={t('plans.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(plans) => <Plans plans={plans} />}
      </QueryView>
    </Screen>
  );
}
