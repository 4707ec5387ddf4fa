import type { LatLng } from '@frp/core';
import type { Entry } from '../entry';
import { MAX_TERMS, type Term } from '../text/query';
import { WEIGHT, type NameIndex } from './name-index';
import type { PackedLists } from './packed-lists';
import { slipsOf } from './vocabulary';

export interface Hit {
  entry: Entry;
  row: number;
  /** Lower is better. */
  cost: number;
  /** It matches only if the customer mistyped. */
  slipped: boolean;
}

/** One unit of cost is a doubling of the distance. */
const COST = {
  /** More than crossing the country, so that exact names come first. */
  inexact: 14,
  wordNotTyped: 0.6,
  roadWordNotTyped: 1.5,
  roadWordAbsent: 5,
  optionalWordAbsent: 1,
  /** Once, when a term is found in the place's area and not its name: "SM Manila" is one mall. */
  needsContext: 4,
  termInContext: 0.5,
  /** Nicknames are short, which would flatter them whenever they match only in part. */
  partOfAlias: 1.2,
  lastUnfinished: 0.8,
  earlierUnfinished: 2.5,
  slip: 4,
  /** A whole name with one slip in it ranks with the names that merely hold the words typed. */
  slipInWholeName: 2.5,
  perFame: 1.3,
} as const;

const PREFIX = MAX_TERMS;
const SLIP = 2 * MAX_TERMS;
const TERM_BITS = (1 << MAX_TERMS) - 1;
const SLIP_MIN_LETTERS = 4;
const KM_PER_DEGREE = 111.2;

const termsIn = (marks: number): number =>
  (marks | (marks >> PREFIX) | (marks >> SLIP)) & TERM_BITS;

const everyWay = (terms: number): number => terms | (terms << PREFIX) | (terms << SLIP);

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

const bitsWhere = (terms: readonly Term[], test: (term: Term) => boolean): number =>
  terms.reduce((bits, term, at) => (test(term) ? bits | (1 << at) : bits), 0);

interface Wanted {
  must: number;
  should: number;
  may: number;
  last: number;
}

/**
 * Finds the best rows for some terms. It marks each word of the vocabulary with the terms that
 * match it, so that judging a row is a few array reads, and visits only the rarest term's rows.
 */
export class Matcher {
  /** By word: a bit for each term that it equals, then each that it begins with, then each slip. */
  private readonly marks: Int32Array;
  /** Of the row last judged. A field, since a result object for each row would fill the heap. */
  private slipped = false;

  constructor(private readonly index: NameIndex) {
    this.marks = new Int32Array(index.vocabulary.words.length);
  }

  /** The best `count` places, best first. */
  match(terms: readonly Term[], near: LatLng | undefined, count: number): Hit[] {
    const { rowsByName, rowsByContext, standings, entries, entryOfRow } = this.index;
    const matched = terms.map((term, at) => this.mark(term, at));
    const wanted: Wanted = {
      must: bitsWhere(terms, ({ need }) => need === 'must'),
      should: bitsWhere(terms, ({ need }) => need === 'should'),
      may: bitsWhere(terms, ({ need }) => need === 'may'),
      last: bitsWhere(terms, ({ last }) => last),
    };
    const sources = countBits(wanted.must) > 1 ? [rowsByName, rowsByContext] : [rowsByName];
    const words = rarest(
      matched.filter((_, at) => terms[at]?.need === 'must'),
      sources,
    );
    const lngScale = Math.cos(((near?.lat ?? 0) * Math.PI) / 180);

    const best: Hit[] = [];
    let worst = Infinity;
    for (const { starts, values } of sources) {
      for (const word of words) {
        for (let at = starts[word]!; at < starts[word + 1]!; at++) {
          const row = values[at]!;
          let cost = this.costOfWords(row, wanted) - COST.perFame * standings[3 * row + 2]!;
          if (cost >= worst) continue;
          if (near) {
            const north = standings[3 * row]! - near.lat;
            const east = (standings[3 * row + 1]! - near.lng) * lngScale;
            cost += Math.log2(1 + KM_PER_DEGREE * Math.sqrt(north * north + east * east));
          }
          if (cost >= worst) continue;
          const entry = entries[entryOfRow[row]!]!;
          keep(best, { entry, row, cost, slipped: this.slipped }, count);
          worst = best[count - 1]?.cost ?? Infinity;
        }
      }
    }
    for (const ids of matched) for (const id of ids) this.marks[id] = 0;
    return best;
  }

