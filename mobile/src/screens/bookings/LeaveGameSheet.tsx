import type { Booking } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useParticipation } from '../../features/booking/useParticipation';
import { useReplyToInvite } from '../../hooks/guests';
import { firstName } from '../../utils/text';

export function LeaveGameSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { guest } = useParticipation(booking);
  const reply = useReplyToInvite();

  function handleSuccess() {
    showToast({ message: t('together.leave.done') });
    router.back();
  }

  return (
    <ConfirmSheet
      open
      danger
      title={t('together.leave.title')}
      message={t('together.leave.message', { name: firstName(booking.ownerName) })}
      confirmLabel={t('together.leave.action')}
      cancelLabel={t('together.leave.stay')}
      busy={reply.isPending}
      disabled={reply.disabled}
      onConfirm={() =>
        reply.mutate({ id: booking.id, status: 'declined' }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      {guest?.sharePaid && <Notice tone="warning" message={t('together.split.leaveWarning')} />}
    </ConfirmSheet>
  );
}
