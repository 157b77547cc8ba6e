import type { Booking } from '@splitstep/shared/api/types';
import { nextShare, shareBill } from '@splitstep/shared/rules/shares';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { PaySheet } from '../../features/pay/PaySheet';
import { useFormat } from '../../hooks/format';
import { PLAYER_TOPICS, useHoldShare } from '../../hooks/guests';
import { formatDateAndTimeRange } from '../../utils/bookingText';
import { describeSharePolicy } from '../../utils/cancelPolicy';
import { dotted } from '../../utils/text';

export function PayShareSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const holdShare = useHoldShare(booking.id);
  return (
    <PaySheet
      title={t('together.split.pay')}
      subtitle={dotted(booking.courtName, formatDateAndTimeRange(booking, format))}
      bill={shareBill(nextShare(booking), booking.start)}
      reserve={holdShare}
      changes={PLAYER_TOPICS}
      policy={describeSharePolicy(booking.terms)}
      onPaid={() => showToast({ message: t('pay.wentThrough') })}
      onClose={onClose}
    />
  );
}
