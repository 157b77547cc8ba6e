import { setTimeout as delay } from 'node:timers/promises';
import type { Environment } from '../environment/environment';
import type { Player } from '../players/player';

const POLL_MS = 250;

export interface CheckContext extends Environment {
  players: Player[];
  /** Expires and retries jobs at once, instead of waiting for pg-boss's real delays. */
  skipJobDelays: boolean;
}

/** Resolves to a description of each problem found. */
export type Check = (context: CheckContext) => Promise<string[]>;

/** For eventually consistent state: repeats `check` until it passes or `timeoutMs` has elapsed. */
export const retryCheck =
  (check: Check, timeoutMs: number): Check =>
  async (context) => {
    const deadline = performance.now() + timeoutMs;
    for (;;) {
      const problems = await check(context);
      if (problems.length === 0 || performance.now() > deadline) return problems;
      await delay(POLL_MS);
    }
  };
