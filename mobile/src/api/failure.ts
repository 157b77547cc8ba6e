import { Refusal, type ErrorCode } from '@splitstep/shared/api/errors';

/** A call that got no verdict. It may have taken effect, and is safe to send again. */
export class Outage extends Error {
  readonly kind: 'unreachable' | 'server';

  constructor(kind: Outage['kind']) {
    super(kind);
    this.kind = kind;
  }
}

/** Whether the server turned the call down, with one of `codes` if any are named. */
export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

export const isOutage = (error: unknown, kind?: Outage['kind']): error is Outage =>
  error instanceof Outage && (!kind || error.kind === kind);
