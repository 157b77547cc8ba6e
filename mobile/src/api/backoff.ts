const FIRST_MS = 1000;
const LONGEST_MS = 20_000;

/** Doubles with each failure. The jitter keeps a club's phones from all returning at once. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_MS * 2 ** failures, LONGEST_MS) * (0.5 + Math.random() / 2);
