import { refuse, type ErrorCode } from '@splitstep/shared/api/errors';
import type { Checkout, PaymentChoice } from '@splitstep/shared/api/types';
import type { PaymentOption } from '@splitstep/shared/rules/paymentMethods';
import { createStore } from 'zustand';
import { api } from '../../api/client';
import { isRefusal } from '../../api/failure';
import type { BillingService } from '../../ports/billing';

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
  'rate_limited',
  'receipt_not_valid',
];

/** The next reservation waits for this, or it could collide with the player's own last hold. */
let releasing: Promise<unknown> = Promise.resolve();

function release({ clubId, id }: Checkout): Promise<Checkout | undefined> {
  // One that fails needs no retry, since the hold lapses by itself.
  const released = api('releaseCheckout', { clubId, id }).then(
    ({ checkout }) => checkout,
    () => undefined,
  );
  releasing = released;
  return released;
}

/** The steps of buying one thing: reserve it, charge the card if that is the way, and pay. */
export function createPayFlow(resumed?: Checkout) {
  const store = createStore<PayState>(() => ({ hold: resumed, isBusy: false, isDone: false }));
  const { getState, setState } = store;
  let running: Promise<unknown> = Promise.resolve();
  let isAbandoned = false;

  /** Undefined when the card was declined, or the player backed out of the processor's dialog. */
  async function choose(
    { clubId, id }: Checkout,
    { option, billing }: Attempt,
  ): Promise<PaymentChoice | undefined> {
    if (option.method !== 'card') return { method: option.method, packId: option.pack?.id };
    if (!billing) refuse('card_not_accepted');

    const { productId } = await api('announceCheckout', { clubId, id });
    const result = await billing.purchase(productId);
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
    return true;
  }

  async function reserveAndPay(attempt: Attempt): Promise<boolean> {
    const earlierHold = getState().hold;
    const hold = earlierHold ?? (await releasing.then(() => attempt.reserve()));
    if (!hold || hold.status === 'paid') {
      setState({ hold });
      return true;
    }

    const isRepriced = hold.amount !== attempt.shown;
    setState({
      hold,
      setback: isRepriced ? { kind: 'repriced', shown: attempt.shown } : undefined,
    });
    if (isRepriced || isAbandoned) return false;

    try {
      return await pay(hold, attempt);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      setState({ unanswered: undefined });
      if (error.code === 'already_paid') return true;
      if (METHOD_REFUSALS.includes(error.code)) throw error;

      await release(hold);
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

    /** Lets go of the hold, unless a card has been charged for it or it was made elsewhere. */
    async abandon(): Promise<'nothingHeld' | 'charged' | 'paid' | 'released'> {
      isAbandoned = true;
      await running;
      const { hold, unanswered, isDone } = getState();
      if (unanswered?.receipt) return 'charged';
      if (!hold || isDone || hold === resumed) return 'nothingHeld';
      setState({ hold: undefined, unanswered: undefined, setback: undefined });
      return (await release(hold))?.status === 'paid' ? 'paid' : 'released';
    },

    /** React may run an effect's clean-up and then the effect again. */
    open() {
      isAbandoned = false;
    },
  };
}
