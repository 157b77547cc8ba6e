/** Every error code, with its HTTP status. The words are in `shared/i18n`. */
export const errorStatus = {
  invalid_input: 400,
  unauthenticated: 401,
  not_a_member: 403,
  not_found: 404,
  too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,

  code_not_valid: 400,
  deletion_requested: 403,
  member_barred: 403,
  feature_off: 403,
  club_changed: 409,
  still_upcoming: 409,

  slot_taken: 409,
  unknown_court: 404,
  unknown_coach: 404,
  start_in_past: 422,
  too_far_ahead: 422,
  start_off_grid: 422,
  duration_not_offered: 422,
  outside_hours: 422,
  coach_unavailable: 422,
  no_ball_machine: 422,
  too_many_holds: 409,
  booking_limit: 409,
  not_the_owner: 403,
  booking_not_active: 409,
  already_started: 409,
  refund_changed: 409,
  reschedule_too_late: 409,
  stale_version: 409,

  guest_not_a_member: 422,
  booking_full: 409,
  cannot_split: 409,
  share_paid: 409,
  no_share_due: 409,
  too_many_alerts: 409,

  hold_expired: 409,
  already_paid: 409,
  card_not_accepted: 422,
  receipt_not_valid: 422,
  method_not_allowed: 422,
  not_enough_credit: 402,
  pack_not_valid: 422,
  not_included: 422,
  payment_refunded: 409,

  already_subscribed: 409,
  nothing_to_renew: 409,
  renewal_under_way: 409,
  plan_ended: 409,
  out_of_stock: 409,
  order_closed: 409,

  enrollment_closed: 409,
  already_enrolled: 409,
  offer_not_open: 409,
  enrollment_not_active: 409,
  unknown_program: 404,
  program_over: 409,
  not_a_league: 422,
  standings_not_valid: 422,
} as const;

export type ErrorCode = keyof typeof errorStatus;

/** Values that the code's wording quotes, such as the limit that was hit. */
export type ErrorDetails = Record<string, string | number>;

/** A request turned down for a reason that the caller can be told. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, details?: ErrorDetails) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

export function refuse(code: ErrorCode, details?: ErrorDetails): never {
  throw new Refusal(code, details);
}
