import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failureMessage';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { NoticeCard } from '../../components/NoticeCard';
import { PayButton } from '../pay/PayButton';
import type { Pay } from '../pay/usePay';
import type { SlotOffers } from './useSlotOffers';

interface SlotFooterProps {
  slot: SlotOffers;
  pay: Pay;
  policy: string;
  action?: string;
  disabled?: boolean;
  onClose: () => void;
}

/** Renders `policy` and the pay button, or `slot.refusal` if the slot is unavailable. */
export function SlotFooter({ slot, pay, policy, action, disabled, onClose }: SlotFooterProps) {
  const { t } = useTranslation();
  if (slot.refusal && !pay.isLocked) {
    const isRefunded = pay.setback?.kind === 'refunded';
    return (
      <>
        <NoticeCard
          tone="danger"
          title={describeFailure(slot.refusal)}
          message={t(isRefunded ? 'errors.payment_refunded' : 'book.sheet.nothingCharged')}
        />
        <Button variant="tinted" label={t('book.sheet.pickAnother')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Notice message={policy} />
      <PayButton pay={pay} action={action} disabled={disabled || (!slot.offer && !pay.isLocked)} />
    </>
  );
}
