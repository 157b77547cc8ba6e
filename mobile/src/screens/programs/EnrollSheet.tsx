import type { Program } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { PaySheet } from '../../features/pay/PaySheet';
import { plainBill } from '../../features/pay/plainBill';
import { formatSchedule, formatWithdrawalPolicy } from '../../features/programs/programText';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { useReserveEnrollment } from '../../hooks/programs';

interface EnrollSheetProps {
  program: Program;
  /** The id of the offered enrollment, when the player is accepting a waitlist offer. */
  offerId?: string;
  onClose: () => void;
}

export function EnrollSheet({ program, offerId, onClose }: EnrollSheetProps) {
  const { t } = useTranslation();
  const { policy } = useClub();
  const format = useFormat();
  const now = useNow();
  const reserve = useReserveEnrollment(program.id, offerId);
  return (
    <PaySheet
      title={program.title}
      subtitle={formatSchedule(program, format)}
      policy={formatWithdrawalPolicy(program, policy, now, format)}
      bill={plainBill('enrollment', program.price)}
      changes={['programs']}
      reserve={reserve}
      onPaid={(checkout) => {
        if (!checkout) showToast({ message: t('programs.waitlist.joinedInstead') });
      }}
      onRefused={({ code }) => {
        if (code === 'offer_not_open' || code === 'enrollment_closed') onClose();
      }}
      onClose={onClose}
    />
  );
}
