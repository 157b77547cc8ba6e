import type { ErrorCode, Refusal } from '@splitstep/shared/api/errors';
import type { Checkout, Topic } from '@splitstep/shared/api/types';
import {
  paymentOptions,
  preselect,
  type Bill,
  type PaymentOption,
} from '@splitstep/shared/rules/paymentMethods';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { isRefusal } from '../../api/failure';
import { refetchAfter, refetchTopics } from '../../api/queryClient';
import { dismissToast, showToast } from '../../components/toast';
import { useAcceptsCard } from '../../hooks/checkout';
import { useClub } from '../../hooks/clubs';
import { useServices } from '../../hooks/services';
import { useWallet } from '../../hooks/wallet';
import { useWrite } from '../../hooks/write';
import { i18n } from '../../i18n';
import { haptics } from '../../utils/haptics';
import { createPayFlow, type Attempt } from './payFlow';

export interface PayOptions<Reserved extends Checkout | undefined> {
  /** What the app expects the checkout to be. */
  bill: Bill;
  /** Takes the hold. It may give no checkout, where there turns out to be nothing to pay. */
  reserve: () => Promise<Reserved>;
  /** What is being bought, such as `reserve`'s request. When it changes, the hold is released. */
  item?: unknown;
  /** The topics to refetch, besides the wallet. */
  changes?: readonly Topic[];
  /** The checkout's `subjectId` is the booking, order or whatever else was bought. */
  onPaid: (checkout: Reserved) => void;
  /** Refusals that the caller shows itself. Any other is worded by a toast. */
  handles?: readonly ErrorCode[];
  onRefused?: (refusal: Refusal) => void;
}

export type Pay = ReturnType<typeof usePay>;

export const optionKey = ({ method, pack }: PaymentOption) => pack?.id ?? method;

/** A flow for each item, which is abandoned when the item changes or the component unmounts. */
function useFlow(item: string, refetch: () => void) {
  const [current, setCurrent] = useState(() => ({ item, flow: createPayFlow() }));
  if (current.item !== item) setCurrent({ item, flow: createPayFlow() });
  const { flow } = current;

  const onAbandoned = useEffectEvent((outcome: Awaited<ReturnType<typeof flow.abandon>>) => {
    if (outcome === 'paid') showToast({ message: i18n.t('pay.wentThrough') });
    if (outcome !== 'nothingHeld') refetch();
  });
  useEffect(() => {
    flow.open();
    return () => void flow.abandon().then((outcome) => onAbandoned(outcome));
  }, [flow]);

  return flow;
}

/**
 * The one way to pay. Hand the result to `PaymentMethods` and `PayButton`. Call it in a component
 * that unmounts when the player gives up, since that is what releases the hold.
 */
export function usePay<Reserved extends Checkout | undefined>(purchase: PayOptions<Reserved>) {
  const { reserve, item, changes = [], onPaid, handles, onRefused } = purchase;
  const { billing } = useServices();
  const { id: clubId, timezone } = useClub();
  const acceptsCard = useAcceptsCard();
  const wallet = useWallet().data;
  const [pickedKey, setPickedKey] = useState<string>();

  const topics: Topic[] = ['wallet', ...changes];
  const refetch = () => refetchTopics(clubId, topics);
  const flow = useFlow(JSON.stringify([clubId, item]), refetch);
  const { hold, unanswered, setback, isBusy, isDone } = useStore(flow.store);

  const confirm = (attempt: Attempt) => refetchAfter(flow.confirm(attempt), clubId, topics);
  const write = useWrite(confirm, {
    handles,
    onSuccess(isBought) {
      const outcome = flow.store.getState();
      if (outcome.setback) haptics.error();
      if (!isBought) return;
      haptics.success();
      onPaid(outcome.hold as Reserved);
    },
    onError(error) {
      if (isRefusal(error)) onRefused?.(error);
    },
  });

  const bill: Bill = hold ?? purchase.bill;
  const isLocked = isBusy || isDone || unanswered !== undefined;
  const options = wallet ? paymentOptions(bill, wallet, { timezone, acceptsCard }) : [];
  // Once money may have moved, the choice stands although the wallet has changed under it.
  const selected =
    options.find((option) => optionKey(option) === pickedKey && (option.usable || isLocked)) ??
    preselect(options, bill);

  return {
    bill,
    options,
    selected,
    select: (option: PaymentOption) => {
      // A Retry toast would repeat the failed attempt with the previously selected method.
      dismissToast();
      setPickedKey(optionKey(option));
    },
    confirm: () => {
      if (!selected) return;
      setPickedKey(optionKey(selected));
      write.mutate({ reserve, billing, option: selected, shown: bill.amount });
    },
    /** The player's own hold, which a grid or a stock count shows as taken. */
    hold,
    setback,
    /** Lock the sheet meanwhile. */
    isBusy,
    isDone,
    isUnanswered: unanswered !== undefined && !isBusy,
    /** Neither the method nor what is being bought may change. */
    isLocked,
  };
}
