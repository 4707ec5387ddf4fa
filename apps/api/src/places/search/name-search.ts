import { straightLineM, type LatLng } from '@frp/core';
import type { Entry } from '../entry';
import { MAX_TERMS, type Term } from '../text/query';
import { keep, Matcher, type Hit } from './matcher';
import { NameIndex } from './name-index';

/** More than are shown, so that a near namesake is not crowded out by better-known far ones. */
const CANDIDATES = 30;
const RESPACING_COST = 0.5;
/** Beside a much better match, a guess at a typo is noise: "Luneta" should not list Cuneta. */
const SLIP_MARGIN = 11;

const isTelling = ({ need, typed }: Term): boolean => need === 'must' && /\D{3}/.test(typed);

/** Finds places by their names. */
export class NameSearch {
  private readonly index: NameIndex;
  private readonly matcher: Matcher;

  constructor(entries: readonly Entry[]) {
    this.index = new NameIndex(entries);
    this.matcher = new Matcher(this.index);
  }

  /** The places that match every term, best first. */
  find(terms: readonly Term[], near?: LatLng): Entry[] {
    const hits = this.matcher.match(terms, near, CANDIDATES);
    for (const reading of this.respacings(terms)) {
      for (const hit of this.matcher.match(reading, near, CANDIDATES)) {
        keep(hits, { ...hit, cost: hit.cost + RESPACING_COST }, CANDIDATES);
      }
    }
    return this.listed(hits, near);
  }

  /** The places that match the most words in a row, for when none matches them all. */
  findInPart(terms: readonly Term[], near?: LatLng): Entry[] {
    const literal = terms.map((term) => ({ ...term, literal: true }));
    for (let size = terms.length - 1; size > 0; size--) {
      const hits: Hit[] = [];
      for (let from = 0; from + size <= terms.length; from++) {
        const run = literal.slice(from, from + size);
        if (!run.some(isTelling)) continue;
        for (const hit of this.matcher.match(run, near, CANDIDATES)) keep(hits, hit, CANDIDATES);
      }
      if (hits.length > 0) return this.listed(hits, near);
    }
    return [];
  }

  private listed(hits: Hit[], near?: LatLng): Entry[] {
    const likely = hits.filter(
      ({ slipped, cost }) => !slipped || cost < hits[0]!.cost + SLIP_MARGIN,
    );
    return near ? this.namesakesByNearness(likely, near) : likely.map(({ entry }) => entry);
  }

  /** The terms with a space taken out ("green belt") or put in ("laspinas"). */
  private respacings(terms: readonly Term[]): Term[][] {
    const { vocabulary } = this.index;
    const has = (word: string): boolean => vocabulary.idOf(word) !== undefined;
    const spelled = (typed: string, last = false): Term => ({
      meanings: [typed],
      typed,
      last,
      literal: !last,
      need: 'must',
    });
    return terms.flatMap(({ typed }, at) => {
      const readings: Term[][] = [];
      const next = terms[at + 1];
      const joined = typed + next?.typed;
      if (next && (next.last ? vocabulary.startingWith(joined).length > 0 : has(joined))) {
        readings.push(terms.toSpliced(at, 2, spelled(joined, next.last)));
      }
      if (terms.length < MAX_TERMS) {
        for (let cut = 2; cut < typed.length - 1; cut++) {
          const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
          if (!has(head) || !has(tail)) continue;
          readings.push(terms.toSpliced(at, 1, spelled(head), spelled(tail)));
        }
      }
      return readings;
    });
  }

  /** Among branches of a chain and places of one name and sort, only distance should count. */
  private namesakesByNearness(hits: Hit[], near: LatLng): Entry[] {
    const keyOf = ({ row, entry }: Hit): string =>
      `${entry.kind === 'town' ? 'district' : entry.kind} ${this.index.names.get(row).join()}`;
    const keyed = hits.map((hit) => ({
      ...hit,
      key: keyOf(hit),
      metres: straightLineM(near, hit.entry),
    }));
    const waiting = keyed.toSorted((a, b) => a.metres - b.metres);
    return keyed.map(({ key }) => {
      const next = waiting.findIndex((hit) => hit.key === key);
      return waiting.splice(next, 1)[0]!.entry;
    });
  }
}
