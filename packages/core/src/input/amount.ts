import { COUNTRY } from '../basics/country';
import { INPUT_WORDS as WORDS } from '../wording/input';
import { dropUnseen } from './readers';
import { accept, refuse, type Reader } from './reading';

const MARK = COUNTRY.currencyMarks.map((mark) => mark.replace('.', '\\.')).join('|');
const MARKS = new RegExp(`^(?:${MARK}) ?| ?(?:${MARK})$`, 'g');
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2})|\.-?)?$/;

function whyUnreadable(figure: string): string {
  if (/^[-−]/.test(figure)) return WORDS.amountNegative;
  if (/^\d+(\.\d{1,3})? ?k$/.test(figure)) {
    return WORDS.amountAbbreviated(String(Math.round(parseFloat(figure) * 1000)));
  }
  return /^\d[\d.,]*$/.test(figure) ? WORDS.amountAmbiguous : WORDS.amountNotOne;
}

/** An amount in centavos, as the API takes it. */
export const centavos =
  (min: number, max: number): Reader<number> =>
  (input) => {
    if (typeof input !== 'number' || !Number.isInteger(input)) {
      return refuse(WORDS.amountNotCentavos);
    }
    return input >= min && input <= max ? accept(input) : refuse(WORDS.amountOutOfRange(min, max));
  };

/** Pesos as people type them, read as text so that no fraction is ever rounded. Gives centavos. */
export const typedAmount =
  (min: number, max: number): Reader<number> =>
  (input) => {
    const typed = typeof input === 'string' ? dropUnseen(input).normalize('NFKC') : '';
    const figure = typed.toLowerCase().replace(/\s+/g, ' ').trim().replace(MARKS, '');
    if (figure === '') return refuse(WORDS.amountMissing);
    const [, whole = '', fraction = ''] = AMOUNT.exec(figure) ?? [];
    if (whole === '' && fraction === '') return refuse(whyUnreadable(figure));
    return centavos(min, max)(Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0')));
  };
