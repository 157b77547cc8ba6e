import type { BillingService } from '../../mobile/src/ports/billing';

/** Buys from the local processor, which approves or declines on demand. */
export function createLocalBilling(processorUrl: string): BillingService {
  async function ask<Answer>(method: string, path: string): Promise<Answer> {
    const response = await fetch(processorUrl + path, { method });
    return (await response.json()) as Answer;
  }
  return {
    listProducts: (clubId) => ask('GET', `/clubs/${clubId}/products`),
    purchase: (productId) => ask('POST', `/products/${productId}/purchase`),
    restore: () => ask('GET', '/receipts'),
  };
}
