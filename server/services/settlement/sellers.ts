import type { CheckoutKind } from '@splitstep/shared/api/types';
import { packSeller } from '../packs/sale';
import { bookingSeller } from '../bookings/create';
import { moveSeller } from '../bookings/move';
import type { Seller } from '../payments/seller';
import { renewalSeller } from '../plans/renewal';
import { subscriptionSeller } from '../plans/sale';
import { enrollmentSeller } from '../programs/enroll';
import { orderSeller } from '../shop/sale';
import { topUpSeller } from '../wallet/topUps';

export const sellers = {
  booking: bookingSeller,
  move: moveSeller,
  order: orderSeller,
  pack: packSeller,
  subscription: subscriptionSeller,
  renewal: renewalSeller,
  enrollment: enrollmentSeller,
  topup: topUpSeller,
} as Record<CheckoutKind, Seller>;
