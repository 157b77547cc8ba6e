import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { BookingRow } from '../../features/booking/BookingRow';
import { useUpcomingBookings } from '../../hooks/bookings';

const PREVIEW_BOOKING_COUNT = 3;

export function MyBookings() {
  const { t } = useTranslation();
  const bookings = useUpcomingBookings().data ?? [];
  return (
    <Section title={t(bookings.length > 0 ? 'bookings.upcoming' : 'bookings.title')}>
      {bookings.length > 0 && (
        <ListCard>
          {bookings.slice(0, PREVIEW_BOOKING_COUNT).map((booking) => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('bookings.all')}
          subtitle={t('bookings.allSummary')}
          onPress={() => router.push('/bookings')}
        />
        <ListRow
          icon="alarm-outline"
          title={t('together.alerts.title')}
          subtitle={t('together.alerts.summary')}
          onPress={() => router.push('/slot-alerts')}
        />
      </ListCard>
    </Section>
  );
}
