import type { Booking } from '@splitstep/shared/api/types';
import { addDays } from '@splitstep/shared/utils/clubTime';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DateBadge } from '../../components/DateBadge';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format';
import { formatBookingTitle, getCourtLabel } from '../../utils/bookingText';
import { dotted, firstName, spoken } from '../../utils/text';
import { ReplyButton } from './ReplyButton';
import { useParticipation } from './useParticipation';

/** Further ahead, the badge shows the month instead of the weekday. */
const MAX_WEEKDAY_BADGE_DAYS = 14;

export function BookingRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, isInvited, isShareDue } = useParticipation(booking);
  const { id, start, status, ownerName } = booking;
  const isInactive = status === 'cancelled' || status === 'completed';
  const showsWeekday =
    !isInactive &&
    format.localDate(start) <= addDays(format.localDate(now), MAX_WEEKDAY_BADGE_DAYS);

  function getStatusLabel() {
    if (status === 'cancelled') return t('bookings.status.cancelled');
    if (isInvited) return t('together.invite.from', { name: firstName(ownerName) });
    return isShareDue && t('together.split.yoursDue');
  }

  const title = formatBookingTitle(booking);
  const details = [format.time(start), getCourtLabel(booking), getStatusLabel()];
  return (
    <ListRow
      leading={
        <DateBadge
          label={showsWeekday ? format.weekday(start) : format.month(start)}
          day={format.dayOfMonth(start)}
          muted={isInactive}
        />
      }
      title={title}
      subtitle={dotted(...details)}
      spokenLabel={spoken(title, format.dateLong(start), ...details)}
      onPress={() => router.push(`/bookings/${id}`)}
      action={isInvited && <ReplyButton key={id} booking={booking} variant="tinted" />}
    />
  );
}