  /** Marks the words that the term matches, and returns them. */
  private mark({ meanings, typed, last, literal }: Term, position: number): number[] {
    const { vocabulary } = this.index;
    const idsOf = (words: Iterable<string>): number[] =>
      [...words].flatMap((word) => vocabulary.idOf(word) ?? []);
    const loose = !literal && !/^\d+$/.test(typed);
    const exact = idsOf(meanings);
    const begun = (last || typed.length > 2) && loose ? vocabulary.startingWith(typed) : [];
    const slips = typed.length >= SLIP_MIN_LETTERS && loose ? [...slipsOf(typed)] : [];
    const unknown = last && exact.length + begun.length === 0 && typed.length > SLIP_MIN_LETTERS;
    const slipped = unknown ? slips.flatMap((slip) => vocabulary.startingWith(slip)) : idsOf(slips);
    const marked: number[] = [];
    const groups = [
      [exact, 0],
      [begun, PREFIX],
      [slipped, SLIP],
    ] as const;
    for (const [ids, shift] of groups) {
      for (const id of ids) {
        if (termsIn(this.marks[id]!) & (1 << position)) continue;
        this.marks[id]! |= 1 << (position + shift);
        marked.push(id);
      }
    }
    return marked;
  }

  /** How poorly a row's words fit the terms; infinite when a needed term is missing. */
  private costOfWords(row: number, { must, should, may, last }: Wanted): number {
    const { marks } = this;
    const { names, contexts, weights, entryOfRow } = this.index;
    const [first, end] = [names.starts[row]!, names.starts[row + 1]!];
    let offered = 0;
    for (let at = first; at < end; at++) offered |= marks[names.values[at]!]!;
    const named = termsIn(offered);
    let all = offered;
    if ((named & must) !== must || (offered & may) !== may) {
      const open = everyWay(~named & TERM_BITS);
      for (let at = contexts.starts[row]!; at < contexts.starts[row + 1]!; at++) {
        all |= marks[contexts.values[at]!]! & open;
      }
      if ((termsIn(all) & must) !== must) return Infinity;
    }
    if ((named & must) === 0) return Infinity;

    const whole = all & TERM_BITS;
    const unfinished = (all >> PREFIX) & TERM_BITS & ~whole;
    const slipped = must & ~whole & ~unfinished;
    // Each term accounts for one word, the one that it fits best: "san" is not the
    // "Santuario" of Santuario de San Antonio, nor "market" all of Market! Market!.
    let unspent = whole | (unfinished << PREFIX) | (slipped << SLIP);
    let notTyped = 0;
    let cost = 0;
    for (let at = first; at < end; at++) {
      const word = names.values[at]!;
      const fits = marks[word]! & unspent;
      if (fits !== 0) unspent ^= fits & -fits;
      else if (weights[word] === WEIGHT.full) notTyped++;
      else if (weights[word] === WEIGHT.slight) cost += COST.roadWordNotTyped;
    }
    const doubled = termsIn(unspent) & named & must;
    if (notTyped > 0 || doubled !== 0 || (must & ~whole) !== 0) {
      const isAlias = row > 0 && entryOfRow[row - 1] === entryOfRow[row];
      cost += COST.inexact + (isAlias ? COST.partOfAlias : 0);
    }
    if ((must & ~named) !== 0) cost += COST.needsContext;
    this.slipped = slipped !== 0;
    return (
      cost +
      COST.wordNotTyped * notTyped +
      COST.termInContext * countBits(must & ~named) +
      COST.roadWordAbsent * countBits(should & ~named) +
      COST.optionalWordAbsent * countBits(may & ~termsIn(all)) +
      COST.lastUnfinished * countBits(unfinished & last) +
      COST.earlierUnfinished * countBits((unfinished & ~last) | doubled) +
      (notTyped === 0 ? COST.slipInWholeName : COST.slip) * countBits(slipped)
    );
  }
}

/** Of each term's words, those that the fewest rows hold. */
function rarest(wordsByTerm: number[][], sources: PackedLists[]): number[] {
  const rowsOf = (word: number): number =>
    sources.reduce((sum, rows) => sum + rows.sizeOf(word), 0);
  const sizes = wordsByTerm.map((words) => words.reduce((sum, word) => sum + rowsOf(word), 0));
  return wordsByTerm[sizes.indexOf(Math.min(...sizes))] ?? [];
}

/** Puts a hit in its place among the best, unless its place is there under a better name. */
export function keep(best: Hit[], hit: Hit, count: number): void {
  const rival = best.findIndex(({ entry }) => entry === hit.entry);
  if (rival >= 0 && best[rival]!.cost <= hit.cost) return;
  if (rival >= 0) best.splice(rival, 1);
  best.splice(best.findLastIndex(({ cost }) => cost <= hit.cost) + 1, 0, hit);
  if (best.length > count) best.pop();
}
