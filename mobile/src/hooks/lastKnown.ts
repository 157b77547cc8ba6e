import { useState } from 'react';

/**
 * For what a route's guard promises, such as the player or the club. A screen or sheet that is on
 * its way out renders once more after that has gone, and keeps the last value.
 */
export function useLastKnown<T>(value: T | null | undefined, what: string): T {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error(`This screen needs ${what}`);
  return known;
}
