import { Duration, type DurationLikeObject } from 'luxon';
import { toInstant, type Instant } from '@splitstep/shared/utils/instant';

export type ControlledClock = ReturnType<typeof createClock>;

/** Stands still at `frozenAt`. Without it, runs with the system's clock from wherever it is put. */
export function createClock(frozenAt?: Instant) {
  const base = () => (frozenAt ? Date.parse(frozenAt) : Date.now());
  let offset = 0;
  return {
    now: (): Instant => toInstant(base() + offset),
    set: (instant: Instant): void => {
      offset = Date.parse(instant) - base();
    },
    advance: (duration: DurationLikeObject): void => {
      offset += Duration.fromObject(duration).toMillis();
    },
  };
}
