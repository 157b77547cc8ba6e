import type { Booking } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useClub } from '../../hooks/clubs';
import { useServices } from '../../hooks/services';
import { useWrite } from '../../hooks/write';
import { formatBookingTitle, getCourtLabel } from '../../utils/bookingText';
import { dotted } from '../../utils/text';

export function CalendarRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const club = useClub();
  const addEvent = useWrite(
    () =>
      calendar.offerEvent({
        title: dotted(formatBookingTitle(booking), getCourtLabel(booking), club.name),
        start: booking.start,
        end: booking.end,
        timezone: club.timezone,
        location: club.contact.address,
      }),
    {
      onSuccess(result) {
        if (result === 'denied') showToast({ message: t('bookings.calendar.denied') });
      },
    },
  );
  return (
    <ListRow
      icon="add-circle-outline"
      title={t('bookings.calendar.add')}
      disabled={addEvent.isPending}
      onPress={() => addEvent.mutate()}
    />
  );
}
