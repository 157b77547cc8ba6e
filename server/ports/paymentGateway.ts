export interface CardProduct {
  /** The checkout's id. */
  productId: string;
  clubId: string;
  amount: number;
  currency: string;
}

export interface Charge extends CardProduct {
  /** The processor's one name for this charge, however its receipt was spelled. */
  reference: string;
  /** A token with which the same card can be charged again. */
  savedCard: string;
}

export type ChargeResult =
  { status: 'approved'; receipt: string } | { status: 'declined'; reason: string };

/** A card processor. A call throws when the processor cannot be reached, and is then repeated. */
export interface PaymentGateway {
  /** Puts a checkout on sale, so that it can be charged. */
  announce(product: CardProduct): Promise<void>;
  /** What a receipt really paid for; null for one that the processor did not issue. */
  verify(receipt: string): Promise<Charge | null>;
  /** Refunds once for each `key`. */
  refund(refund: { reference: string; amount: number; key: string }): Promise<void>;
  /** Charges once for each announced product; a repeat gives the same receipt. */
  chargeSavedCard(charge: { productId: string; savedCard: string }): Promise<ChargeResult>;
}
