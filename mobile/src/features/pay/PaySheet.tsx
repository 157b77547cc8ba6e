import type { Checkout } from '@splitstep/shared/api/types';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { PayButton } from './PayButton';
import { PaymentMethods } from './PaymentMethods';
import { usePay, type PayOptions } from './usePay';

interface PaySheetProps<Reserved extends Checkout | undefined> extends PayOptions<Reserved> {
  title: string;
  subtitle?: string;
  /** What is being bought, above the ways to pay. */
  children?: ReactNode;
  /** The terms that the player commits to. */
  policy?: string;
  /** Also called after `onPaid`. */
  onClose: () => void;
}

function OpenPaySheet<Reserved extends Checkout | undefined>({
  title,
  subtitle,
  children,
  policy,
  onClose,
  onPaid,
  ...purchase
}: PaySheetProps<Reserved>) {
  const pay = usePay({
    ...purchase,
    onPaid(checkout) {
      onPaid(checkout);
      onClose();
    },
  });
  return (
    <Sheet
      open
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      locked={pay.isBusy}
      footer={<PayButton pay={pay} />}
    >
      {children}
      <PaymentMethods pay={pay} />
      {!!policy && <Notice message={policy} />}
    </Sheet>
  );
}

/** A whole purchase in one sheet. One with more to choose is built from `usePay` the same way. */
export function PaySheet<Reserved extends Checkout | undefined>({
  open = true,
  ...sheet
}: PaySheetProps<Reserved> & { open?: boolean }) {
  return open ? <OpenPaySheet {...sheet} /> : null;
}
