import type { Booking } from '@splitstep/shared/api/types';
import { activeGuests } from '@splitstep/shared/rules/friends';
import { moveBill, moveDifference } from '@splitstep/shared/rules/move';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SLOT_TOPICS, useSlotHolds } from '../../hooks/bookings';
import { useFormat } from '../../hooks/format';
import { formatDateAndTimeRange } from '../../utils/bookingText';
import { describeCancelPolicy } from '../../utils/cancelPolicy';
import { dotted } from '../../utils/text';
import { PaymentMethods } from '../pay/PaymentMethods';
import { usePay } from '../pay/usePay';
import { DurationPicker } from './DurationPicker';
import { SlotFooter } from './SlotFooter';
import { useSlotOffers, type SlotSelection } from './useSlotOffers';

function classifyDifference(difference: number) {
  if (difference === 0) return 'same';
  return difference > 0 ? 'more' : 'less';
}

interface RescheduleSheetProps {
  booking: Booking;
  selection: SlotSelection;
  onRescheduled: () => void;
  onClose: () => void;
}

/** Previews the price difference, then moves `booking` to `selection`. */
export function RescheduleSheet({
  booking: latestBooking,
  selection,
  onRescheduled,
  onClose,
}: RescheduleSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { holdMove } = useSlotHolds();
  // Snapshot on mount, so that a concurrent change fails with `stale_version`.
  const [booking] = useState(latestBooking);
  const slot = useSlotOffers(selection, booking);
  const { id, version } = booking;
  const { start } = selection;
  const { offer, minutes, now } = slot;
  const difference = offer ? moveDifference(booking, offer.price, slot.isIncluded) : 0;

  const pay = usePay({
    bill: moveBill(booking, start, Math.max(0, difference)),
    item: minutes,
    reserve: () =>
      slot.reserveOffer(({ courtId }) => holdMove({ id, version, courtId, start, minutes })),
    changes: SLOT_TOPICS,
    handles: ['slot_taken'],
    onRefused: (refusal) =>
      refusal.code === 'stale_version' ? onClose() : slot.handleRefusal(refusal),
    onPaid: onRescheduled,
  });

  const isUnchanged =
    selection.courtId === booking.courtId && start === booking.start && slot.end === booking.end;
  const priceChange = classifyDifference(difference);
  return (
    <Sheet
      open
      title={dotted(slot.court?.name, format.day(start, now))}
      subtitle={dotted(format.timeRange(start, slot.end), slot.court?.note)}
      onClose={onClose}
      locked={pay.isBusy}
      footer={
        <SlotFooter
          slot={slot}
          pay={pay}
          action={t('bookings.move.confirm')}
          disabled={isUnchanged}
          policy={describeCancelPolicy(booking.terms, start, now)}
          onClose={onClose}
        />
      }
    >
      <DurationPicker slot={slot} locked={pay.isLocked} />
      {offer && (
        <ListCard>
          <ListRow
            icon="swap-horizontal-outline"
            title={t('bookings.move.from', { court: booking.courtName })}
            subtitle={formatDateAndTimeRange(booking, format)}
          />
          <ListRow
            icon="pricetag-outline"
            title={t(`bookings.move.${priceChange}`, {
              amount: format.money(Math.abs(difference)),
            })}
            subtitle={activeGuests(booking).length > 0 ? t('bookings.move.friendsStay') : undefined}
          />
        </ListCard>
      )}
      {offer && <PaymentMethods pay={pay} />}
    </Sheet>
  );
}
