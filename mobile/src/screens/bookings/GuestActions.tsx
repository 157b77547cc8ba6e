import type { Booking } from '@splitstep/shared/api/types';
import { nextShare } from '@splitstep/shared/rules/shares';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InviteActions } from '../../features/booking/InviteActions';
import { useParticipation } from '../../features/booking/useParticipation';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { LeaveGameSheet } from './LeaveGameSheet';
import { PayShareSheet } from './PayShareSheet';

export function GuestActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const { isChangeable, isInvited, isShareDue } = useParticipation(booking);
  const [openSheet, setOpenSheet] = useState<'payShare' | 'leave'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (isInvited) {
    return (
      <InviteActions
        booking={booking}
        onReplied={(status) => {
          if (status === 'declined') router.back();
        }}
      />
    );
  }
  return (
    <>
      {isShareDue && (
        <Button
          label={t('pay.priced', {
            action: t('together.split.pay'),
            price: format.money(nextShare(booking)),
          })}
          disabled={isOffline}
          onPress={() => setOpenSheet('payShare')}
        />
      )}
      {isChangeable && (
        <Button
          variant={isShareDue ? 'plain' : 'danger'}
          label={t('together.leave.action')}
          disabled={isOffline}
          onPress={() => setOpenSheet('leave')}
        />
      )}
      {openSheet === 'payShare' && <PayShareSheet booking={booking} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveGameSheet booking={booking} onClose={closeSheet} />}
    </>
  );
}
