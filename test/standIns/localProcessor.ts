import { randomUUID } from 'node:crypto';
import { sum } from '@splitstep/shared/utils/money';
import type {
  CardProduct,
  Charge,
  ChargeResult,
  PaymentGateway,
} from '../../server/ports/paymentGateway';

export type LocalProcessor = ReturnType<typeof createLocalProcessor>;

type MapFactory = <Value>(name: string) => Map<string, Value>;

/** A card processor that approves by default. `createMap` decides where its records are stored. */
export function createLocalProcessor(createMap: MapFactory = () => new Map()) {
  const products = createMap<CardProduct>('products');
  const charges = createMap<Charge>('charges');
  const receiptOf = createMap<string>('receipts');
  const refunds = createMap<{ reference: string; amount: number }>('refunds');
  const declines: string[] = [];
  let isDown = false;

  function purchase(productId: string): ChargeResult {
    const earlier = receiptOf.get(productId);
    if (earlier) return { status: 'approved', receipt: earlier };
    const product = products.get(productId);
    if (!product) return { status: 'declined', reason: 'This item is not on sale' };
    const reason = declines.shift();
    if (reason) return { status: 'declined', reason };

    const receipt = `rcpt_${randomUUID().replaceAll('-', '').slice(0, 16)}`;
    receiptOf.set(productId, receipt);
    charges.set(receipt, { ...product, reference: receipt, savedCard: `card_${receipt}` });
    return { status: 'approved', receipt };
  }

  const refundedOf = (reference: string) =>
    sum(
      [...refunds.values()]
        .filter((refund) => refund.reference === reference)
        .map(({ amount }) => amount),
    );

  const answer = <Answer>(work: () => Answer): Promise<Answer> =>
    isDown ? Promise.reject(new Error('The processor is down')) : Promise.resolve().then(work);

  const gateway: PaymentGateway = {
    announce: (product) => answer(() => void products.set(product.productId, product)),
    verify: (receipt) => answer(() => charges.get(receipt) ?? null),
    chargeSavedCard: ({ productId }) => answer(() => purchase(productId)),
    refund: ({ key, reference, amount }) =>
      answer(() => {
        if (refunds.has(key)) return;
        const left = (charges.get(reference)?.amount ?? 0) - refundedOf(reference);
        if (amount > left) throw new Error('The refund exceeds the charge');
        refunds.set(key, { reference, amount });
      }),
  };

  return {
    gateway,
    purchase,
    listProducts: (clubId: string) =>
      [...products.values()].filter(
        (product) => product.clubId === clubId && !receiptOf.has(product.productId),
      ),
    /** The amounts charged and refunded for one club, in order. */
    books(clubId: string) {
      const amounts = (rows: Iterable<{ reference: string; amount: number }>) =>
        [...rows]
          .filter((row) => charges.get(row.reference)?.clubId === clubId)
          .map((row) => row.amount);
      return { charged: amounts(charges.values()), refunded: amounts(refunds.values()) };
    },
    declineNext: (reason = 'Insufficient funds') => void declines.push(reason),
    hasPendingDecline: () => declines.length > 0,
    setDown(down: boolean) {
      isDown = down;
    },
    /** Back to approving. */
    reset() {
      isDown = false;
      declines.length = 0;
    },
  };
}
