import type { ErrorCode } from '@splitstep/shared/api/errors';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { isOutage, isRefusal } from '../api/failure';
import { showFailure } from '../api/failureMessage';
import { useSession } from '../stores/session';
import { useIsOffline } from './connection';
import { useServices } from './services';

interface Outcomes<Input, Output> {
  onSuccess?: (reply: Output, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
}

export interface WriteOptions<Input, Output> extends Outcomes<Input, Output> {
  /** Refusals that the screen shows itself, from `error`. Any other is worded by a toast. */
  handles?: readonly ErrorCode[];
}

const getUserId = () => useSession.getState().user?.id;

/** A write whose failure is always shown. An outage offers Retry, which repeats the whole call. */
export function useWrite<Input = void, Output = unknown>(
  write: (input: Input) => Promise<Output>,
  { handles = [], ...always }: WriteOptions<Input, Output> = {},
) {
  const { crashReporter } = useServices();
  const isOffline = useIsOffline();
  const { mutateAsync, isPending, variables, error, reset } = useMutation({
    mutationFn: (call: { input: Input; run: typeof write }) => call.run(call.input),
  });
  // `isPending` changes on the next render, which can come after the second tap of a double tap.
  const isInFlight = useRef(false);

  function mutate(input: Input, once: Outcomes<Input, Output> = {}) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    const senderId = getUserId();
    // The next account on this device must get neither a cache update nor a Retry action.
    const hasSignedOut = () => senderId !== undefined && senderId !== getUserId();

    // `write` travels with the call, so a retry after a club switch still goes to the first club.
    mutateAsync({ input, run: write }).then(
      (reply) => {
        isInFlight.current = false;
        if (!hasSignedOut()) always.onSuccess?.(reply, input);
        once.onSuccess?.(reply, input);
      },
      (failure: Error) => {
        isInFlight.current = false;
        if (hasSignedOut()) return;
        const isHandled = isRefusal(failure) && handles.includes(failure.code);
        if (!isHandled) showFailure(failure, () => mutate(input, once));
        if (!isRefusal(failure) && !isOutage(failure)) crashReporter.recordError(failure);
        always.onError?.(failure, input);
        once.onError?.(failure, input);
      },
    );
  }

  return {
    mutate,
    isPending,
    /** What is being sent, for showing it ahead of the reply. */
    pendingInput: isPending ? variables.input : undefined,
    /** For the button that starts it. */
    disabled: isOffline || isPending,
    error,
    reset,
  };
}
