import { LIMITS, type Role, type UserStatus } from '@frp/core';

export const STATUSES: Record<UserStatus, string> = {
  pending: 'Waiting',
  active: 'Approved',
  suspended: 'Suspended',
  deletion_requested: 'Being deleted',
};

export const ROLE_NAMES: Record<Role, string> = {
  customer: 'Customer',
  driver: 'Driver',
  restaurant: 'Restaurant partner',
  admin: 'Administrator',
};

export const PEOPLE = {
  account: 'Account',
  contact: 'Contact',
  status: 'Status',
  anyStatus: 'All',
  requested: 'Requested',
  searchHint: 'Name, mobile or e-mail',
  joinedOn: (when: string) => `Joined ${when}`,
  erased: 'Erased',
  approve: 'Approve',
  reinstate: 'Reinstate',
  suspend: 'Suspend',
  keep: 'Go back',
  suspendTitle: (name: string) => `Suspend ${name}?`,
  approved: (name: string) => `${name} is approved.`,
  suspended: (name: string) => `${name} is suspended.`,
} as const;

export const DRIVER_WORDS = {
  lead: 'Check the licence, registration and plate before you approve. A change of vehicle needs approval again.',
  driver: 'Driver',
  vehicle: 'Vehicle',
  searchHint: 'Name, mobile, e-mail or plate',
  none: 'No drivers yet',
  noneHint: 'Drivers appear here when they sign up in the app.',
  suspendLead:
    'They are signed out at once. A job not yet picked up goes to another driver, and one under way is flagged in Active orders.',
} as const;

export const RESTAURANT_WORDS = {
  lead: 'Customers see a restaurant and its menu only once it is approved.',
  restaurant: 'Restaurant',
  owner: 'Owner',
  searchHint: 'Restaurant, address or owner',
  none: 'No restaurants yet',
  noneHint: 'A restaurant appears here once its partner has set up the store in the app.',
  suspendLead:
    'The owner is signed out and the store is hidden at once. Orders that can still be cancelled are, and the rest are flagged in Active orders.',
} as const;

export const RESET_WORDS = {
  lead: 'Call the number on the account, check that they asked, and read them a code. Never give one to someone who calls you.',
  code: 'Code',
  noCode: 'Not made yet',
  codeUntil: (when: string) => `Valid until ${when}`,
  make: 'Make a code',
  remake: 'Make a new code',
  codeTitle: (name: string) => `Code for ${name}`,
  readTo: (contact: string) => `Read it to them on ${contact}.`,
  codeTerms: `It works once, for ${LIMITS.resetCodeS / 60} minutes, and is not shown again.`,
  done: 'Done',
  none: 'No resets are waiting',
  noneHint: 'Requests wait here only when the server has no e-mail set up.',
} as const;

export const DELETION_WORDS = {
  lead: 'An account is blocked at once, and erased by itself when it has no active order. Amounts and dates stay.',
  waiting: 'Waiting for orders',
  none: 'No deletion requests',
  noneHint: 'People ask for deletion from their account in the app.',
} as const;
