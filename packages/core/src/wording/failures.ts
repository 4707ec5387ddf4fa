import type { FailureCode } from '../basics/failures';
import { LIMITS } from '../basics/limits';

/** What each failure says unless the code that raises it knows better. */
export const FAILURE_WORDS: Record<FailureCode, string> = {
  bad_request: 'The request could not be read.',
  unauthenticated: 'Sign in to continue.',
  wrong_credentials: 'That mobile number or e-mail and password do not match.',
  payment_declined: 'The online payment was declined. You can pay in cash instead.',
  forbidden: 'Your account cannot do this.',
  account_blocked: 'This account is suspended or being deleted.',
  not_approved: 'Your account is waiting for approval.',
  not_found: 'We could not find that.',
  quote_expired: 'That price has run out. Get a new one to book.',
  ride_in_progress: 'You already have a ride under way.',
  cannot_cancel: 'This order can no longer be cancelled.',
  wrong_state: 'That cannot be done at this stage.',
  restaurant_closed: 'This restaurant is closed right now.',
  menu_changed: 'The menu has changed. Check your cart.',
  stale_version: 'Someone else changed this after you opened it. Load their change first.',
  too_large: 'That is too large to accept.',
  invalid: 'Some details need correcting.',
  too_close: `Pickup and drop-off must be at least ${LIMITS.tripMinM} m apart.`,
  too_far: `Pickup and drop-off must be within ${LIMITS.tripMaxM / 1000} km of each other.`,
  not_served: 'We do not serve this area yet.',
  off_road: 'There is no road near this spot. Move the pin to a street.',
  no_route: 'No road joins these two places.',
  too_fast: 'Too many tries. Wait a little, then try again.',
  internal: 'Something went wrong on our side. Try again.',
  route_unavailable: 'We could not work out the route just now. Try again.',
  unavailable: 'The service is unavailable for a moment. Try again.',
};
