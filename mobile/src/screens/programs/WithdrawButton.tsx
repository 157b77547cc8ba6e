import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/connection';
import { WithdrawSheet, type Withdrawal } from './WithdrawSheet';

/** Withdraws, declines an offer or leaves the waitlist, depending on `status`. */
export function WithdrawButton(withdrawal: Withdrawal) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={withdrawal.status === 'enrolled' ? 'danger' : 'plain'}
        label={t(`programs.withdraw.${withdrawal.status}.action`)}
        disabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WithdrawSheet {...withdrawal} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
