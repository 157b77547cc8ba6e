import type { MembershipPlan } from '@splitstep/shared/api/types';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format';
import { OfferCard } from './OfferCard';

interface PlanCardProps extends Pick<
  ComponentProps<typeof OfferCard>,
  'badge' | 'action' | 'children'
> {
  plan: Omit<MembershipPlan, 'clubId'>;
}

export function PlanCard({ plan, ...card }: PlanCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const included = plan.includes.map((type) => t(`plans.includes.${type}`));
  return (
    <OfferCard
      {...card}
      name={plan.name}
      price={format.moneyShort(plan.price)}
      priceNote={t(`plans.per.${plan.period}`)}
      points={[...new Set([...included, plan.perks])].filter(Boolean)}
    />
  );
}
