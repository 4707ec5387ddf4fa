import { PLACE_WORDS, straightLineM } from '@frp/core';
import type { Areas } from '../areas';
import { BARANGAYS_FILE, readJson } from '../data-files';
import { addressOf, FAME, isSpot, type Entry } from '../entry';
import { PointIndex } from '../point-index';
import type { StreetMap } from '../street-map';
import { nameKey } from '../text/fold';
import type { Feature } from './features';
import { groupBy } from './groups';

/** The middle of larger grounds, such as a campus or an airfield, is far from any gate. */
const PRICEABLE_SPAN_M = 1_000;
const ON_STREET_M = 100;
const TOWNS_TRIED = 5;
const TOWN_REACH_M = 30_000;
/** Barangay names repeat, so a town this much farther than the nearest has only a namesake. */
const DETOUR_M = 6_000;
const NEIGHBOUR_M = 300;
const NEIGHBOURS_TRIED = 30;

/**
 * The features as entries, with a town wherever one can be told: from its outline, from the
 * feature's address, or from the official list of each town's barangays.
 */
export function withTowns(features: Feature[], bundled: readonly Entry[], areas: Areas): Entry[] {
  const barangays = readJson<Record<string, string[]>>(BARANGAYS_FILE);
  const towns = new PointIndex(bundled.filter(({ kind, town }) => kind === 'town' && town));

  function townOf(place: Feature): string | undefined {
    if (place.city === undefined && place.kind !== 'district') return undefined;
    const nearby = towns.around(place, TOWN_REACH_M, TOWNS_TRIED);
    const [cityKey, key] = [nameKey(place.city ?? ''), nameKey(place.name)];
    const isParent = (town: Entry): boolean =>
      straightLineM(place, town) < straightLineM(place, nearby[0]!) + DETOUR_M &&
      barangays[town.town!]!.includes(key);
    const addressed = nearby.find(({ name }) => nameKey(name) === cityKey);
    return (
      areas.outlinedTownAt(place) ??
      (addressed ?? (isSpot(place) ? undefined : nearby.find(isParent)))?.town
    );
  }

  return features.map((place) => {
    const { spanM, street, city, ...known } = place;
    const isTown = known.kind === 'town';
    return {
      ...known,
      area: (isTown ? towns.nearest(known, TOWN_REACH_M)?.area : street) ?? '',
      needsPin: !isSpot(known) || spanM > PRICEABLE_SPAN_M,
      town: isTown ? undefined : townOf(place),
    };
  });
}

/** Completes each entry's area, which so far is at most the street of its address. */
export function withAreas(entries: Entry[], areas: Areas, streets: StreetMap): Entry[] {
  return entries.map((entry) => {
    if (entry.kind === 'town') return entry;
    const town = entry.town ?? areas.townAt(entry);
    if (entry.kind === 'district') return { ...entry, town, area: town ?? '' };
    const street = entry.area || streets.nearest(entry, ON_STREET_M)?.name;
    return { ...entry, area: addressOf(street, areas.areaAt(entry, town)) };
  });
}

/** Branches that would read the same are each given a neighbour to be known by. */
export function toldApart(entries: Entry[]): Entry[] {
  const spots = entries.filter(isSpot);
  const index = new PointIndex(spots);
  const uses = new Map(groupBy(spots, ({ name }) => name).map((all) => [all[0]!.name, all.length]));
  return groupBy(entries, ({ name, area }) => `${name}\n${area}`).flatMap((alike) =>
    alike.map((entry) => {
      if (alike.length === 1 || !isSpot(entry)) return entry;
      const others = index
        .around(entry, NEIGHBOUR_M, NEIGHBOURS_TRIED)
        .filter(({ name }) => uses.get(name) === 1);
      const neighbour = others.find(({ fame }) => fame > FAME.none) ?? others[0];
      if (!neighbour) return entry;
      return { ...entry, area: addressOf(PLACE_WORDS.near(neighbour.name), entry.area) };
    }),
  );
}
