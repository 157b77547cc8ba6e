import type { CheckoutKind, Payment } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Receipt } from '../../features/receipt/Receipt';
import { useClub } from '../../hooks/clubs';
import { dotted } from '../../utils/text';
import { usePurchaseWords } from './usePurchaseWords';

const toBooking = { label: 'openBooking', path: 'bookings' } as const;
const toProgram = { label: 'openProgram', path: 'programs' } as const;
const toOrder = { label: 'openOrder', path: 'orders' } as const;

const links: Partial<Record<CheckoutKind, typeof toBooking | typeof toProgram | typeof toOrder>> = {
  booking: toBooking,
  move: toBooking,
  share: toBooking,
  enrollment: toProgram,
  order: toOrder,
};

export function ReceiptSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const club = useClub();
  const words = usePurchaseWords();
  const { purchase, refunds } = payment;
  const boughtNothing = refunds.some(({ reason }) => reason === 'unfulfilled');
  const link = boughtNothing ? undefined : links[purchase.kind];
  return (
    <Sheet
      open
      title={words.title(purchase)}
      subtitle={dotted(club.name, words.forPlay(purchase))}
      onClose={onClose}
      footer={
        link && (
          <Button
            variant="tinted"
            label={t(`wallet.payments.${link.label}`)}
            onPress={() => router.push(`/${link.path}/${purchase.subjectId}`)}
          />
        )
      }
    >
      <Receipt payment={payment} />
    </Sheet>
  );
}
