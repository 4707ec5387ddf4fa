import { INPUT_WORDS as WORDS } from '../wording/input';
import { accept, refuse, underField, type AnyReader, type Reader } from './reading';

/** Control codes, direction marks and other characters that pastes carry and nobody sees. */
const UNSEEN = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

export const dropUnseen = (typed: string): string => typed.replace(UNSEEN, '');

interface TextRule {
  max: number;
  mayBeEmpty?: boolean;
  multiline?: boolean;
}

/** Free text, composed (NFC), trimmed and with its spaces collapsed; otherwise as typed. */
export const text =
  ({ max, mayBeEmpty = false, multiline = false }: TextRule): Reader<string> =>
  (input) => {
    if (typeof input !== 'string') return refuse(input == null ? WORDS.required : WORDS.notText);
    const value = dropUnseen(input)
      .normalize('NFC')
      .replace(multiline ? /[^\S\n]+/g : /\s+/g, ' ')
      .trim();
    if (value === '' && !mayBeEmpty) return refuse(WORDS.required);
    return value.length > max && [...value].length > max
      ? refuse(WORDS.tooLong(max))
      : accept(value);
  };

export const oneOf =
  <const T extends string>(choices: readonly T[]): Reader<T> =>
  (input) => {
    const choice = choices.find((candidate) => candidate === input);
    return choice === undefined ? refuse(WORDS.notOneOf(choices)) : accept(choice);
  };

export const matching =
  (pattern: RegExp, error: string): Reader<string> =>
  (input) => {
    if (typeof input === 'string' && pattern.test(input)) return accept(input);
    return refuse(input == null ? WORDS.required : error);
  };

/** An id that the server made. */
export const id: Reader<string> = matching(/^[0-9a-f]{24}$/, WORDS.notId);

/** An id that a client made so that its request is safe to repeat. */
export const clientId: Reader<string> = matching(/^[\x21-\x7e]{1,100}$/, WORDS.notId);

export const flag: Reader<boolean> = (input) =>
  typeof input === 'boolean' ? accept(input) : refuse(WORDS.notBoolean);

export const number =
  (min: number, max: number): Reader<number> =>
  (input) =>
    typeof input === 'number' && input >= min && input <= max
      ? accept(input)
      : refuse(WORDS.notNumber(min, max));

export const integer =
  (min: number, max: number): Reader<number> =>
  (input) =>
    typeof input === 'number' && Number.isInteger(input) && input >= min && input <= max
      ? accept(input)
      : refuse(WORDS.notInteger(min, max));

export const isoTime: Reader<string> = (input) =>
  typeof input === 'string' && /^\d{4}-\d\d-\d\dT/.test(input) && !Number.isNaN(Date.parse(input))
    ? accept(new Date(input).toISOString())
    : refuse(WORDS.notTime);

/** Applies a rule for numbers or flags to a query string's value, which is always text. */
export const spelledOut =
  <T>(reader: Reader<T>): Reader<T> =>
  (input) => {
    if (input === 'true' || input === 'false') return reader(input === 'true');
    return reader(typeof input === 'string' && input.trim() !== '' ? Number(input) : input);
  };

export const listOf =
  <T>(reader: AnyReader<T>, min: number, max: number): AnyReader<T[]> =>
  (input) => {
    if (!Array.isArray(input) || input.length < min || input.length > max) {
      return refuse(WORDS.notList(min, max));
    }
    const values: T[] = [];
    for (const [index, entry] of input.entries()) {
      const reading = reader(entry);
      if (!reading.ok) return refuse(underField(String(index), reading.error));
      values.push(reading.value);
    }
    return accept(values);
  };
