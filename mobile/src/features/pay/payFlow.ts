import { refuse, type ErrorCode } from '@splitstep/shared/api/errors';
import type { Checkout, PaymentChoice } from '@splitstep/shared/api/types';
import type { PaymentOption } from '@splitstep/shared/rules/paymentMethods';
import { createStore } from 'zustand';
import { api } from '../../api/client';
import { isRefusal } from '../../api/failure';
import { releaseHold, waitForRelease } from '../../api/releaseHold';
import { startCheckoutRecovery } from '../../hooks/checkoutRecovery';
import type { BillingService } from '../../ports/billing';
import { addHold, markHoldAbandoned, removeHold } from '../../stores/holds';

/** Why paying stopped, for the player to read before confirming again. */
export type Setback =
  { kind: 'declined'; reason: string } | { kind: 'repriced'; shown: number } | { kind: 'refunded' };

interface PayState {
  hold?: Checkout;
  /** A payment that has had no verdict. Until it has, it is the only one that may be sent. */
  unanswered?: PaymentChoice;
  setback?: Setback;
  isBusy: boolean;
  isDone: boolean;
}

export interface Attempt {
  reserve: () => Promise<Checkout | undefined>;
  option: PaymentOption;
  /** What the button said. Any other amount is shown before it is paid. */
  shown: number;
  billing: BillingService | undefined;
}

/** These turn down the way of paying and leave the hold good for another. */
const METHOD_REFUSALS: ErrorCode[] = [
  'card_not_accepted',
  'method_not_allowed',
  'not_enough_credit',
  'pack_not_valid',
  'receipt_not_valid',
];

/** Resolves to undefined if the request fails, and leaves the retry to the checkout recovery. */
async function releaseWithRetry(hold: Checkout): Promise<Checkout | undefined> {
  try {
    return await releaseHold(hold);
  } catch {
    startCheckoutRecovery();
    return undefined;
  }
}

/** The steps of buying one thing: reserve it, charge the card if that is the way, and pay. */
export function createPayFlow() {
  const store = createStore<PayState>(() => ({ isBusy: false, isDone: false }));
  const { getState, setState } = store;
  let running: Promise<unknown> = Promise.resolve();
  let isAbandoned = false;
  /** The checkouts for which the processor may have a charge that the server has not recorded. */
  const unsettledCheckoutIds = new Set<string>();

  /** Undefined when the card was declined, or the player backed out of the processor's dialog. */
  async function choose(
    { clubId, id }: Checkout,
    { option, billing }: Attempt,
  ): Promise<PaymentChoice | undefined> {
    if (option.method !== 'card') return { method: option.method, packId: option.pack?.id };
    if (!billing) refuse('card_not_accepted');

    const { productId } = await api('announceCheckout', { clubId, id });
    // Added first, because `purchase` can reject after it has charged the card.
    unsettledCheckoutIds.add(id);
    const result = await billing.purchase(productId);
    if (result.status !== 'approved') unsettledCheckoutIds.delete(id);
    if (result.status === 'declined') {
      setState({ setback: { kind: 'declined', reason: result.reason } });
    }
    return result.status === 'approved' ? { method: 'card', receipt: result.receipt } : undefined;
  }

  async function pay(hold: Checkout, attempt: Attempt): Promise<boolean> {
    const choice = getState().unanswered ?? (await choose(hold, attempt));
    if (!choice) return false;
    setState({ unanswered: choice });
    await api('payCheckout', { clubId: hold.clubId, id: hold.id, ...choice });
    if (choice.receipt) unsettledCheckoutIds.delete(hold.id);
    return true;
  }

  async function reserveAndPay(attempt: Attempt): Promise<boolean> {
    const earlierHold = getState().hold;
    const hold = earlierHold ?? (await waitForRelease().then(() => attempt.reserve()));
    if (!hold || hold.status === 'paid') {
      setState({ hold });
      return true;
    }

    addHold(hold);
    const isRepriced = hold.amount !== attempt.shown;
    setState({
      hold,
      setback: isRepriced ? { kind: 'repriced', shown: attempt.shown } : undefined,
    });
    if (isRepriced || isAbandoned) return false;

    try {
      return await pay(hold, attempt);
    } catch (error) {
      // A rate-limited request was not processed, so its receipt must be sent again.
      if (!isRefusal(error) || error.code === 'rate_limited') throw error;
      setState({ unanswered: undefined });
      if (error.code === 'already_paid') return true;
      if (METHOD_REFUSALS.includes(error.code)) throw error;

      await releaseWithRetry(hold);
      setState({ hold: undefined });
      if (error.code === 'hold_expired' && earlierHold) return reserveAndPay(attempt);
      if (error.code !== 'payment_refunded') throw error;
      setState({ setback: { kind: 'refunded' } });
      return false;
    }
  }

  async function run(attempt: Attempt): Promise<boolean> {
    setState({ isBusy: true, setback: undefined });
    try {
      const isDone = await reserveAndPay(attempt);
      const { hold } = getState();
      if (isDone && hold) removeHold(hold);
      if (isDone) setState({ isDone, unanswered: undefined });
      return isDone;
    } finally {
      setState({ isBusy: false });
    }
  }

  return {
    store,

    /** Resolves to whether this call completed the purchase. */
    async confirm(attempt: Attempt): Promise<boolean> {
      const { isBusy, isDone } = getState();
      if (isBusy || isDone || isAbandoned) return false;
      const outcome = run(attempt);
      running = Promise.allSettled([outcome]);
      return outcome;
    },

    /** Releases the hold. If a card may have been charged, its receipt is restored first. */
    async abandon(): Promise<'nothingHeld' | 'recovering' | 'paid' | 'released'> {
      isAbandoned = true;
      await running;
      const { hold, isDone } = getState();
      if (unsettledCheckoutIds.size > 0) {
        if (hold) markHoldAbandoned(hold);
        startCheckoutRecovery();
        return 'recovering';
      }
      if (!hold || isDone) return 'nothingHeld';
      setState({ hold: undefined, unanswered: undefined, setback: undefined });
      return (await releaseWithRetry(hold))?.status === 'paid' ? 'paid' : 'released';
    },

    /** React may run an effect's clean-up and then the effect again. */
    open() {
      isAbandoned = false;
    },
  };
}
