import type { CheckoutKind } from '@splitstep/shared/api/types';
import { bookingSeller } from '../bookings/create';
import { moveSeller } from '../bookings/move';
import { shareSeller } from '../bookings/shares';
import { packSeller } from '../packs/sale';
import type { Seller } from '../payments/seller';
import { renewalSeller } from '../plans/renewal';
import { subscriptionSeller } from '../plans/sale';
import { enrollmentSeller } from '../programs/enroll';
import { orderSeller } from '../shop/sale';
import { topUpSeller } from '../wallet/topUps';

export const sellers: Record<CheckoutKind, Seller> = {
  booking: bookingSeller,
  move: moveSeller,
  share: shareSeller,
  order: orderSeller,
  pack: packSeller,
  subscription: subscriptionSeller,
  renewal: renewalSeller,
  enrollment: enrollmentSeller,
  topup: topUpSeller,
};
