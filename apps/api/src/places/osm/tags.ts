import { LIMITS, text, type PlaceKind } from '@frp/core';
import { FAME, type Entry } from '../entry';
import { nameKey, repairEncoding } from '../text/fold';

export type Tags = Readonly<Record<string, string | undefined>>;

/** What its tags say of a place. */
export type Named = Pick<Entry, 'name' | 'kind' | 'fame' | 'aliases' | 'chain'>;

const ANY = '*';

/** A tag, its values, and what they make a place. The first line that fits wins. */
const RULES: readonly (readonly [key: string, values: string, kind: PlaceKind, fame?: number])[] = [
  ['highway', 'motorway trunk primary', 'street', FAME.local],
  [
    'highway',
    'secondary tertiary unclassified residential living_street service pedestrian',
    'street',
  ],
  ['place', 'city', 'town', FAME.national],
  ['place', 'town municipality', 'town', FAME.local],
  ['place', 'suburb borough quarter village neighbourhood hamlet', 'district'],
  ['aeroway', 'terminal aerodrome', 'airport', FAME.citywide],
  ['shop', 'mall', 'mall', FAME.citywide],
  ['railway', 'station halt', 'station', FAME.citywide],
  ['amenity', 'bus_station ferry_terminal', 'station', FAME.local],
  ['amenity', 'hospital', 'hospital', FAME.local],
  ['amenity', 'clinic', 'hospital'],
  ['amenity', 'university college', 'school', FAME.local],
  ['amenity', 'school kindergarten', 'school'],
  ['amenity', 'place_of_worship', 'church'],
  ['amenity', 'marketplace', 'market', FAME.local],
  ['amenity', 'restaurant fast_food cafe bar pub food_court ice_cream', 'food'],
  ['amenity', 'bank pharmacy fuel', 'shop'],
  ['tourism', 'hotel motel hostel guest_house resort apartment', 'hotel'],
  ['shop', ANY, 'shop'],
  ['craft', ANY, 'shop'],
  ...['amenity', 'tourism', 'leisure', 'office', 'healthcare', 'historic', 'building'].map(
    (key) => [key, ANY, 'landmark'] as const,
  ),
  ['landuse', 'residential', 'district'],
  ['landuse', 'commercial retail industrial cemetery', 'landmark'],
];

const RULE_VALUES = RULES.map(([, values]) => new Set(values.split(' ')));

/** These often carry the name of the place that they belong to, somewhere else. */
const FIXTURES = new Set(['atm', 'parking', 'parking_entrance', 'toilets', 'vending_machine']);

const OTHER_NAMES = ['alt_name', 'short_name', 'loc_name', 'old_name', 'official_name', 'name:en'];

/** Short enough that a name, its street and its area still make a valid label. */
const readName = text({ max: LIMITS.placeTextChars / 3 });

export function namesIn(value: string | undefined): string[] {
  return (value?.split(';') ?? []).flatMap((name) => {
    const reading = readName(repairEncoding(name));
    return reading.ok && /[\p{L}\p{N}]/u.test(reading.value) ? [reading.value] : [];
  });
}

export function ruleFor(tags: Tags): (typeof RULES)[number] | undefined {
  if (tags.name === undefined || FIXTURES.has(tags.amenity ?? '')) return undefined;
  return RULES.find(([key, values], line) => {
    const value = tags[key];
    return value !== undefined && (values === ANY || RULE_VALUES[line]?.has(value));
  });
}

export function describe(tags: Tags): Named | undefined {
  const rule = ruleFor(tags);
  const [name, ...alsoNamed] = namesIn(tags.name);
  if (!rule || name === undefined) return undefined;
  const [, , kind, fame = FAME.none] = rule;
  const branches = namesIn(tags.branch).map((branch) => `${name} ${branch}`);
  const aliases = [...alsoNamed, ...branches, ...OTHER_NAMES.flatMap((key) => namesIn(tags[key]))];
  const [brand] = namesIn(tags.brand);
  return {
    name,
    kind,
    fame,
    aliases: aliases.length > 0 ? aliases : undefined,
    chain: brand !== undefined && nameKey(brand) !== nameKey(name) ? brand : undefined,
  };
}

/** One description of a place that the map draws more than once. The best-known one leads. */
export function mergeNamed(all: readonly Named[]): Named {
  const { name, kind, fame, chain } = all.reduce((best, next) =>
    next.fame > best.fame ? next : best,
  );
  const aliases = new Set(all.flatMap((named) => named.aliases ?? []));
  aliases.delete(name);
  return { name, kind, fame, chain, aliases: aliases.size > 0 ? [...aliases] : undefined };
}
