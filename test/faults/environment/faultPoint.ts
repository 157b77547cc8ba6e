import { setTimeout as delay } from 'node:timers/promises';

const DELAY_MS = 1500;

/** `fail` rejects without running the call. `dropReply` runs the call and then rejects. */
export type FailureMode = 'delay' | 'fail' | 'dropReply';

export class InjectedFault extends Error {}

/** Wraps the calls to one service, and disrupts as many of them as it has been armed for. */
class FaultPoint {
  private readonly pendingFailures: { mode: FailureMode; onEffect?: () => void }[] = [];

  /** `onEffect` runs when the first of the `callCount` calls arrives. */
  arm(mode: FailureMode, callCount: number, onEffect: () => void): void {
    const laterFailures = Array.from({ length: callCount - 1 }, () => ({ mode }));
    this.pendingFailures.push({ mode, onEffect }, ...laterFailures);
  }

  async runCall<Result>(call: () => Result | Promise<Result>): Promise<Result> {
    const { mode, onEffect } = this.pendingFailures.shift() ?? {};
    onEffect?.();
    if (mode === 'fail') throw new InjectedFault('Call failed');
    if (mode === 'dropReply') {
      await Promise.allSettled([call()]);
      throw new InjectedFault('Reply dropped');
    }
    if (mode === 'delay') await delay(DELAY_MS);
    return call();
  }
}

export type FaultPoints = ReturnType<typeof createFaultPoints>;

export const createFaultPoints = () => ({
  api: new FaultPoint(),
  processor: new FaultPoint(),
  refund: new FaultPoint(),
  smtp: new FaultPoint(),
  push: new FaultPoint(),
});
