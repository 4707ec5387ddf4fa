import { namesOf, type Entry } from '../entry';
import { fold } from '../text/fold';
import { KIND_WORDS, KINDS_ASKED_FOR, OPTIONAL_WORDS, ROAD_WORDS } from '../text/spellings';
import { PackedLists } from './packed-lists';
import { Vocabulary } from './vocabulary';

/** How much a word adds to the name that it is in. */
export const WEIGHT = { full: 0, slight: 1, none: 2 } as const;

/** The fame that a place forfeits when no map has confirmed where it is. */
const UNCONFIRMED = 0.5;

function weightOf(word: string): number {
  if (OPTIONAL_WORDS.has(word)) return WEIGHT.none;
  return ROAD_WORDS.has(word) || /^[a-z]$/.test(word) ? WEIGHT.slight : WEIGHT.full;
}

function remembering<T>(compute: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key)!;
}

/** What else the well-known towns and districts are called: "QC" finds places in Quezon City. */
function nicknamesOf(entries: readonly Entry[]): Map<string, string[]> {
  const areas = entries.filter(
    ({ kind, fame, aliases }) => (kind === 'town' || kind === 'district') && fame > 1 && aliases,
  );
  return new Map(
    areas.map(({ name, aliases = [] }) => [name, aliases.filter((a) => !a.includes(' '))]),
  );
}

/** Every name of every place as a row of word numbers, with the words of its surroundings. */
export class NameIndex {
  readonly vocabulary: Vocabulary;
  readonly weights: Uint8Array;
  /** By row. */
  readonly names: PackedLists;
  readonly contexts: PackedLists;
  readonly entryOfRow: Uint32Array;
  /** By row: latitude, longitude and fame, side by side so that a scan stays in cache. */
  readonly standings: Float32Array;
  /** By word. */
  readonly rowsByName: PackedLists;
  readonly rowsByContext: PackedLists;

  constructor(readonly entries: readonly Entry[]) {
    const nicknames = nicknamesOf(entries);
    const wordsOf = remembering(fold);
    const areaWordsOf = remembering((part) =>
      [part, ...(nicknames.get(part) ?? [])].flatMap(wordsOf),
    );
    const names: string[][] = [];
    const contexts: string[][] = [];
    const owners: number[] = [];
    entries.forEach((entry, id) => {
      const spellings = [...namesOf(entry), ...(entry.chain ? [entry.chain] : [])].map(wordsOf);
      // A place's other names count as context, so "MOA SM" and "Buendia Avenue" still match.
      const context = [
        ...new Set([
          ...entry.area.split(', ').flatMap(areaWordsOf),
          ...(KIND_WORDS[entry.kind] ?? []),
          ...(spellings.length > 1 ? spellings.flat() : []),
        ]),
      ];
      if (KINDS_ASKED_FOR.has(entry.kind)) spellings.push(wordsOf(entry.kind));
      for (const words of spellings) {
        names.push(words);
        contexts.push(context);
        owners.push(id);
      }
    });

    const words = new Set<string>();
    for (const list of [...names, ...contexts]) for (const word of list) words.add(word);
    this.vocabulary = new Vocabulary(words);
    this.weights = Uint8Array.from(this.vocabulary.words, weightOf);
    const idOf = (word: string): number => this.vocabulary.idOf(word)!;
    this.names = PackedLists.of(names, idOf);
    this.contexts = PackedLists.of(contexts, idOf);
    this.rowsByName = this.names.inverted(words.size);
    this.rowsByContext = this.contexts.inverted(words.size);
    this.entryOfRow = Uint32Array.from(owners);
    this.standings = new Float32Array(owners.length * 3);
    owners.forEach((id, row) => {
      const { lat, lng, fame, provisional } = entries[id]!;
      this.standings.set([lat, lng, provisional ? fame - UNCONFIRMED : fame], row * 3);
    });
  }
}
