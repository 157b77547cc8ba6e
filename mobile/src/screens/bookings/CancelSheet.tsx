import type { Booking, RefundQuote } from '@splitstep/shared/api/types';
import { activeGuests } from '@splitstep/shared/rules/friends';
import { hasPaidShare } from '@splitstep/shared/rules/shares';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { QueryView } from '../../features/status/QueryView';
import { useCancelBooking, useCancelPreview } from '../../hooks/bookings';
import { useFormat } from '../../hooks/format';
import { formatBookingTitle, formatDateAndTimeRange } from '../../utils/bookingText';
import { dotted } from '../../utils/text';

function RefundPreview({ booking, quote }: { booking: Booking; quote: RefundQuote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, toCard, toCredit, packSessions, percent } = quote;
  const hasRefund = amount > 0 || packSessions > 0;
  const isLate = percent < 100 && booking.paidWith !== 'membership';
  return (
    <>
      <ListCard>
        {toCard > 0 && (
          <ListRow
            icon="card-outline"
            title={t('bookings.cancel.toCard')}
            trailing={format.money(toCard)}
          />
        )}
        {toCredit > 0 && (
          <ListRow
            icon="wallet-outline"
            title={t('bookings.cancel.toCredit')}
            trailing={format.money(toCredit)}
          />
        )}
        {packSessions > 0 && (
          <ListRow
            icon="ticket-outline"
            title={t('bookings.cancel.toPack')}
            trailing={t('pay.oneSession')}
          />
        )}
        {!hasRefund && (
          <ListRow icon="remove-circle-outline" title={t('bookings.cancel.noRefund')} />
        )}
      </ListCard>
      {isLate && (
        <Notice
          tone="warning"
          message={t('bookings.cancel.late', { hours: booking.terms.cancelHours, percent })}
        />
      )}
      {!isLate && hasRefund && <Notice message={t('bookings.cancel.inTime')} />}
      {activeGuests(booking).length > 0 && (
        <Notice icon="people-outline" message={t('bookings.cancel.guestsNotified')} />
      )}
      {hasPaidShare(booking) && (
        <Notice icon="arrow-undo-outline" message={t('bookings.cancel.sharesRefunded')} />
      )}
    </>
  );
}

export function CancelSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const preview = useCancelPreview(booking.id);
  const cancelBooking = useCancelBooking();
  const quote = preview.data;

  function handleSuccess() {
    showToast({ message: t('bookings.cancel.done') });
    onClose();
  }

  function confirmCancellation() {
    if (!quote) return;
    const expected = { expectedRefund: quote.amount, expectedPackSessions: quote.packSessions };
    cancelBooking.mutate({ id: booking.id, ...expected }, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmSheet
      open
      danger
      title={t('bookings.cancel.title')}
      message={dotted(formatBookingTitle(booking), formatDateAndTimeRange(booking, format))}
      confirmLabel={t('bookings.cancel.action')}
      cancelLabel={t('bookings.cancel.keep')}
      busy={cancelBooking.isPending}
      disabled={cancelBooking.disabled || !quote}
      error={
        isRefusal(cancelBooking.error, 'refund_changed') ? t('errors.refund_changed') : undefined
      }
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <QueryView query={preview} skeleton={<ListSkeleton rows={1} />} compact>
        {(loadedQuote) => <RefundPreview booking={booking} quote={loadedQuote} />}
      </QueryView>
    </ConfirmSheet>
  );
}
