import { MAX_AMOUNT } from '@splitstep/shared/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ChoiceTile } from '../../components/ChoiceTile';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { PayButton } from '../../features/pay/PayButton';
import { PaymentMethods } from '../../features/pay/PaymentMethods';
import { plainBill } from '../../features/pay/plainBill';
import { usePay } from '../../features/pay/usePay';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { useReserve } from '../../hooks/reserve';
import { readTypedAmount } from './topUpAmounts';

interface TopUpSheetProps {
  suggestions: number[];
  onClose: () => void;
}

export function TopUpSheet({ suggestions, onClose }: TopUpSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name: club, policy } = useClub();
  // Fixed at opening, so that the amount never changes under the player's thumb.
  const [choices] = useState(suggestions);
  const [picked, setPicked] = useState(choices[0]);
  const [typed, setTyped] = useState('');
  const amount = (typed ? readTypedAmount(typed, policy.currency) : picked) ?? 0;
  const reserve = useReserve('createTopUp');
  const pay = usePay({
    bill: plainBill('topup', amount),
    item: amount,
    reserve: () => reserve({ amount }),
    onPaid(checkout) {
      showToast({ message: t('wallet.topUp.done', { amount: format.money(checkout.amount) }) });
      onClose();
    },
  });
  const range = { min: format.money(1), max: format.moneyShort(MAX_AMOUNT) };

  return (
    <Sheet
      open
      title={t('wallet.topUp.title')}
      onClose={onClose}
      locked={pay.isBusy}
      footer={<PayButton pay={pay} action={t('wallet.topUp.action')} disabled={amount === 0} />}
    >
      <ChoiceGroup spokenLabel={t('wallet.topUp.amount')}>
        {choices.map((choice) => (
          <ChoiceTile
            key={choice}
            title={format.moneyShort(choice)}
            selected={choice === amount}
            disabled={pay.isLocked}
            onPress={() => {
              setPicked(choice);
              setTyped('');
            }}
          />
        ))}
      </ChoiceGroup>
      <TextField
        kind="amount"
        label={t('wallet.topUp.other', { currency: policy.currency })}
        value={typed}
        onChangeText={setTyped}
        readOnly={pay.isLocked}
        error={typed && amount === 0 ? t('wallet.topUp.notValid', range) : undefined}
      />
      <PaymentMethods pay={pay} />
      <Notice message={t('wallet.topUp.policy', { club })} />
    </Sheet>
  );
}
