import type { UserStatus } from '@frp/core';

export const ACCOUNT = {
  name: 'Name',
  mobile: 'Mobile number',
  mobileExample: '917 123 4567',
  email: 'E-mail',
  vehicle: 'Vehicle',
  plate: 'Plate number',
  plateHint: 'No plate yet? Give the registration file number.',

  statuses: {
    active: 'Approved',
    pending: 'Pending approval',
    suspended: 'Suspended',
    deletion_requested: 'Deletion requested',
  } satisfies Record<UserStatus, string>,

  profile: 'Edit profile',
  profileSaved: 'Profile saved.',
  approvalAgain: 'A new vehicle or plate must be approved again. You cannot take jobs until then.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Everything of yours is cleared from this device. Your account stays as it is.',
  unsentSteps: 'Some steps of your job have not been sent yet. They are lost if you sign out now.',

  deletion: 'Request data deletion',
  deletionTitle: 'Delete your account and data?',
  deletionMessage:
    'You will be signed out everywhere and cannot order or sign in again. Orders that can still be cancelled will be.\n\nOnce none is under way, we erase your name, contacts, addresses, photos and chats. Only the amounts, dates and cities of past orders stay. This cannot be undone.',
  deletionConfirm: 'Delete my data',
  deletionKeep: 'Keep my account',
  deletionRequested: 'Data deletion requested. You are signed out.',
} as const;

export const ADDRESSES = {
  title: 'Saved addresses',
  emptyTitle: 'No saved addresses yet',
  emptyMessage: 'Save home, work or anywhere you go often, and book it in one tap.',
  add: 'Add an address',
  edit: 'Edit address',
  pick: 'Choose the address',
  changePlace: 'Choose another place',
  label: 'Name it',
  labelExample: 'Home, Work, School…',
  text: 'Address',
  textHint: 'Add a unit, floor or landmark for the driver.',
  saved: 'Address saved.',
  remove: 'Remove',
  removeOne: (label: string) => `Remove ${label}`,
  removeTitle: (label: string) => `Remove ${label}?`,
} as const;
