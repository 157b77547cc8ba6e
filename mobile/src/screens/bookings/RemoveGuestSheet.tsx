import type { BookingGuest } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRemoveGuest } from '../../hooks/guests';

interface RemoveGuestSheetProps {
  bookingId: string;
  guest: BookingGuest;
  onClose: () => void;
}

export function RemoveGuestSheet({ bookingId, guest, onClose }: RemoveGuestSheetProps) {
  const { t } = useTranslation();
  const removeGuest = useRemoveGuest();
  return (
    <ConfirmSheet
      open
      danger
      title={t('together.friends.removeTitle', { name: guest.name })}
      message={t('together.friends.removeMessage')}
      confirmLabel={t('common.remove')}
      busy={removeGuest.isPending}
      disabled={removeGuest.disabled}
      onConfirm={() =>
        removeGuest.mutate({ id: bookingId, userId: guest.userId }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}
