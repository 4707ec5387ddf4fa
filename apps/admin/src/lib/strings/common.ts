import type { VehicleType } from '@frp/core';

export const COMMON = {
  product: 'Food Ride Parcel',
  console: 'Console',
  fullName: 'Food Ride Parcel console',
  skipToContent: 'Skip to content',
  menu: 'Menu',
  openMenu: 'Open menu',
  collapseMenu: 'Collapse menu',
  expandMenu: 'Expand menu',
  breadcrumb: 'Breadcrumb',
  signOut: 'Sign out',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading…',
  retry: 'Try again',
  unreachable: 'The server did not answer. Check your connection and try again.',
  search: 'Search',
  actions: 'Actions',
  pages: 'Pages',
  previous: 'Previous',
  next: 'Next',
  page: (page: number) => `Page ${page}`,
  noMatches: 'Nothing matches',
  noMatchesHint: 'Check the spelling, or clear the search and filter.',
  pageEmptied: 'Nothing left on this page',
  pageEmptiedHint: 'Go back to the previous page.',
  notFoundHint: 'There is no page at this address.',
  backToCities: 'Go to cities and fares',
  actionOn: (action: string, subject: string) => `${action}: ${subject}`,
} as const;

export const TITLES = {
  cities: 'Cities and fares',
  city: 'City',
  newCity: 'Add a city',
  orders: 'Active orders',
  drivers: 'Drivers',
  restaurants: 'Restaurants',
  resets: 'Password resets',
  deletions: 'Deletion requests',
  payments: 'Online payments',
  notFound: 'Page not found',
} as const;

export const MENU_GROUPS = {
  service: 'Service',
  partners: 'Partners',
  accounts: 'Accounts',
} as const;

export const SIGN_IN = {
  title: 'Sign in',
  lead: 'For administrators. Customers, drivers and restaurants use the app.',
  login: 'E-mail or mobile number',
  password: 'Password',
  showPassword: 'Show password',
  submit: 'Sign in',
  notAdministrator: 'This account is not an administrator. Use the app to sign in with it.',
  recovery: 'Locked out? Whoever runs the server can recover an administrator with',
  recoveryCommand: 'npm run admin',
} as const;

export const VEHICLES: Record<VehicleType, string> = { motorbike: 'Motorbike', car: 'Car' };
