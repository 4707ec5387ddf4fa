export const FAILURE_STATUS = {
  bad_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  payment_declined: 402,
  forbidden: 403,
  account_blocked: 403,
  not_approved: 403,
  not_found: 404,
  quote_expired: 409,
  ride_in_progress: 409,
  cannot_cancel: 409,
  wrong_state: 409,
  restaurant_closed: 409,
  menu_changed: 409,
  stale_version: 409,
  too_large: 413,
  invalid: 422,
  too_close: 422,
  too_far: 422,
  not_served: 422,
  off_road: 422,
  no_route: 422,
  too_fast: 429,
  internal: 500,
  route_unavailable: 503,
  unavailable: 503,
} as const;

export type FailureCode = keyof typeof FAILURE_STATUS;

/** A sentence for each field at fault. Nested fields are dotted: `recipient.mobile`. */
export type FieldErrors = Record<string, string>;

export interface FailureBody {
  code: FailureCode;
  message: string;
  fields?: FieldErrors;
}
