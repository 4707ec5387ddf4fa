import { LIMITS, type ResetStarted, type SignUpRole } from '@frp/core';

const codeMinutes = LIMITS.resetCodeS / 60;

export const AUTH = {
  tagline: 'Rides, parcels and food. See the price before you book.',
  login: 'Mobile number or e-mail',
  password: 'Password',
  passwordRule: `At least ${LIMITS.passwordMinChars} characters, with letters and digits.`,
  signIn: 'Sign in',
  forgot: 'Forgot your password?',
  toSignUp: 'Create an account',
  consoleOnly: 'Administrators sign in to the web console, not to this app.',

  signUpTitle: 'Create an account',
  signUp: 'Sign up',
  role: 'I am signing up as a',
  roles: {
    customer: 'Customer',
    driver: 'Driver',
    restaurant: 'Restaurant',
  } satisfies Record<SignUpRole, string>,
  roleNotes: {
    customer: 'Book rides, send parcels and order food.',
    driver: 'You can take jobs once we have approved your account.',
    restaurant: 'Set up your store and menu now. Customers see them once we have approved you.',
  } satisfies Record<SignUpRole, string>,

  resetTitle: 'Reset password',
  resetIntro: 'Tell us which account it is, and we will get a 6-digit code to you.',
  askCode: 'Get a code',
  haveCode: 'I already have a code',
  askAgain: 'Ask for a new code',
  codeComing: {
    email: `If that account exists, we have e-mailed it a code. It works for ${codeMinutes} minutes.`,
    operator: `If that account exists, our staff will phone its mobile number with a code. It works for ${codeMinutes} minutes.`,
  } satisfies Record<ResetStarted['delivery'], string>,
  code: '6-digit code',
  newPassword: 'New password',
  setPassword: 'Set new password',
  passwordSet: 'Password changed. Your other devices are signed out.',
} as const;
