import type { RefundQuote } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { QueryView } from '../../features/status/QueryView';
import { useFormat } from '../../hooks/format';
import { useWithdraw, useWithdrawalPreview } from '../../hooks/programs';

export interface Withdrawal {
  enrollmentId: string;
  status: 'enrolled' | 'offered' | 'waitlisted';
  programTitle: string;
}

/** An enrollment has one payment, so its refund has one destination. */
function RefundPreview({ quote: { amount, toCard, percent } }: { quote: RefundQuote }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListCard>
      {amount > 0 ? (
        <ListRow
          icon={toCard > 0 ? 'card-outline' : 'wallet-outline'}
          title={t(percent === 100 ? 'programs.refund.full' : 'programs.refund.partial', {
            percent,
          })}
          subtitle={t(toCard > 0 ? 'programs.refund.toCard' : 'programs.refund.toCredit')}
          trailing={format.money(amount)}
        />
      ) : (
        <ListRow
          icon="information-circle-outline"
          title={t('programs.refund.none')}
          subtitle={t(percent === 0 ? 'programs.refund.tooLate' : 'programs.refund.nothingPaid')}
        />
      )}
    </ListCard>
  );
}

export function WithdrawSheet({
  enrollmentId,
  status,
  programTitle,
  onClose,
}: Withdrawal & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasPayment = status === 'enrolled';
  const preview = useWithdrawalPreview(enrollmentId, { enabled: hasPayment });
  const withdraw = useWithdraw();

  function handleSuccess({ refund }: { refund: RefundQuote }) {
    const message =
      refund.amount > 0
        ? t('programs.refund.issued', { amount: format.money(refund.amount) })
        : t(`programs.withdraw.${status}.done`);
    showToast({ message });
    onClose();
  }

  return (
    <ConfirmSheet
      open
      danger
      title={t(`programs.withdraw.${status}.title`)}
      message={t(`programs.withdraw.${status}.message`, { program: programTitle })}
      confirmLabel={t(`programs.withdraw.${status}.confirm`)}
      cancelLabel={t(`programs.withdraw.${status}.keep`)}
      error={isRefusal(withdraw.error, 'refund_changed') ? t('errors.refund_changed') : undefined}
      busy={withdraw.isPending}
      disabled={withdraw.disabled || (hasPayment && !preview.data)}
      onConfirm={() =>
        withdraw.mutate(
          { id: enrollmentId, expectedRefund: preview.data?.amount },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      {hasPayment && (
        <QueryView query={preview} skeleton={<ListSkeleton rows={1} />} compact>
          {(quote) => <RefundPreview quote={quote} />}
        </QueryView>
      )}
    </ConfirmSheet>
  );
}
