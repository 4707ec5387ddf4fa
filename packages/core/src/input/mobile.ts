import { COUNTRY } from '../basics/country';
import { INPUT_WORDS as WORDS } from '../wording/input';
import { dropUnseen } from './readers';
import { accept, refuse, type Reader } from './reading';

const { dialCode, mobileDigits, mobileFirstDigits, mobileGroups } = COUNTRY;
const SEPARATORS = /[\s.()[\]\u2010-\u2015\u2212-]/g;
const PREFIX = new RegExp(`^(?:\\+${dialCode}|00${dialCode}|${dialCode})?0?`);
const TWO_NUMBERS = /\d{7}\D+\d{7}/;

/** A mobile number as people type it. Gives the international form, `+639171234567`. */
export const mobile: Reader<string> = (input) => {
  if (typeof input !== 'string') return refuse(WORDS.mobileMissing);
  const typed = dropUnseen(input).normalize('NFKC').replace(SEPARATORS, '');
  if (typed === '') return refuse(WORDS.mobileMissing);
  if (!/^\+?\d+$/.test(typed)) {
    if (/^\+?[\dOo]+$/.test(typed)) return refuse(WORDS.mobileLetterO);
    return refuse(TWO_NUMBERS.test(typed) ? WORDS.mobileSeveral : WORDS.mobileNotDigits);
  }
  const digits = typed.replace(PREFIX, '');
  if (/^(\+|0[1-9])/.test(digits)) return refuse(WORDS.mobileForeign);
  if (!mobileFirstDigits.includes(digits.charAt(0))) return refuse(WORDS.mobileLandline);
  if (digits.length < mobileDigits) return refuse(WORDS.mobileShort);
  if (digits.length > mobileDigits) return refuse(WORDS.mobileLong);
  return accept(`+${dialCode}${digits}`);
};

const GROUPS = new RegExp(`^(\\+${dialCode})${mobileGroups.map((n) => `(\\d{${n}})`).join('')}$`);

/** `+63 917 123 4567`. */
export function formatMobile(stored: string): string {
  return GROUPS.exec(stored)?.slice(1).join(' ') ?? stored;
}
