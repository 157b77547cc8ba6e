import type { CreditEntry, Purchase } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format';

/** Says what money was for. */
export function usePurchaseWords() {
  const { t } = useTranslation();
  const format = useFormat();

  function title({ kind, label }: Purchase): string {
    const needsSaying =
      kind === 'topup' || kind === 'move' || kind === 'share' || kind === 'renewal';
    return needsSaying ? t(`wallet.purchase.${kind}`, { label }) : label;
  }

  return {
    title,
    entryTitle: ({ purchase, reason, amount }: CreditEntry): string => {
      if (!purchase)
        return t(amount > 0 ? 'wallet.activity.deskAdded' : 'wallet.activity.deskTaken');
      if (reason === 'refund') return t('wallet.activity.refund', { label: purchase.label });
      return title(purchase);
    },
    /** "for Mar 3, 10:00 AM", where it bought play. */
    forPlay: ({ playAt }: Purchase) =>
      playAt &&
      t('wallet.activity.forPlay', { date: format.date(playAt), time: format.time(playAt) }),
  };
}
