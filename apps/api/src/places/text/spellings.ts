import type { PlaceKind } from '@frp/core';

const words = (list: string): ReadonlySet<string> => new Set(list.split(' '));

/** Each word as the index keeps it, with the other ways that people write it. */
const VARIANTS: Record<string, string> = {
  barangay: 'brgy bgy baranggay brg',
  santo: 'sto',
  general: 'gen heneral',
  president: 'pres',
  senator: 'sen',
  governor: 'gov',
  congressional: 'congre',
  la: 'dela',
  los: 'delos',
  poblacion: 'pob',
  mount: 'mt',
  fort: 'ft',
  avenue: 'ave av aven',
  boulevard: 'blvd',
  road: 'rd',
  street: 'str kalye',
  highway: 'hwy hiway',
  extension: 'ext extn',
  subdivision: 'subd subdv subdiv',
  village: 'vill vil vlg',
  compound: 'cmpd cpd',
  building: 'bldg',
  station: 'stn istasyon estasyon',
  hospital: 'hosp ospital',
  university: 'univ unibersidad pamantasan',
  school: 'sch paaralan eskwelahan',
  elementary: 'elem',
  national: 'natl',
  international: 'intl',
  center: 'ctr centre',
  medical: 'med',
  project: 'proj',
  heights: 'hts',
  market: 'palengke merkado',
  church: 'simbahan',
  airport: 'paliparan',
  cemetery: 'sementeryo',
  robinsons: 'rob robs robinson',
  jollibee: 'jabee jobee',
  mcdonalds: 'mcdo mcdonald',
};

export const SPELLINGS: ReadonlyMap<string, readonly string[]> = new Map([
  ...Object.entries(VARIANTS).flatMap(([word, variants]) =>
    variants.split(' ').map((variant): [string, string[]] => [variant, [word]]),
  ),
  ...'ii iii iv _ vi vii viii ix _ xi xii'
    .split(' ')
    .map((numeral, index): [string, string[]] => [numeral, [String(index + 2)]]),
  ['munisipyo', ['city', 'hall']],
  ['cityhall', ['city', 'hall']],
  ['711', ['7', 'eleven']],
]);

/** Runs of words that stand for others. They apply to folded text. */
export const PHRASES: readonly (readonly [RegExp, string])[] = [
  [/\bq avenue\b/g, 'quezon avenue'],
  [/\bhi way\b/g, 'highway'],
  [/\b(?:7 11|seven eleven)\b/g, '7 eleven'],
  [/\bmc (?:do|donalds?)\b/g, 'mcdonalds'],
  [/\b(?:town|municipal) hall\b/g, 'city hall'],
  // Alone, these are initials far more often than numbers.
  [/\b(barangay|zone|phase|purok|poblacion) i\b/g, '$1 1'],
  [/\b(barangay|zone|phase|purok|poblacion) v\b/g, '$1 5'],
  [/\b(barangay|zone|phase|purok|poblacion) x\b/g, '$1 10'],
];

/** Abbreviations with two meanings: the one before a name, and the one after it. */
export const TWO_MEANINGS: ReadonlyMap<string, readonly [string, string]> = new Map([
  ['sta', ['santa', 'station']],
  ['st', ['saint', 'street']],
  ['dr', ['doctor', 'drive']],
]);

export const RAIL_LINES = words('mrt lrt pnr');

export const LINKING_WORDS = words('ng sa of the and at de ni in');

/** A name is the same with or without these. */
export const OPTIONAL_WORDS = words('barangay city');

/** People leave these out or mix them up, but they do tell Makati Avenue from Makati. */
export const ROAD_WORDS = words('street avenue road boulevard highway drive');

/** Kinds that people ask for by the bare word, wanting the nearest. */
export const KINDS_ASKED_FOR: ReadonlySet<PlaceKind> = new Set([
  'airport',
  'church',
  'hospital',
  'mall',
  'market',
  'station',
]);

/** Words that people add to the name of a place of that kind. */
export const KIND_WORDS: Partial<Record<PlaceKind, readonly string[]>> = {
  airport: ['airport'],
  church: ['church', 'parish'],
  district: ['village', 'subdivision', 'district'],
  food: ['restaurant'],
  hospital: ['hospital'],
  hotel: ['hotel'],
  mall: ['mall'],
  market: ['market', 'public'],
  school: ['school', 'university', 'college', 'campus'],
  station: ['station', 'terminal'],
};
