import type { Booking } from '@splitstep/shared/api/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { formatBookingTitle, getCourtLabel, listPlayerNames } from '../../utils/bookingText';
import { dotted } from '../../utils/text';

interface BookingSummaryProps {
  booking: Booking;
  withPlayers?: boolean;
  /** Additional `ListRow`s. */
  children?: ReactNode;
}

export function BookingSummary({ booking, withPlayers, children }: BookingSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const club = useClub();
  const playerNames = listPlayerNames(booking);
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={format.dateLong(booking.start)}
        subtitle={format.timeRange(booking.start, booking.end)}
      />
      <ListRow
        icon="tennisball-outline"
        title={dotted(formatBookingTitle(booking), getCourtLabel(booking))}
        subtitle={dotted(t(`common.sports.${booking.sport}`), club.name)}
      />
      {withPlayers && playerNames.length > 1 && (
        <ListRow
          icon="people-outline"
          title={t('together.players.title')}
          subtitle={playerNames.join(', ')}
        />
      )}
      {children}
    </ListCard>
  );
}
