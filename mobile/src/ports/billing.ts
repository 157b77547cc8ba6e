export interface BillingProduct {
  productId: string;
  amount: number;
  currency: string;
}

export type PurchaseResult =
  | { status: 'approved'; receipt: string }
  | { status: 'declined'; reason: string }
  | { status: 'cancelled' };

/** The phone's side of a card processor. A product is a checkout that the server announced. */
export interface BillingService {
  listProducts(clubId: string): Promise<BillingProduct[]>;
  /** Purchasing a product twice gives the same receipt and one charge. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** The receipts of this device's purchases, whether or not the server has seen them. */
  restore(): Promise<string[]>;
}
