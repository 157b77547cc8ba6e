import type { Member } from '@splitstep/shared/api/types';
import { capacityOf } from '@splitstep/shared/rules/friends';
import { bookingBill } from '@splitstep/shared/rules/price';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { SLOT_TOPICS, useSlotHolds } from '../../hooks/bookings';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { describeCancelPolicy } from '../../utils/cancelPolicy';
import { dotted } from '../../utils/text';
import { FriendsField } from '../friends/FriendsField';
import { PaymentMethods } from '../pay/PaymentMethods';
import { usePay } from '../pay/usePay';
import { DurationPicker } from './DurationPicker';
import { SlotFooter } from './SlotFooter';
import { useSlotOffers, type SlotSelection } from './useSlotOffers';

interface SlotSheetProps {
  selection: SlotSelection;
  /** Defaults to the court's name and the day. */
  title?: string;
  onClose: () => void;
}

/** Books `selection`. Unmounting releases an unpaid hold. */
export function SlotSheet({ selection, title, onClose }: SlotSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { policy } = useClub();
  const { holdSlot } = useSlotHolds();
  const slot = useSlotOffers(selection);
  const [friends, setFriends] = useState<Member[]>([]);
  const { type, start, coachId } = selection;
  const { court, minutes, now } = slot;
  const guestIds = friends.map(({ id }) => id);

  const pay = usePay({
    bill: bookingBill({ type, start, price: slot.offer?.price ?? 0 }, slot.isIncluded),
    item: { minutes, guestIds },
    reserve: () =>
      slot.reserveOffer(({ courtId }) =>
        holdSlot({ type, courtId, coachId, start, minutes, guestIds }),
      ),
    changes: SLOT_TOPICS,
    handles: ['slot_taken'],
    onRefused: slot.handleRefusal,
    onPaid({ subjectId }) {
      onClose();
      router.push(`/bookings/${subjectId}/confirmed`);
    },
  });

  const sport = t(`common.sports.${selection.sport}`);
  const day = format.day(start, now);
  const detail = {
    court: court?.note,
    lesson: t('book.sheet.courtIncluded', { sport }),
    ballMachine: t('common.bookingTypes.ballMachine'),
  }[type];
  const maxFriendCount = court ? capacityOf(type, court) - 1 : 0;

  return (
    <Sheet
      open
      title={title ?? dotted(court?.name ?? sport, day)}
      subtitle={dotted(title && day, format.timeRange(start, slot.end), detail)}
      onClose={onClose}
      locked={pay.isBusy}
      footer={
        <SlotFooter
          slot={slot}
          pay={pay}
          policy={describeCancelPolicy(policy, start, now)}
          onClose={onClose}
        />
      }
    >
      <DurationPicker slot={slot} locked={pay.isLocked} />
      {maxFriendCount > 0 && slot.offer && (
        <FriendsField
          friends={friends}
          maxFriendCount={maxFriendCount}
          locked={pay.isLocked}
          onChange={setFriends}
        />
      )}
      {slot.offer && <PaymentMethods pay={pay} />}
    </Sheet>
  );
}
