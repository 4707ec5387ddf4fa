import type { LatLng } from '@frp/core';
import type { Areas } from '../areas';
import { BARANGAYS_FILE, readJson } from '../data-files';
import { addressOf, isSpot, type Entry } from '../entry';
import { PointIndex } from '../point-index';
import { rounded, type StreetMap } from '../street-map';
import { nameKey } from '../text/fold';
import { extentOf, groupBy } from './groups';
import { mergeNamed, type Named } from './tags';

/** Anything named that is not a street. */
export interface Feature extends Named, LatLng {
  spanM: number;
  /** The street of its address. */
  street?: string;
}

/** The middle of larger grounds, such as a campus or an airfield, is far from any gate. */
const PRICEABLE_SPAN_M = 1_000;
/** Chains have branches a block apart, so only closer namesakes are one place. */
const SAME_SPOT_M = 80;
const SAME_GROUNDS_M = 300;
const SAME_DISTRICT_M = 1_500;
const ON_STREET_M = 100;
const BARANGAY_REACH_M = 30_000;

export function feature(named: Named, line: readonly LatLng[], street?: string): Feature {
  const { centre, spanM } = extentOf(line);
  return { ...named, ...rounded(centre), spanM, street };
}

function samePlaceM(place: Feature): number {
  if (!isSpot(place)) return SAME_DISTRICT_M;
  const branched = place.kind === 'food' || place.kind === 'shop';
  return Math.max(place.spanM / 2, branched ? SAME_SPOT_M : SAME_GROUNDS_M);
}

/** Maps often have a place both as a point and as its building. */
export function withoutDuplicates(features: readonly Feature[]): Feature[] {
  return groupBy(features, (place) => `${isSpot(place)} ${nameKey(place.name)}`).flatMap(
    (namesakes) => {
      if (namesakes.length === 1) return namesakes;
      const index = new PointIndex(namesakes);
      const unclaimed = new Set(namesakes.toSorted((a, b) => b.fame - a.fame || b.spanM - a.spanM));
      const kept: Feature[] = [];
      for (const place of unclaimed) {
        const twins = index
          .around(place, samePlaceM(place), Infinity)
          .filter((twin) => twin !== place && unclaimed.delete(twin));
        unclaimed.delete(place);
        const all = [place, ...twins];
        const kind = all.find((twin) => twin.kind !== 'landmark')?.kind ?? place.kind;
        kept.push({ ...place, ...mergeNamed(all), kind });
      }
      return kept;
    },
  );
}

/** Towns and districts, each under the town that the official list of barangays gives it. */
export function settlementEntries(
  features: Feature[],
  bundled: readonly Entry[],
  areas: Areas,
): Entry[] {
  const barangays = readJson<Record<string, string[]>>(BARANGAYS_FILE);
  const towns = new PointIndex(bundled.filter(({ kind, town }) => kind === 'town' && town));
  return features.map(({ spanM, street, ...known }): Entry => {
    const key = nameKey(known.name);
    const nearby = towns.around(known, BARANGAY_REACH_M, 5);
    if (known.kind === 'town') return { ...known, area: nearby[0]?.area ?? '', needsPin: true };
    const town =
      areas.outlinedTownAt(known) ??
      nearby.find((candidate) => barangays[candidate.town ?? '']?.includes(key))?.town;
    return { ...known, area: town ?? areas.townAt(known) ?? '', needsPin: true, town };
  });
}

export function spotEntry(
  { spanM, street, ...known }: Feature,
  areas: Areas,
  streets: StreetMap,
): Entry {
  return {
    ...known,
    area: addressOf(street ?? streets.nearest(known, ON_STREET_M)?.name, areas.areaAt(known)),
    needsPin: spanM > PRICEABLE_SPAN_M,
  };
}
