import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { PayStatus } from './PayStatus';
import type { Pay } from './usePay';

interface PayButtonProps {
  pay: Pay;
  /** The word before the price. "Confirm" unless given. */
  action?: string;
  disabled?: boolean;
}

/** The footer of a sheet or page that pays: how the last try went, and a button with the price. */
export function PayButton({ pay, action, disabled }: PayButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const { bill, selected } = pay;

  function priceLabel() {
    if (selected?.pack) return t('pay.oneSession');
    if (bill.included) return t('pay.included');
    return bill.amount > 0 ? format.money(bill.amount) : undefined;
  }

  const price = priceLabel();
  const verb = action ?? t('pay.confirm');
  return (
    <>
      <PayStatus pay={pay} />
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('pay.needsConnection')} />
      )}
      <Button
        label={price ? t('pay.priced', { action: verb, price }) : verb}
        onPress={pay.confirm}
        busy={pay.isBusy || pay.isDone}
        disabled={disabled || isOffline || !selected}
      />
    </>
  );
}
