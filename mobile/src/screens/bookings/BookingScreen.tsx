import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { EmptyState } from '../../components/EmptyState';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/Skeleton';
import { BookingSummary } from '../../features/booking/BookingSummary';
import { useParticipation } from '../../features/booking/useParticipation';
import { Receipt } from '../../features/receipt/Receipt';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useBooking, type CachedBooking } from '../../hooks/bookings';
import { useFormat } from '../../hooks/format';
import { formatBookingSummary, formatDayAndTime } from '../../utils/bookingText';
import { describeCancelPolicy } from '../../utils/cancelPolicy';
import { firstName } from '../../utils/text';
import { BookAgainButton } from './BookAgainButton';
import { CalendarRow } from './CalendarRow';
import { CancelledCard } from './CancelledCard';
import { GuestActions } from './GuestActions';
import { OwnerActions } from './OwnerActions';
import { PlayersSection } from './PlayersSection';
import { SharingOptions } from './SharingOptions';

function BookingDetails({ booking }: { booking: CachedBooking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, isOwner, isChangeable, isInvited, isShareDue, canManage } =
    useParticipation(booking);
  const { start, status, terms, ownerName, payments = [] } = booking;
  const title = formatDayAndTime(start, now, format);
  const subtitle = formatBookingSummary(booking, format);
  const overline = isInvited
    ? t('together.invite.from', { name: firstName(ownerName) })
    : t(`bookings.status.${status}`);

  function renderFooter() {
    if (isChangeable || isShareDue) {
      return isOwner ? <OwnerActions booking={booking} /> : <GuestActions booking={booking} />;
    }
    return (
      (status === 'cancelled' || status === 'completed') && <BookAgainButton booking={booking} />
    );
  }

  return (
    <Screen title={t('bookings.detailTitle')} footer={renderFooter()}>
      {status === 'cancelled' ? (
        <CancelledCard title={title} subtitle={subtitle} />
      ) : (
        <HeroCard overline={overline} title={title} subtitle={subtitle} />
      )}
      <BookingSummary booking={booking}>
        {isChangeable && <CalendarRow booking={booking} />}
      </BookingSummary>
      {(booking.guests.length > 0 || (canManage && booking.capacity > 1)) && (
        <PlayersSection booking={booking} />
      )}
      {isOwner && <SharingOptions booking={booking} />}
      {payments.map((payment) => (
        <Receipt key={payment.id} payment={payment} />
      ))}
      {canManage && <Notice message={describeCancelPolicy(terms, start, now)} />}
    </Screen>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  if (query.data) return <BookingDetails booking={query.data} />;
  return (
    <Screen title={t('bookings.detailTitle')}>
      {isRefusal(query.error, 'not_found', 'invalid_input') ? (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('bookings.notFound')}
          message={t('bookings.notFoundHint')}
          action={{ label: t('bookings.all'), onPress: () => router.dismissTo('/bookings') }}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton hero />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
