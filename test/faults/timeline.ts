import { setTimeout as delay } from 'node:timers/promises';
import type { DurationLikeObject } from 'luxon';

const OPERATIONS_PER_ROUND = 1000;

// A five-minute hold therefore expires after 600 operations, however fast the machine is.
const OPERATION_DURATION = { milliseconds: 500 };
const POLL_MS = 10;

/** Measures progress in started operations, and advances the servers' clock with each one. */
export class Timeline {
  /** Operations that the current round has yet to start. */
  remainingCount = 0;

  constructor(private readonly advanceClock: (duration: DurationLikeObject) => void) {}

  startRound(): void {
    this.remainingCount = OPERATIONS_PER_ROUND;
  }

  /** Returns false once all of the round's operations have started. */
  tryStartOperation(): boolean {
    if (this.remainingCount === 0) return false;
    this.remainingCount -= 1;
    this.advanceClock(OPERATION_DURATION);
    return true;
  }

  /** Resolves when at most `remainingCount` operations remain, or at the end of the round. */
  async waitUntilRemaining(remainingCount: number): Promise<void> {
    while (this.remainingCount > Math.max(remainingCount, 0)) await delay(POLL_MS);
  }
}
