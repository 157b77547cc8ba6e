import type { CheckoutKind } from '@splitstep/shared/api/types';
import type { Bill } from '@splitstep/shared/rules/paymentMethods';

/** A bill that no pack or membership can pay. */
export const plainBill = (kind: CheckoutKind, amount: number): Bill => ({
  kind,
  amount,
  packType: null,
  playAt: null,
  included: false,
});
