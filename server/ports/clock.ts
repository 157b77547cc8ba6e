import type { Instant } from '@splitstep/shared/utils/instant';

export interface Clock {
  now(): Instant;
}
