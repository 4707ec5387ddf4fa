import { plainWords, standardWords } from './fold';
import { OPTIONAL_WORDS, RAIL_LINES, ROAD_WORDS, TWO_MEANINGS } from './spellings';

/** One word of a query. */
export interface Term {
  /** What it may stand for: "sta" is Santa or Station. */
  meanings: readonly string[];
  /** The letters that it may be the start of, or a slip for. */
  typed: string;
  /** Neither a beginning nor a slip: for words that are themselves a guess at the query. */
  literal?: boolean;
  /** The last word may be unfinished. */
  last: boolean;
  /** Whether a place must match it. */
  need: 'must' | 'should' | 'may';
}

export interface Query {
  /** The text to search for. */
  place: string;
  /** For a junction, its two streets. */
  streets?: [string, string];
  /** What was typed for the driver. */
  note?: string;
}

/** Each takes three bits of a 32-bit mask while places are matched. */
export const MAX_TERMS = 10;

// Every repeat in these patterns is bounded or anchored on a word, so no input makes them crawl.
const NUMBER = String.raw`[a-z]?-?\d{1,5}(?:-?[a-z](?![a-z]))?(?:-\d{1,5})?`;
const PART = 'blk|block|lot|lt|ph|phase|prk|purok|unit|rm|room|apt|door|flr|floor|stall';
const DWELLING = [
  String.raw`\b(?:${PART})\.? ?#? ?${NUMBER}\b`,
  String.raw`\b(?:blk|block|unit|phase)\.? [a-z]\b`,
  String.raw`\b(?:b|blk)\d{1,4}-?(?:l|lot)\d{1,4}[a-z]?\b`,
  String.raw`\b[bl]-?\d{1,4}[a-z]?\b`,
  String.raw`(?:#|\bno\.) ?${NUMBER}\b`,
  String.raw`\b(?:\d{1,3}(?:st|nd|rd|th)|ground) (?:floor|flr)\b\.?`,
  String.raw`\b(?:\d{1,3}|g)/f\b`,
  // A house number, unless the number is the street's name.
  String.raw`^\d{1,5}(?:-?[a-z])?(?=,? \D{2,40}? (?:st|street|ave|avenue|rd|road|blvd|boulevard)\b)`,
].join('|');
const DWELLINGS = new RegExp(DWELLING, 'gi');

const BESIDE =
  /\b(?:(?:sa )?(?:ka)?(?:tapat|likod|tabi|harap|gilid|loob) (?:lang )?(?:po )?ng|malapit (?:lang )?(?:po )?sa|(?:duol|dapit|atbang|luyo|likod|kilid|tapad) sa|near|beside|behind|opposite|across(?: from)?|in ?front of|next to|back of) (?=\S)/i;

const JUNCTION = /\s(?:cor\b\.?|corner\b|cnr\b\.?|kanto(?: ng)?\b)\s?/i;
const JUNCTION_FIRST = /^(?:sa )?(?:kanto ng|corner(?: of)?|cor\.?) /i;
const AND = /\s(?:at|and|&)\s/i;

const tidy = (text: string): string => text.replace(/\s+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, '');

function streetsIn(place: string): [string, string] | undefined {
  const rest = place.replace(JUNCTION_FIRST, '');
  const [first, second] = rest.split(JUNCTION.test(rest) ? JUNCTION : AND);
  return first && second ? [first, second] : undefined;
}

/** Parts what names a place from what only a driver can use. */
export function parseQuery(typed: string): Query {
  const text = tidy(typed);
  const beside = BESIDE.exec(text);
  const dwellings = text.match(DWELLINGS) ?? [];
  const named = beside ? text.slice(beside.index + beside[0].length) : text;
  const place = tidy(named.replace(DWELLINGS, ' '));
  const note = beside ? text : dwellings.join(' ');
  return {
    place: place.replace(JUNCTION_FIRST, '').replace(JUNCTION, ' '),
    streets: streetsIn(place),
    note: note || undefined,
  };
}

/** The end of a pasted address, which narrows nothing. */
const ADDRESS_TAIL =
  /(?<=\S)(?: (?:\d{4}|metro manila|kalakhang maynila|ncr|mm|philippines|ph|po))+$/;

function needOf(meanings: readonly string[]): Term['need'] {
  if (meanings.some((word) => OPTIONAL_WORDS.has(word))) return 'may';
  return meanings.some((word) => ROAD_WORDS.has(word)) ? 'should' : 'must';
}

export function termsOf(place: string): Term[] {
  const plain = plainWords(place).join(' ').replace(ADDRESS_TAIL, '').split(' ');
  const words = standardWords(plain).slice(0, MAX_TERMS);
  const ending = plain.at(-1) ?? '';
  const terms = words.map((word, at): Term => {
    const last = at === words.length - 1;
    const both = TWO_MEANINGS.get(word);
    const leads = at === 0 && !last && !RAIL_LINES.has(words[1] ?? '');
    const meanings = both ? (leads ? [both[0]] : both) : [word];
    // "Gen" is General, and also on the way to Gensan.
    const abbreviated = last && standardWords([ending]).join(' ') === word;
    return {
      meanings,
      typed: abbreviated ? ending : word,
      last,
      need: leads && both ? 'must' : needOf(meanings),
    };
  });
  return terms.some(({ need }) => need === 'must')
    ? terms
    : terms.map((term) => ({ ...term, need: 'must' }));
}
