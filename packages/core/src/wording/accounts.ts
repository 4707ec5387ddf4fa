import { LIMITS } from '../basics/limits';

export const ACCOUNT_WORDS = {
  mobileTaken: 'This mobile number already has an account.',
  emailTaken: 'This e-mail already has an account.',
  tooManyAddresses: `You can save up to ${LIMITS.savedAddresses} addresses. Remove one first.`,
  tooManySignIns: 'Too many wrong passwords. Wait 15 minutes or reset your password.',
  tooManyResets: 'Too many reset requests for this account. Try again in an hour.',
  resetCodeWrong: 'That code is wrong or has run out. Check it, or ask for a new one.',
  resetSubject: 'Your password reset code',
  resetBody: (code: string) =>
    `Your Food Ride Parcel code is ${code}. It works once, for ${LIMITS.resetCodeS / 60} minutes.\n\n` +
    'If you did not ask for it, ignore this message: your password has not changed.',
  deletedName: 'Deleted account',
  administratorName: 'Administrator',
  notAnAdministrator: 'That e-mail belongs to an account that is not an administrator.',
  closed: 'This account is closed to changes: it is suspended or being deleted.',
} as const;
