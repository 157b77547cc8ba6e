import type { Booking, MembershipSubscription } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DateBadge } from '../../components/DateBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { NoticeCard } from '../../components/NoticeCard';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { useFormat } from '../../hooks/format';
import { useBookingsBeyondPlan, useUpdateSubscription } from '../../hooks/plans';
import { dotted } from '../../utils/text';

function LostBookings({ bookings }: { bookings: Booking[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (bookings.length === 0) return <Notice message={t('plans.stop.nothingLost')} />;
  return (
    <>
      <NoticeCard
        title={t('plans.stop.warning', { count: bookings.length })}
        message={t('plans.stop.warningWhen')}
      />
      <ListCard>
        {bookings.map(({ id, type, courtName, start, end }) => (
          <ListRow
            key={id}
            leading={<DateBadge label={format.month(start)} day={format.dayOfMonth(start)} />}
            title={courtName}
            subtitle={dotted(format.timeRange(start, end), t(`common.bookingTypes.${type}`))}
          />
        ))}
      </ListCard>
    </>
  );
}

interface StopRenewalSheetProps {
  subscription: MembershipSubscription;
  lastDay: string;
  onClose: () => void;
}

/** Auto-renew goes off only once the player has seen which bookings that costs them. */
export function StopRenewalSheet({ subscription, lastDay, onClose }: StopRenewalSheetProps) {
  const { t } = useTranslation();
  const { id, name, status } = subscription;
  const lost = useBookingsBeyondPlan(id);
  const update = useUpdateSubscription();
  return (
    <ConfirmSheet
      open
      danger
      title={t('plans.stop.title')}
      message={
        status === 'past_due'
          ? t('plans.stop.messagePastDue', { name })
          : t('plans.stop.message', { name, date: lastDay })
      }
      confirmLabel={t('plans.stop.confirm')}
      cancelLabel={t('plans.stop.keep')}
      busy={update.isPending}
      disabled={update.disabled || !lost.data}
      onConfirm={() => update.mutate({ id, autoRenew: false }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QueryView query={lost} skeleton={<ListSkeleton rows={1} />} compact>
        {(bookings) => <LostBookings bookings={bookings} />}
      </QueryView>
    </ConfirmSheet>
  );
}
