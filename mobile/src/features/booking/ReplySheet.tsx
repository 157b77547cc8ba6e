import type { Booking } from '@splitstep/shared/api/types';
import { nextShare } from '@splitstep/shared/rules/shares';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/format';
import { BookingSummary } from './BookingSummary';
import { InviteActions } from './InviteActions';

export function ReplySheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const share = nextShare(booking);
  return (
    <Sheet
      open
      title={t('together.invite.from', { name: booking.ownerName })}
      onClose={onClose}
      footer={
        <InviteActions
          bookingId={booking.id}
          onReplied={(status) => {
            onClose();
            if (status === 'accepted' && share > 0) router.push(`/bookings/${booking.id}`);
          }}
        />
      }
    >
      <BookingSummary booking={booking} withPlayers />
      {share > 0 && <Notice message={t('together.split.asked', { amount: format.money(share) })} />}
    </Sheet>
  );
}
