import type { CheckoutKind } from '@splitstep/shared/api/types';
import type { Seller } from '../payments/seller';
import { topUpSeller } from '../wallet/topUps';

export const sellers = {
  topup: topUpSeller,
} as Record<CheckoutKind, Seller>;
