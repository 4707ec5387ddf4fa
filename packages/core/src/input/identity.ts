import { LIMITS } from '../basics/limits';
import { INPUT_WORDS as WORDS } from '../wording/input';
import { mobile } from './mobile';
import { dropUnseen, text } from './readers';
import { accept, refuse, type Reader } from './reading';

const plain = (input: unknown): string =>
  typeof input === 'string' ? dropUnseen(input).normalize('NFKC').trim() : '';

const nameText = text({ max: LIMITS.nameChars, mayBeEmpty: true });

/** Never re-cased or split: one word is a name. */
export const personName: Reader<string> = (input) => {
  const name = nameText(input ?? '');
  return !name.ok || /\p{L}/u.test(name.value) ? name : refuse(WORDS.nameNeedsLetter);
};

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@(?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
const EMAIL_MAX_CHARS = 254;

export const email: Reader<string> = (input) => {
  const address = plain(input).toLowerCase();
  return address.length <= EMAIL_MAX_CHARS && EMAIL.test(address)
    ? accept(address)
    : refuse(WORDS.emailInvalid);
};

/** A mobile number or an e-mail address, in the form in which either is stored. */
export const login: Reader<string> = (input) => {
  const typed = plain(input);
  if (typed === '') return refuse(WORDS.loginMissing);
  return typed.includes('@') || !/^[^a-np-z]*\d/i.test(typed) ? email(typed) : mobile(typed);
};

/** New motorbikes show a long registration file number in place of a plate. */
export const plate: Reader<string> = (input) => {
  const value = plain(input)
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .toUpperCase();
  return /^[A-Z\d]{5,15}$/.test(value) ? accept(value) : refuse(WORDS.plateInvalid);
};

const utf8Length = (value: string): number =>
  encodeURIComponent(value.replace(/\p{Cs}/gu, '\ufffd')).replace(/%../g, '.').length;

/** Never trimmed. Composed (NFC), since keyboards differ in how they write ñ. */
export const password: Reader<string> = (input) => {
  if (typeof input !== 'string' || input === '') return refuse(WORDS.passwordMissing);
  const value = input.normalize('NFC');
  return utf8Length(value) > LIMITS.passwordMaxBytes ? refuse(WORDS.passwordLong) : accept(value);
};

export const newPassword: Reader<string> = (input) => {
  if (typeof input !== 'string' || [...input].length < LIMITS.passwordMinChars) {
    return refuse(WORDS.passwordShort);
  }
  return /\p{L}/u.test(input) && /\d/.test(input) ? password(input) : refuse(WORDS.passwordPlain);
};

export const resetCode: Reader<string> = (input) => {
  const code = plain(input).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? accept(code) : refuse(WORDS.resetCodeInvalid);
};
