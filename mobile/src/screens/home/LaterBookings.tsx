import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { BookingRow } from '../../features/booking/BookingRow';
import { useUpcomingBookings } from '../../hooks/bookings';

/** Includes the booking that `HomeHero` renders. */
const HOME_BOOKING_COUNT = 3;

export function LaterBookings() {
  const { t } = useTranslation();
  const bookings = useUpcomingBookings().data?.slice(1, HOME_BOOKING_COUNT) ?? [];
  if (bookings.length === 0) return null;
  return (
    <Section
      title={t('home.alsoComingUp')}
      action={{
        label: t('common.seeAll'),
        spokenLabel: t('bookings.seeAll'),
        onPress: () => router.push('/bookings'),
      }}
    >
      <ListCard>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </Section>
  );
}
