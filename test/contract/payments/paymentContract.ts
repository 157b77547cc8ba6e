import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { BillingService } from '../../../mobile/src/ports/billing';
import type { Charge, PaymentGateway } from '../../../server/ports/paymentGateway';

/** Both adapters for one processor account, with the controls of that account's test mode. */
export interface ProcessorFixture {
  gateway: PaymentGateway;
  billing: BillingService;
  /** Makes the processor decline the next charge, whichever adapter requests it. */
  declineNextCharge(): Promise<void>;
  /** The amounts that the processor has recorded for `clubId`, oldest first. */
  listTransactions(clubId: string): Promise<{ charged: number[]; refunded: number[] }>;
}

const AMOUNT = 4000;

async function announceProduct({ gateway }: ProcessorFixture, overrides = {}) {
  const ids = { productId: randomUUID(), clubId: randomUUID() };
  const product = { ...ids, amount: AMOUNT, currency: 'USD', ...overrides };
  await gateway.announce(product);
  return product;
}

async function purchaseProduct(fixture: ProcessorFixture, overrides = {}) {
  const product = await announceProduct(fixture, overrides);
  const result = await fixture.billing.purchase(product.productId);
  if (result.status !== 'approved') throw new Error(`purchase returned status ${result.status}`);
  const charge = (await fixture.gateway.verify(result.receipt)) as Charge;
  return { product, receipt: result.receipt, charge };
}

export function describeGatewayContract(fixture: ProcessorFixture) {
  const { gateway } = fixture;

  /** An unpaid product, with a card saved by an earlier purchase at the same club. */
  async function createSavedCardRequest() {
    const { charge } = await purchaseProduct(fixture);
    const product = await announceProduct(fixture, { clubId: charge.clubId, amount: 2900 });
    return { product, request: { productId: product.productId, savedCard: charge.savedCard } };
  }

  describe('PaymentGateway', () => {
    test('announce charges nothing', async () => {
      const { clubId } = await announceProduct(fixture);

      expect((await fixture.listTransactions(clubId)).charged).toEqual([]);
    });

    test.each(['USD', 'JPY', 'KWD'])(
      'verify returns the product that was charged, in minor units of %s',
      async (currency) => {
        const { product, charge } = await purchaseProduct(fixture, { currency });

        expect(charge).toEqual({
          ...product,
          reference: expect.any(String),
          savedCard: expect.any(String),
        });
      },
    );

    test('verify returns null for a receipt that the processor did not issue', async () => {
      expect(await gateway.verify('unknown-receipt')).toBeNull();
    });

    test('verify returns the same reference on every call', async () => {
      const { receipt, charge } = await purchaseProduct(fixture);

      expect(await gateway.verify(receipt)).toMatchObject({ reference: charge.reference });
    });

    test('verify returns a different reference for each charge', async () => {
      const first = await purchaseProduct(fixture);
      const second = await purchaseProduct(fixture);

      expect(first.charge.reference).not.toBe(second.charge.reference);
    });

    test('refund is applied once for each key', async () => {
      const { reference, clubId } = (await purchaseProduct(fixture)).charge;
      const refund = { reference, amount: 1500, key: randomUUID() };

      await gateway.refund(refund);
      await gateway.refund(refund);
      await gateway.refund({ ...refund, key: randomUUID() });

      expect((await fixture.listTransactions(clubId)).refunded).toEqual([1500, 1500]);
    });

    test('refund throws when the total would exceed the charge', async () => {
      const { reference } = (await purchaseProduct(fixture)).charge;
      await gateway.refund({ reference, amount: AMOUNT, key: randomUUID() });

      await expect(gateway.refund({ reference, amount: 1, key: randomUUID() })).rejects.toThrow();
    });

    test('chargeSavedCard returns a receipt that verifies as the product', async () => {
      const { product, request } = await createSavedCardRequest();

      const { receipt } = await gateway.chargeSavedCard(request);

      expect(await gateway.verify(receipt)).toMatchObject(product);
    });

    test('chargeSavedCard charges once when the product is announced and charged again', async () => {
      const { product, request } = await createSavedCardRequest();
      const firstResult = await gateway.chargeSavedCard(request);

      await gateway.announce(product);

      expect(await gateway.chargeSavedCard(request)).toEqual(firstResult);
      expect((await fixture.listTransactions(product.clubId)).charged).toEqual([AMOUNT, 2900]);
    });

    test('chargeSavedCard charges once when called concurrently', async () => {
      const { product, request } = await createSavedCardRequest();

      await Promise.allSettled([
        gateway.chargeSavedCard(request),
        gateway.chargeSavedCard(request),
      ]);

      expect((await fixture.listTransactions(product.clubId)).charged).toEqual([AMOUNT, 2900]);
    });

    test('chargeSavedCard returns a decline with its reason, and does not throw', async () => {
      const { request } = await createSavedCardRequest();
      await fixture.declineNextCharge();

      expect(await gateway.chargeSavedCard(request)).toEqual({
        status: 'declined',
        reason: expect.stringMatching(/\S/),
      });
    });
  });
}

export function describeBillingContract(fixture: ProcessorFixture) {
  const { billing } = fixture;

  describe('BillingService', () => {
    test("listProducts returns the club's announced products, and no other club's", async () => {
      const { clubId, ...expected } = await announceProduct(fixture);
      await announceProduct(fixture);

      expect(await billing.listProducts(clubId)).toMatchObject([expected]);
    });

    test('purchase declines a product that was not announced', async () => {
      expect(await billing.purchase(randomUUID())).toMatchObject({ status: 'declined' });
    });

    test('purchase charges once when repeated, and returns the same receipt', async () => {
      const { product, receipt } = await purchaseProduct(fixture);

      expect(await billing.purchase(product.productId)).toEqual({ status: 'approved', receipt });
      expect((await fixture.listTransactions(product.clubId)).charged).toEqual([AMOUNT]);
    });

    test('purchase returns a decline with its reason, and charges nothing', async () => {
      const { productId, clubId } = await announceProduct(fixture);
      await fixture.declineNextCharge();

      expect(await billing.purchase(productId)).toEqual({
        status: 'declined',
        reason: expect.stringMatching(/\S/),
      });
      expect((await fixture.listTransactions(clubId)).charged).toEqual([]);
    });

    test('purchase can be retried after a decline', async () => {
      const { productId } = await announceProduct(fixture);
      await fixture.declineNextCharge();
      await billing.purchase(productId);

      expect(await billing.purchase(productId)).toMatchObject({ status: 'approved' });
    });

    test('restore returns an approved receipt on every call', async () => {
      const { receipt } = await purchaseProduct(fixture);

      expect(await billing.restore()).toContain(receipt);
      expect(await billing.restore()).toContain(receipt);
    });
  });
}
