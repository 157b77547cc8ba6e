import type { Booking } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/connection';

export function BookAgainButton({ booking: { type, sport, coachId } }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function openAvailableTimes() {
    if (coachId) router.push(`/coaches/${coachId}`);
    else router.dismissTo({ pathname: '/book', params: { type, sport } });
  }

  return (
    <Button label={t('bookings.bookAgain')} disabled={isOffline} onPress={openAvailableTimes} />
  );
}
