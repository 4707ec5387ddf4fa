import { COUNTRY } from '../basics/country';
import { LIMITS } from '../basics/limits';
import { formatMoney } from '../basics/money';

export const INPUT_WORDS = {
  required: 'This is required.',
  notText: 'This must be text.',
  tooLong: (max: number) => `Use at most ${max} characters.`,
  notOneOf: (choices: readonly string[]) => `Choose one of: ${choices.join(', ')}.`,
  notBoolean: 'This must be true or false.',
  notNumber: (min: number, max: number) => `This must be a number from ${min} to ${max}.`,
  notInteger: (min: number, max: number) => `This must be a whole number from ${min} to ${max}.`,
  notId: 'This is not a valid id.',
  notTime: 'This must be an ISO 8601 time.',
  notObject: 'This must be an object.',
  notList: (min: number, max: number) => `This must be a list of ${min} to ${max} entries.`,
  notPosition: 'This is not a real position. Choose the place again.',
  badLabel: `A place needs a text of 1 to ${LIMITS.placeTextChars} characters.`,
  notJson: 'The request body is not a JSON object.',
  tooDeep: `The request is nested more than ${LIMITS.nesting} levels deep.`,

  amountMissing: 'Type an amount.',
  amountNegative: 'An amount cannot be negative.',
  amountAmbiguous:
    'This could be read two ways. Use a point before centavos and a comma for thousands, as in 1,250.50.',
  amountAbbreviated: (inFull: string) => `Type ${inFull}.`,
  amountNotOne: 'Type one peso amount, such as 150 or 85.50.',
  amountNotCentavos: 'This must be a whole number of centavos.',
  amountOutOfRange: (min: number, max: number) =>
    `Use an amount from ${formatMoney(min)} to ${formatMoney(max)}.`,

  mobileMissing: 'Enter a mobile number.',
  mobileShort: `Too short: a mobile number has ${COUNTRY.mobileDigits} digits after +${COUNTRY.dialCode}.`,
  mobileLong: `Too long: a mobile number has ${COUNTRY.mobileDigits} digits after +${COUNTRY.dialCode}.`,
  mobileLandline: 'That is not a mobile number. Use one like 0917 123 4567.',
  mobileForeign: `Use a Philippine number. Its country code is +${COUNTRY.dialCode}.`,
  mobileLetterO: 'That has the letter O in place of a zero. Please retype it.',
  mobileSeveral: 'Enter one number only.',
  mobileNotDigits: 'Use digits only.',

  nameNeedsLetter: 'Enter a name with at least one letter.',
  emailInvalid: 'Enter an e-mail address like name@example.com.',
  loginMissing: 'Enter your mobile number or e-mail.',
  plateInvalid: 'A plate has 5 to 15 letters and digits, like ABC 1234.',
  passwordMissing: 'Enter your password.',
  passwordShort: `Use at least ${LIMITS.passwordMinChars} characters.`,
  passwordPlain: 'Use both letters and digits.',
  passwordLong: `That password is too long. Use at most ${LIMITS.passwordMaxBytes} plain characters.`,
  resetCodeInvalid: 'Enter the 6-digit code.',
} as const;
