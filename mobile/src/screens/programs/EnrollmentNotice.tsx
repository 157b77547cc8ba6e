import type { Program } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { PushPermissionNotice } from '../../features/notifications/PushPermissionNotice';
import { OfferNotice } from '../../features/programs/OfferNotice';

/** The notice above a program's card, if its status or the player's enrollment needs one. */
export function EnrollmentNotice({ program: { status, enrollment } }: { program: Program }) {
  const { t } = useTranslation();

  if (status === 'cancelled') {
    return (
      <NoticeCard
        icon="close-circle-outline"
        title={t('programs.cancelledTitle')}
        message={t('programs.cancelledMessage')}
      />
    );
  }
  if (enrollment?.status === 'waitlisted') {
    return <PushPermissionNotice message={t('notifications.permission.waitlistMessage')} />;
  }
  if (enrollment?.status === 'expired' && status === 'open') {
    return (
      <NoticeCard
        tone="neutral"
        icon="hourglass-outline"
        title={t('programs.offer.expiredTitle')}
        message={t('programs.offer.expiredMessage')}
      />
    );
  }
  return <OfferNotice enrollment={enrollment} caption={t('programs.offer.held')} />;
}
