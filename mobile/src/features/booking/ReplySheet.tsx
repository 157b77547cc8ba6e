import type { Booking } from '@splitstep/shared/api/types';
import { nextShare } from '@splitstep/shared/rules/shares';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { BookingSummary } from './BookingSummary';
import { InviteActions } from './InviteActions';

export function ReplySheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const share = nextShare(booking);
  return (
    <Sheet
      open
      title={t('together.invite.from', { name: booking.ownerName })}
      onClose={onClose}
      footer={
        <InviteActions
          booking={booking}
          onReplied={(status) => {
            onClose();
            if (status === 'accepted' && share > 0) router.push(`/bookings/${booking.id}`);
          }}
        />
      }
    >
      <BookingSummary booking={booking} withPlayers />
    </Sheet>
  );
}
