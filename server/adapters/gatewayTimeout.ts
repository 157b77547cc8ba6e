import type { PaymentGateway } from '../ports/paymentGateway';

/**
 * Rejects any call to `gateway` that takes longer than `timeoutMs`. Refunds and renewals run in
 * sequential loops, which one unanswered call would otherwise block until the process restarts.
 */
export function addGatewayTimeout(gateway: PaymentGateway, timeoutMs: number): PaymentGateway {
  function rejectOnTimeout<Result>(call: Promise<Result>): Promise<Result> {
    let timer: NodeJS.Timeout;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`The payment gateway did not reply within ${timeoutMs} ms`)),
        timeoutMs,
      );
    });
    return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
  }

  return {
    announce: (product) => rejectOnTimeout(gateway.announce(product)),
    verify: (receipt) => rejectOnTimeout(gateway.verify(receipt)),
    refund: (refund) => rejectOnTimeout(gateway.refund(refund)),
    chargeSavedCard: (charge) => rejectOnTimeout(gateway.chargeSavedCard(charge)),
  };
}
