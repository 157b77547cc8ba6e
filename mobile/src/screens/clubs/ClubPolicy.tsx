import type { Policy } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

function cancelRule({ cancelHours, refundPercentLate }: Policy) {
  if (cancelHours === 0 || refundPercentLate === 100) return 'cancelAnyTime';
  return refundPercentLate === 0 ? 'cancelThenNothing' : 'cancelThenPart';
}

export function ClubPolicy({ policy }: { policy: Policy }) {
  const { t } = useTranslation();
  const { maxAdvanceDays, maxUpcomingBookings, rescheduleHours } = policy;
  return (
    <Section title={t('clubs.policy.title')}>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('clubs.policy.booking')}
          subtitle={t('clubs.policy.advance', { count: maxAdvanceDays })}
        />
        {maxUpcomingBookings !== undefined && (
          <ListRow
            icon="layers-outline"
            title={t('clubs.policy.fairShare')}
            subtitle={t('clubs.policy.limit', { count: maxUpcomingBookings })}
          />
        )}
        <ListRow
          icon="swap-horizontal-outline"
          title={t('clubs.policy.rescheduling')}
          subtitle={
            rescheduleHours > 0
              ? t('clubs.policy.moveUntil', { hours: rescheduleHours })
              : t('clubs.policy.moveAnyTime')
          }
        />
        <ListRow
          icon="arrow-undo-outline"
          title={t('clubs.policy.cancelling')}
          subtitle={t(`clubs.policy.${cancelRule(policy)}`, {
            hours: policy.cancelHours,
            percent: policy.refundPercentLate,
          })}
        />
      </ListCard>
    </Section>
  );
}
